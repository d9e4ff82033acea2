import type { Inventory } from './inventory';
import { compareKeys, createSortKey } from './naturalOrder';
import type { Container } from './records';
import { foldText } from './textFolding';

const FIRST_LABEL_ID = 'B-1';
const LAST_NUMBER = /\d{1,9}(?=\D*$)/;
const SEPARATORS = /[\s\-_.#]+/g;
const SEPARATOR_BESIDE_NON_DIGIT = /(^|\D)-|-(?!\d)/g;

/** "b14", "B 14" and "B-14" share a key. A separator between digits counts: "1-14" is not "11-4". */
export function getLabelIdKey(labelId: string): string {
  return foldText(labelId).replace(SEPARATORS, '-').replace(SEPARATOR_BESIDE_NON_DIGIT, '$1');
}

export function findContainersByLabelId(inventory: Inventory, labelId: string): Container[] {
  const key = getLabelIdKey(labelId);
  return inventory
    .listRecords('container')
    .filter((container) => getLabelIdKey(container.labelId) === key);
}

export function incrementLabelId(labelId: string): string {
  return labelId.replace(LAST_NUMBER, (digits) =>
    String(Number(digits) + 1).padStart(digits.length, '0'),
  );
}

function selectLaterContainer(first: Container, second: Container): Container {
  const order =
    compareKeys(first.createdAt, second.createdAt) ||
    compareKeys(createSortKey(first.labelId), createSortKey(second.labelId));
  return order > 0 ? first : second;
}

/** Continues the numbering of the newest numbered container, skipping Label IDs in use. */
export function suggestNextLabelId(inventory: Inventory): string {
  const numberedContainers = inventory
    .listRecords('container')
    .filter((container) => LAST_NUMBER.test(container.labelId));
  if (numberedContainers.length === 0) return FIRST_LABEL_ID;

  const usedKeys = new Set(numberedContainers.map(({ labelId }) => getLabelIdKey(labelId)));
  let labelId = numberedContainers.reduce(selectLaterContainer).labelId;
  while (usedKeys.has(getLabelIdKey(labelId))) labelId = incrementLabelId(labelId);
  return labelId;
}
