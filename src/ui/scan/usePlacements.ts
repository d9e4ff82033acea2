import { useState } from 'react';

import type { Container } from '@/core/records';
import { useRepositories } from '@/hooks/useRepositories';
import { describeError } from '@/i18n/errors';
import { scanToPlaceText } from '@/i18n/scan';
import type { Undo } from '@/repositories/recordWriter';
import type { ScanFeedback } from '@/ui/camera/useScanFeedback';
import { useAsyncAction } from '@/ui/hooks/useAsyncAction';

interface Placement {
  container: Container;
  undo: Undo;
}

interface Placements {
  placedCount: number;
  /** Never rejects: the outcome goes to `feedback`. Calls may overlap. */
  placeContainer: (container: Container) => Promise<void>;
  undoLastPlacement: () => void;
}

/** Moves containers into the area `areaId` and keeps the moves, so that each can be undone. */
export function usePlacements(areaId: string, feedback: ScanFeedback): Placements {
  const { records } = useRepositories();
  const [placements, setPlacements] = useState<Placement[]>([]);

  async function placeContainer(container: Container): Promise<void> {
    if (container.parentId === areaId) {
      feedback.reportSuccess(scanToPlaceText.alreadyPlaced(container.labelId));
      return;
    }
    try {
      const undo = await records.moveRecords([container.id], areaId);
      setPlacements((current) => [...current, { container, undo }]);
      feedback.reportSuccess(scanToPlaceText.placed(container.labelId));
    } catch (error) {
      feedback.reportFailure(scanToPlaceText.failedTitle(container.labelId), describeError(error));
    }
  }

  const undoAction = useAsyncAction(async () => {
    const lastPlacement = placements.at(-1);
    if (!lastPlacement) return;
    await lastPlacement.undo();
    setPlacements((current) => current.filter((placement) => placement !== lastPlacement));
    feedback.reportSuccess(scanToPlaceText.undone(lastPlacement.container.labelId));
  });

  return {
    placedCount: new Set(placements.map(({ container }) => container.id)).size,
    placeContainer,
    undoLastPlacement: undoAction.run,
  };
}
