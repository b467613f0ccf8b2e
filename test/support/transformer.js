const { createHash } = require('node:crypto');

const sucrase = require('@sucrase/jest-plugin');
const { createTransformer } = require('babel-jest');

const babel = createTransformer({ caller: { name: 'metro', bundler: 'jest', platform: 'ios' } });
const transformerConfig = { jsxRuntime: 'automatic', production: true };

const quick = {
  process: (source, path) => sucrase.process(source, path, { transformerConfig }),
  getCacheKey: (source, path) => createHash('sha1').update(path).update(source).digest('hex'),
};

// Expo's Babel preset is many times slower, so it gets only worklets and the settings that it inlines.
const NEEDS_BABEL = /'worklet'|'react-native-reanimated'|process\.env\.EXPO_/;
const choose = (source) => (NEEDS_BABEL.test(source) ? babel : quick);

module.exports = {
  process: (source, ...rest) => choose(source).process(source, ...rest),
  getCacheKey: (source, ...rest) => choose(source).getCacheKey(source, ...rest),
};
