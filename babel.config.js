// Importing these sets Expo up, so they cannot wait for their first use.
const RUN_AT_ONCE = ['expo', 'expo-asset'];

module.exports = {
  presets: [['babel-preset-expo', { web: { lazyImports: (name) => !RUN_AT_ONCE.includes(name) } }]],
  // Jest runs CommonJS, where import() is not available.
  env: { test: { plugins: ['dynamic-import-node'] } },
};
