export const welcomeText = {
  appName: 'Stowmap',
  title: 'Know which box it’s in',
  message:
    'Map your storage unit, garage or attic. Photograph what goes in. Then search, and see where to walk, even with no signal.',
  continueSignedOut: 'Continue without an account',
  signIn: 'Sign in',
  example: {
    itemName: 'Camping lantern',
    matchedText: 'lantern',
    labelId: 'B-14',
  },
};
