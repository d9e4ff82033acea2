const integerFormat = new Intl.NumberFormat('en-US');

export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

/** Formats `count` with its noun: "1 item", "1,200 items". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

export const commonText = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  dismiss: 'Dismiss',
  done: 'Done',
  edit: 'Edit',
  loading: 'Loading…',
  moreActions: 'More actions',
  retry: 'Retry',
  save: 'Save',
  undo: 'Undo',
  undone: 'Undone',
  seePlans: 'See plans',
  clearSearch: 'Clear search',
  decrease: (label: string) => `Decrease ${label.toLowerCase()}`,
  increase: (label: string) => `Increase ${label.toLowerCase()}`,
  discardTitle: 'Discard your changes?',
  discardMessage: 'What you entered here has not been saved.',
  discard: 'Discard',
  keepEditing: 'Keep editing',
};
