export const startupText = {
  newerFormatTitle: 'Update Stowmap to open your inventory',
  newerFormatMessage:
    'Your inventory was saved by a newer version of Stowmap. It is safe and has not been changed.',
  unreadableTitle: 'Your inventory could not be opened',
  unreadableMessage:
    'Stowmap could not read what is saved on this phone and has left it untouched. Restart the phone and try again. Do not delete the app: that would delete your inventory too.',
  showDetails: 'Show support details',
};
