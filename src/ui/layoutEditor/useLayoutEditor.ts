import { useState } from 'react';

import { pickAreaColor } from '@/core/layout/defaults';
import { placeAreas } from '@/core/layout/freeFloor';
import type { DraftArea } from '@/core/layout/layoutDraft';
import { proposeLayoutRepair } from '@/core/layout/layoutRepair';
import type { Bounds, Unit } from '@/core/records';
import { useInventory } from '@/hooks/useInventory';
import { useRepositories } from '@/hooks/useRepositories';
import { useServices } from '@/hooks/useServices';
import { describeLimitProblem } from '@/i18n/limits';
import { layoutEditorText } from '@/i18n/map';
import { showToast } from '@/ui/components';
import { useDeleteConfirmation } from '@/ui/records';

import { useLayoutDraft, type LayoutDraftState } from './useLayoutDraft';

interface LayoutEditorState extends Omit<LayoutDraftState, 'putAreas' | 'deleteArea'> {
  selectedAreaId: string | undefined;
  focusedBounds: Bounds | undefined;
  /** The area whose form is open. */
  formArea: DraftArea | undefined;
  selectArea: (areaId: string | undefined) => void;
  /** Selects the area and brings it into view. */
  revealArea: (area: DraftArea) => void;
  setFormArea: (area: DraftArea | undefined) => void;
  openNewAreaForm: () => void;
  submitArea: (area: DraftArea) => void;
  setAreaBounds: (areaId: string, bounds: Bounds) => void;
  confirmAndDeleteArea: (areaId: string) => Promise<void>;
  repairLayout: () => void;
}

export function useLayoutEditor(unit: Unit): LayoutEditorState {
  const { random } = useServices();
  const { access } = useRepositories();
  const confirmDelete = useDeleteConfirmation();
  const storedAreas = useInventory().listChildren(unit.id, 'area');
  const { putAreas, deleteArea, ...draftState } = useLayoutDraft(storedAreas);
  const { draft, areas } = draftState;
  const [selectedAreaId, selectArea] = useState<string>();
  const [focusedBounds, setFocusedBounds] = useState<Bounds>();
  const [formArea, setFormArea] = useState<DraftArea>();

  function revealArea({ id, bounds }: DraftArea): void {
    selectArea(id);
    setFocusedBounds({ ...bounds });
  }

  function openNewAreaForm(): void {
    const newAreaCount = Object.values(draft.changes).filter(({ original }) => !original).length;
    const limitProblem = access.findLimitProblem({ areaCount: newAreaCount + 1 }, unit.id);
    const occupied = areas.map((area) => area.bounds);
    const [bounds] = placeAreas(unit, occupied, 1);
    if (limitProblem) {
      showToast({ message: describeLimitProblem(limitProblem), tone: 'danger' });
    } else if (bounds) {
      const color = pickAreaColor(areas.map((area) => area.color));
      setFormArea({ id: random.createId(), name: '', bounds, color });
    } else {
      showToast({ message: layoutEditorText.noFreeFloor, tone: 'danger' });
    }
  }

  function submitArea(area: DraftArea): void {
    putAreas([area]);
    revealArea(area);
    setFormArea(undefined);
  }

  function setAreaBounds(areaId: string, bounds: Bounds): void {
    putAreas(areas.filter(({ id }) => id === areaId).map((area) => ({ ...area, bounds })));
  }

  async function confirmAndDeleteArea(areaId: string): Promise<void> {
    const options = await confirmDelete(storedAreas.filter(({ id }) => id === areaId));
    if (!options) return;
    deleteArea({ areaId, keepContents: options.keepContents === true });
    setFormArea(undefined);
  }

  function repairLayout(): void {
    const movedAreas = proposeLayoutRepair(unit, areas);
    const [firstMovedArea] = movedAreas;
    if (firstMovedArea) {
      putAreas(movedAreas);
      revealArea(firstMovedArea);
      showToast({ message: layoutEditorText.repairProposed(movedAreas.length) });
    } else {
      showToast({ message: layoutEditorText.noFreeFloor, tone: 'danger' });
    }
  }

  return {
    ...draftState,
    selectedAreaId,
    focusedBounds,
    formArea,
    selectArea,
    revealArea,
    setFormArea,
    openNewAreaForm,
    submitArea,
    setAreaBounds,
    confirmAndDeleteArea,
    repairLayout,
  };
}
