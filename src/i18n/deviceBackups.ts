import { formatCount } from './counts';

export const deviceBackupText = {
  sectionTitle: 'Device backups',
  empty: 'Before you settle a sync conflict, Stowmap saves a backup on this phone. None so far.',
  summary: (recordCount: number) =>
    `Before a conflict review · ${formatCount(recordCount, 'record')}`,
  title: 'Device backup',
  introduction: (dateTime: string) =>
    `${dateTime}. This is what this phone had before your choices. Restoring adds a copy and changes nothing else.`,
  loadFailed: 'This backup can’t be opened',
  delete: 'Delete backup',
  deleteTitle: 'Delete this backup?',
  deleteMessage: 'Your inventory stays as it is. This can’t be undone.',
};
