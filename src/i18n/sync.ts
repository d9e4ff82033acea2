import type { Totals } from '@/core/inventory';

import { describeContentsWithPhotos } from './changes';
import { formatCount, formatNumber } from './counts';

export const syncText = {
  title: 'Sync',
  chipLabel: (summary: string) => `Sync status: ${summary}`,
  statusNames: {
    signedOut: 'On this phone',
    expired: 'Sign in',
    idle: 'Synced',
    syncing: 'Syncing',
    offline: 'Offline',
    conflict: 'Review',
    error: 'Can’t sync',
    unsynced: 'Not synced',
    uploadFailed: 'Check photos',
  },
  headings: {
    signedOut: 'Your inventory is on this phone only',
    expired: 'Sign in again to sync',
    idle: 'Everything is synced',
    syncing: 'Syncing…',
    offline: 'You’re offline',
    conflict: 'Some changes need your review',
    error: 'Sync didn’t finish',
    unsynced: 'Some changes weren’t accepted',
    uploadFailed: 'Some photos didn’t upload',
  },
  messages: {
    signedOut: 'Sign in to keep it safe and use it on your other devices.',
    expired: 'Your changes are safe on this phone until you do.',
    idle: 'Your other devices get these changes when they connect.',
    syncing: 'You can keep working.',
    offline: 'Your changes are safe on this phone, and sync when you reconnect.',
    conflict: 'They were changed in two places. Nothing is lost until you choose.',
    error: 'Your changes are safe on this phone.',
    unsynced: 'They are safe on this phone until you decide what to do with them.',
    uploadFailed: 'They are safe on this phone. Everything else is synced.',
  },
  waiting: (count: number) => `${formatNumber(count)} waiting`,
  syncNow: 'Sync now',
  retrySync: 'Retry sync',
  reviewConflicts: 'Review conflicts',
  reviewUnsynced: 'See the changes',
  lastSync: 'Last sync',
  never: 'Not yet',
  pendingChanges: 'Changes waiting',
  pendingPhotos: 'Photos waiting',
  failedPhotos: (count: number) => `${formatCount(count, 'photo')} didn’t upload.`,
  retryPhotos: 'Retry photos',
  overQuotaPhotos: (count: number) =>
    `Cloud storage is full, so this phone alone has ${formatCount(count, 'photo')}.`,
  localPhotos: 'On the Free plan, your lists sync and photos stay on the phone that took them.',
  supportDetails: 'Support details',
  status: 'State',
  errorCode: 'Error code',
  errorTime: 'Error time',
  errorMessage: 'Error message',
  noError: 'None',
  accountId: 'Account ID',
};

function describeDeletion(contentCounts: Totals): string {
  const contents = describeContentsWithPhotos(contentCounts);
  return contents ? `Delete it and its ${contents}` : 'Delete it';
}

export const conflictText = {
  title: 'Review changes',
  introduction:
    'These were changed in two places. Choose what to keep. A backup is saved on this phone first.',
  emptyTitle: 'Nothing to review',
  emptyMessage: 'When the same thing is changed on two devices, you choose here what to keep.',
  thisPhone: 'This phone',
  anotherDevice: 'Another device',
  deletedLocally: 'Deleted on this phone',
  deletedRemotely: 'Deleted on another device',
  keepWithRemoteChanges: 'Keep it, with the changes made there',
  keepWithLocalChanges: 'Keep it, with your changes',
  keepWithChangedContents: (contents: string) => `Keep it, with your changes inside: ${contents}`,
  ownerOnly: 'Only the unit’s owner can bring it back.',
  describeDeletion,
  chooseAllLocal: 'All from this phone',
  chooseAllRemote: 'All from other devices',
  chosenCount: (count: number, total: number) =>
    `${formatNumber(count)} of ${formatNumber(total)} chosen`,
  apply: 'Apply',
  applied: 'Your choices are saved. The backup is in Settings.',
  changedAgain: 'Some of these changed again while you were choosing. Please check them.',
};

function describeDiscard(contentCounts: Totals): string {
  const contents = describeContentsWithPhotos(contentCounts);
  const warning = 'No other device has a copy, so this can’t be undone.';
  return contents ? `This also deletes what you added inside: ${contents}. ${warning}` : warning;
}

export const unsyncedText = {
  title: 'Not synced',
  introduction: 'These changes are only on this phone.',
  emptyTitle: 'Nothing is stuck',
  emptyMessage: 'A change that can’t be synced waits here, so that you never lose it.',
  actions: { create: 'Added', edit: 'Changed', delete: 'Deleted' },
  reasons: {
    plan_limit: 'It is over the plan’s limit.',
    forbidden: 'You can no longer edit this unit.',
    not_found: 'It was removed, or is no longer shared with you.',
    invalid: 'The server didn’t accept it.',
    waiting_for_move: 'Something you moved out of it hasn’t synced yet.',
  },
  saveCopy: 'Save a copy',
  retryAll: 'Retry all',
  discard: 'Discard',
  discardAll: 'Discard all',
  discardTitle: (changeCount: number) =>
    changeCount === 1 ? 'Discard this change?' : `Discard ${formatNumber(changeCount)} changes?`,
  describeDiscard,
};
