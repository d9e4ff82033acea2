import { formatCount, formatNumber } from './counts';

export const bulkContainersText = {
  title: 'Add many containers',
  firstLabelId: 'First Label ID',
  count: 'How many',
  rangeSeparator: 'to',
  rangePrompt: 'Enter how many boxes you have, and each one gets the next number.',
  rangeHint: 'Each gets its own QR label, ready to print next.',
  usedTitle: (count: number) =>
    `${formatCount(count, 'Label ID is', 'Label IDs are')} already in use`,
  usedMessage: (labelId: string) =>
    `You already have ${labelId}. Start at a higher number to keep your boxes apart.`,
  add: (count: number) => `Add ${count === 0 ? 'containers' : formatCount(count, 'container')}`,
  added: (count: number) => `Added ${formatCount(count, 'container')}`,
};

export const listEntryText = {
  title: 'Type a list',
  list: 'Items, one per line',
  placeholder: 'Toaster\n3 x wine glass\nCutting board',
  hint: 'Type, paste or dictate. Start a line with “3\u00a0x” to set the quantity.',
  required: 'Type at least one item.',
  lineProblem: (lineNumber: number, problem: string) => `Line ${lineNumber}: ${problem}`,
  preview: (count: number) => `${formatCount(count, 'item')} to add`,
  remainingCount: (count: number) => `and ${formatNumber(count)} more`,
  add: (count: number) => `Add ${count === 0 ? 'items' : formatCount(count, 'item')}`,
  added: (count: number, destination: string) =>
    `Added ${formatCount(count, 'item')} to ${destination}`,
};
