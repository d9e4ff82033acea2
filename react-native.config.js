// The Google sign-in library's pods install only with its config plugin, which needs a client id.
const unlinkedDependencies = {
  'react-native-nitro-google-signin': { platforms: { android: null, ios: null } },
};

module.exports = {
  dependencies: process.env.GOOGLE_IOS_CLIENT_ID ? {} : unlinkedDependencies,
};
