const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@exodus/bytes',
  '@shopify/flash-list',
];

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/__tests__/**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setUpNativeMocks.ts'],
  };
}

module.exports = {
  // The first screen test of a file loads every route, and transforms them on a cold cache.
  testTimeout: 180_000,
  // Each screen test file leaves about 150 MB in its worker until a full garbage collection.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...sharedOptions,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['**/__tests__/**/*.test.ts'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
