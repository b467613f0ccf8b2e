const moduleNameMapper = {
  '^@/services/chosen$': '<rootDir>/test/support/chosen',
  '^@/(.*)$': '<rootDir>/src/$1',
};
const untranspiled = ['.*react-native', '.*expo', 'standard-navigation', 'stemmer', 'culori'];
const transformIgnorePatterns = [
  `/node_modules/(?!(${untranspiled.join('|')}))`,
  '/node_modules/@react-native/babel-preset/',
];

module.exports = {
  testTimeout: 120_000,
  maxWorkers: '100%',
  projects: [
    {
      displayName: 'node',
      roots: ['<rootDir>/test/node'],
      moduleNameMapper,
      transformIgnorePatterns,
    },
    {
      displayName: 'app',
      preset: 'jest-expo',
      roots: ['<rootDir>/test/app'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setUpFakes.ts'],
      moduleNameMapper,
      transformIgnorePatterns,
    },
  ],
};
