export const printingText = {
  print: 'Print',
  sharePdf: 'Share PDF',
  preparing: 'Preparing the pages',
  failed: 'The pages couldn’t be prepared. Check that this phone has free space, then try again.',
};
