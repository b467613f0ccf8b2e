const source = { '^@/(.*)$': '<rootDir>/src/$1' };
const untranspiled = ['.*react-native', '.*expo', 'standard-navigation', 'stemmer', 'culori'];
const transformIgnorePatterns = [
  `/node_modules/(?!(${untranspiled.join('|')}))`,
  '/node_modules/@react-native/babel-preset/',
];

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      roots: ['<rootDir>/test/node'],
      moduleNameMapper: source,
      transformIgnorePatterns,
    },
  ],
};
