import { checkInteger, type FieldProblem } from '../fieldRules';
import { getLabelIdKey, incrementLabelId } from '../labelIds';
import type { Container } from '../records';

const MAX_SEQUENCE_LENGTH = 1000;

export function checkSequenceLength(length: number): FieldProblem | undefined {
  return checkInteger(length, 1, MAX_SEQUENCE_LENGTH);
}

/** Counts up from `firstLabelId`. A Label ID without a number starts at 1: "Box 1", "Box 2". */
export function buildLabelIdSequence(firstLabelId: string, length: number): string[] {
  const labelIds: string[] = [];
  let labelId = /\d/.test(firstLabelId) ? firstLabelId : `${firstLabelId} 1`;
  while (labelIds.length < length) {
    labelIds.push(labelId);
    labelId = incrementLabelId(labelId);
  }
  return labelIds;
}

/** Returns those of `labelIds` that one of `containers` already has. */
export function findUsedLabelIds(
  labelIds: readonly string[],
  containers: readonly Container[],
): string[] {
  const usedKeys = new Set(containers.map((container) => getLabelIdKey(container.labelId)));
  return labelIds.filter((labelId) => usedKeys.has(getLabelIdKey(labelId)));
}
