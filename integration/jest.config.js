module.exports = {
  rootDir: '..',
  roots: ['<rootDir>/integration'],
  testEnvironment: 'node',
  testMatch: ['**/*.test.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  // The first test of a file waits for `go build`, which takes minutes on a cold cache.
  testTimeout: 600_000,
  // Schedules of the simulation that wait for the server at the same time.
  maxConcurrency: 6,
};
