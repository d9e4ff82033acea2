import { formatCount } from './counts';

export const containerText = {
  addContainer: 'Add container',
  editContainer: 'Edit container',
  deleteContainer: 'Delete container',
  labelId: 'Label ID',
  labelIdHint: 'Write this on the box in large letters.',
  duplicateLabelId: (labelId: string, location: string) =>
    `${labelId} is already in ${location}. You can still save, but the two will be hard to tell apart.`,
  name: 'Name',
  namePlaceholder: 'Optional, such as Winter clothes',
  stackPosition: 'Position in stack',
  stackPositions: { none: 'Not set', top: 'Top', middle: 'Middle', bottom: 'Bottom' },
  addMany: 'Add many containers',
  addManyDescription: 'B-1 to B-120 in one step',
  contents: (itemCount: number, totalValue?: string) =>
    [formatCount(itemCount, 'item'), totalValue].filter(Boolean).join(' · '),
  emptyTitle: 'Nothing listed yet',
  emptyMessage: 'Add what is inside, so that you can find it without opening the box.',
  emptyViewOnlyMessage: 'No items have been added to this container.',
};
