export const dialogText = {
  cancel: 'Cancel',
};
