import type { MoneyFormatter } from '@/core/money';

import { formatCount } from './counts';

export const reportText = {
  title: 'Report',
  documentTitle: 'Inventory report',
  preparedOn: (date: string) => `Prepared with Stowmap on ${date}`,
  taggedOnly: (tag: string) => `Only items tagged “${tag}”`,
  totalValue: 'Total value',
  totalValueIn: (unitName: string) => `Total value in ${unitName}`,
  itemCount: (count: number) => formatCount(count, 'item'),
  unvalued: (count: number) => `${formatCount(count, 'item has', 'items have')} no value entered`,
  contentsHint: 'The PDF has the map and every item with its photo, quantity and value.',
  missingPhotos: (count: number) =>
    `${formatCount(count, 'photo is', 'photos are')} left out: not stored on this phone.`,
  tooLarge: 'This report is too large for one PDF. Choose a tag to report on part of the unit.',
  viewOnly: 'Only the owner and editors can print or share this report.',
  grouping: 'Totals',
  byLocation: 'By location',
  byTag: 'By tag',
  severalTagsHint: 'An item with several tags counts toward each of them.',
  noTags: 'Tag your items to see totals by tag.',
  looseItems: 'Not in a container',
  door: 'The dashed line is the door.',
  columns: {
    area: 'Area',
    tag: 'Tag',
    itemCount: 'Items',
    quantity: 'Qty',
    each: 'Each',
    value: 'Value',
  },
  emptyTitle: 'Nothing to report yet',
  emptyMessage:
    'Add items to this unit, with a value where you know it, and come back for the totals.',
};

export function formatValue(cents: number | null, formatMoney: MoneyFormatter): string {
  return cents === null ? '–' : formatMoney(cents);
}
