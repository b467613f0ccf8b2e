const moduleNameMapper = {
  '\\.tflite$': '<rootDir>/test/support/modelAsset',
  '^@/services/chosen$': '<rootDir>/test/support/chosen',
  '^@/(.*)$': '<rootDir>/src/$1',
};
const transform = {
  '(^(?!.*node_modules)|/expo-router/build/).*\\.[jt]sx?$': '<rootDir>/test/support/transformer.js',
};
const untranspiled = [
  '.*react-native',
  '.*expo',
  'standard-navigation',
  'stemmer',
  'culori',
  '@litertjs',
];
const transformIgnorePatterns = [
  `/node_modules/(?!(${untranspiled.join('|')}))`,
  '/node_modules/@react-native/babel-preset/',
];

// Jest's sandbox makes each look-up of a global slow, and the drawings make millions.
const sandboxInjectedGlobals = ['Math'];

module.exports = {
  // The first screen test of a cold run also compiles React Native.
  testTimeout: 300_000,
  maxWorkers: '100%',
  // A worker keeps each file's modules, and slows down as its heap grows.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      displayName: 'node',
      roots: ['<rootDir>/test/node'],
      transform: { ...transform, '\\.[jt]sx?$': 'babel-jest' },
      moduleNameMapper,
      transformIgnorePatterns,
      sandboxInjectedGlobals,
    },
    {
      displayName: 'app',
      preset: 'jest-expo',
      roots: ['<rootDir>/test/app'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setUpFakes.ts'],
      transform,
      moduleNameMapper,
      transformIgnorePatterns,
      sandboxInjectedGlobals,
    },
  ],
};
