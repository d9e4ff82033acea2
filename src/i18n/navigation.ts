export const navigationText = {
  units: 'Units',
  search: 'Search',
  add: 'Add',
  scan: 'Scan',
  unsorted: 'Unsorted',
  crashTitle: 'Something went wrong',
  crashMessage: 'This screen could not be shown. Everything you saved is safe.',
  notFoundTitle: 'This link leads nowhere',
  notFoundMessage: 'It may be incomplete, or meant for a newer version of Stowmap.',
  goToUnits: 'Go to Units',
};
