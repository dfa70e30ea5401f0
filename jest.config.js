const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/app/**/*.test.{ts,tsx}'],
  setupFiles: ['<rootDir>/test/app/setup.ts'],
  resolver: 'react-native-worklets/jest/resolver',
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|uuid|p-queue|p-timeout|supercluster|kdbush|@noble|markdown-it|react-error-boundary))',
  ],
});

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 180_000 };
