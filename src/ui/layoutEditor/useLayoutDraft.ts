import { useCallback, useMemo, useState } from 'react';

import {
  deleteDraftArea,
  EMPTY_LAYOUT_DRAFT,
  listDraftAreas,
  putDraftArea,
  type AreaDeletion,
  type DraftArea,
  type LayoutDraft,
} from '@/core/layout/layoutDraft';
import type { Area } from '@/core/records';

export interface LayoutDraftState {
  draft: LayoutDraft;
  areas: DraftArea[];
  isDirty: boolean;
  /** Adds or replaces areas as one undoable step. */
  putAreas: (areas: readonly DraftArea[]) => void;
  deleteArea: (deletion: AreaDeletion) => void;
  undoStep: () => void;
}

export function useLayoutDraft(storedAreas: readonly Area[]): LayoutDraftState {
  const [history, setHistory] = useState<LayoutDraft[]>([]);
  const draft = history.at(-1) ?? EMPTY_LAYOUT_DRAFT;

  const pushStep = useCallback((edit: (current: LayoutDraft) => LayoutDraft) => {
    setHistory((steps) => [...steps, edit(steps.at(-1) ?? EMPTY_LAYOUT_DRAFT)]);
  }, []);

  return {
    draft,
    areas: useMemo(() => listDraftAreas(draft, storedAreas), [draft, storedAreas]),
    isDirty: history.length > 0,
    putAreas: (areas) =>
      pushStep((current) =>
        areas.reduce((edited, area) => putDraftArea(edited, storedAreas, area), current),
      ),
    deleteArea: (deletion) => pushStep((current) => deleteDraftArea(current, deletion)),
    undoStep: () => setHistory((steps) => steps.slice(0, -1)),
  };
}
