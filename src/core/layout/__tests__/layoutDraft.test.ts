import { deleteDraftArea, EMPTY_LAYOUT_DRAFT, listDraftAreas, putDraftArea } from '../layoutDraft';
import { buildAreaAt } from './layoutArbitraries';

const storedArea = buildAreaAt(0, 0, 4, 4, { name: 'Camping' });
const newArea = { id: 'new', name: 'Tools', color: '#2E9E4F', bounds: { x: 4, y: 0, w: 2, h: 2 } };

test('lists an area that sync added after the draft began', () => {
  const draft = putDraftArea(EMPTY_LAYOUT_DRAFT, [], newArea);

  expect(listDraftAreas(draft, [storedArea]).map(({ name }) => name)).toEqual(['Camping', 'Tools']);
});

test('keeps the area that the user first saw as the original of later edits', () => {
  const firstDraft = putDraftArea(EMPTY_LAYOUT_DRAFT, [storedArea], { ...storedArea, name: 'A' });
  const syncedArea = { ...storedArea, name: 'Renamed elsewhere' };

  const secondDraft = putDraftArea(firstDraft, [syncedArea], { ...storedArea, name: 'B' });

  expect(secondDraft.changes[storedArea.id].original).toBe(storedArea);
});

test('deleting a stored area replaces its edits with a deletion', () => {
  const draft = putDraftArea(EMPTY_LAYOUT_DRAFT, [storedArea], { ...storedArea, name: 'A' });
  const deletion = { areaId: storedArea.id, keepContents: true };

  expect(deleteDraftArea(draft, deletion)).toEqual({ changes: {}, deletions: [deletion] });
});

test('deleting a new area leaves nothing to save', () => {
  const draft = putDraftArea(EMPTY_LAYOUT_DRAFT, [], newArea);

  expect(deleteDraftArea(draft, { areaId: 'new', keepContents: false })).toEqual(
    EMPTY_LAYOUT_DRAFT,
  );
});
