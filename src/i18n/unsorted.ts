import { formatCount, formatNumber } from './counts';

export const unsortedText = {
  emptyTitle: 'Everything has a place',
  emptyMessage:
    'Items and containers that are not in an area yet wait here, along with photos that need a name.',
  toName: 'To name',
  unnamedCount: (count: number) => `${formatCount(count, 'item')} to name`,
  toNameDescription: 'One after another',
  progress: (position: number, count: number) =>
    `${formatNumber(position)} of ${formatNumber(count)}`,
  skip: 'Skip',
  saveAndNext: 'Save, next',
  allNamedTitle: 'Everything has a name',
  allNamedMessage: 'Search now finds each item by its name.',
  skippedTitle: 'That was the last one',
  skippedMessage: (count: number) =>
    `You skipped ${formatCount(count, 'item')}. Come back any time from Unsorted.`,
};
