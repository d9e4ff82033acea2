import type { Area, AreaFields } from '../records';

export interface DraftArea extends AreaFields {
  id: string;
}

export interface AreaDeletion {
  areaId: string;
  keepContents: boolean;
}

export interface AreaChange {
  /** The area as the user saw it before editing. Omitted for a new area. */
  original?: Area;
  values: AreaFields;
}

/** Unsaved edits. They overlay the stored areas, so changes that sync brings in stay visible. */
export interface LayoutDraft {
  /** By area id. A new area has an id that is valid only within the draft. */
  changes: Readonly<Record<string, AreaChange>>;
  deletions: readonly AreaDeletion[];
}

export const EMPTY_LAYOUT_DRAFT: LayoutDraft = { changes: {}, deletions: [] };

export function listDraftAreas(draft: LayoutDraft, storedAreas: readonly Area[]): DraftArea[] {
  const deletedIds = new Set(draft.deletions.map(({ areaId }) => areaId));
  const existingAreas = storedAreas
    .filter(({ id }) => !deletedIds.has(id))
    .map(({ id, name, bounds, color }) => ({
      id,
      ...(draft.changes[id]?.values ?? { name, bounds, color }),
    }));
  const newAreas = Object.entries(draft.changes)
    .filter(([, { original }]) => !original)
    .map(([id, { values }]) => ({ id, ...values }));
  return [...existingAreas, ...newAreas];
}

/** Adds the area, or replaces the area that has its id. */
export function putDraftArea(
  draft: LayoutDraft,
  storedAreas: readonly Area[],
  { id, name, bounds, color }: DraftArea,
): LayoutDraft {
  const original = draft.changes[id]?.original ?? storedAreas.find((area) => area.id === id);
  const change = { original, values: { name, bounds, color } };
  return { ...draft, changes: { ...draft.changes, [id]: change } };
}

export function deleteDraftArea(draft: LayoutDraft, deletion: AreaDeletion): LayoutDraft {
  const { [deletion.areaId]: change, ...changes } = draft.changes;
  const isNewArea = change !== undefined && !change.original;
  return { changes, deletions: isNewArea ? draft.deletions : [...draft.deletions, deletion] };
}
