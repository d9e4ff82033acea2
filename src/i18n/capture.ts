import { formatCount } from './counts';

export const captureText = {
  title: 'Rapid capture',
  hint: 'Scan another label to switch boxes',
  destination: 'Adding to',
  switched: (labelId: string) => `Now adding to ${labelId}`,
  takePhoto: 'Take photo',
  addedCount: (count: number) => `${formatCount(count, 'item')} added`,
  nameItems: 'Name them',
  pictureFailedTitle: 'That photo wasn’t taken',
  pictureFailedMessage: 'Nothing was added. Take it again.',
  failedTitle: (count: number) => `${formatCount(count, 'photo isn’t', 'photos aren’t')} saved yet`,
  discardTitle: (count: number) => `Discard ${formatCount(count, 'photo')}?`,
  discardMessage: 'Items that were already added stay, without a photo.',
};
