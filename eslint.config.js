const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const standIns = {
  group: ['**/dev/**', '**/test/**', '**/bench/**'],
  message: 'Stand-ins are chosen at build time. The app never imports them.',
};

/** Imports point one way: app → components → state → engine and services; engine → data. */
const layer = (files, forbidden) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths: [
          { name: '@expo/vector-icons', message: 'Use the Icon primitive: it loads one font.' },
          { name: 'date-fns', message: 'Import each function alone, as date-fns/format.' },
        ],
        patterns: [
          standIns,
          ...forbidden.map((name) => ({ group: [name], message: 'See docs/architecture.md.' })),
        ],
      },
    ],
  },
});

const platform = ['react', 'react-native*', 'expo*', 'zustand', '@/services/**'];
const screens = ['@/components/**', '@/state/**'];

module.exports = defineConfig([
  globalIgnores(['dist', '.cache', '.expo', 'shots', 'ios', 'android']),
  expo,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      // The type check covers these, in a fraction of the time.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    // The `lib` in tsconfig.json keeps out the rest of what Hermes lacks, such as Object.groupBy.
    files: ['app/**', 'src/**'],
    rules: {
      'no-restricted-properties': ['error', { property: 'toSorted', message: 'Hermes lacks it.' }],
    },
  },
  layer(['src/**'], []),
  layer(['app/**', 'src/components/**'], ['@/services/**']),
  layer(['src/state/**'], ['@/components/**']),
  layer(['src/services/**'], screens),
  layer(['src/engine/**', 'server/**'], [...screens, ...platform]),
  layer(['src/data/**', 'src/types/**'], [...screens, ...platform, '@/engine/**']),
]);
