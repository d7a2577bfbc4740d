const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const SOURCE_DIRECTORY = './frontend/src';

// A layer imports only from itself and from the layers after it.
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['store', 'services'],
  ['db'],
  ['utils', 'constants', 'types'],
];

const getLayerPath = (name) => `${SOURCE_DIRECTORY}/${name}`;

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map(getLayerPath),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map(getLayerPath),
}));

module.exports = defineConfig([
  globalIgnores([
    'backend/',
    '**/dist/',
    '**/.expo/',
    '**/test-results/',
    '**/expo-env.d.ts',
    'frontend/src/db/migrations/',
    'frontend/src/types/openapi.ts',
  ]),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: { project: `${__dirname}/frontend/tsconfig.json` } },
      // tsc checks what packages export, and parsing them again here doubles the run time.
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['frontend/{src,dev,scripts}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['frontend/src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            ...layerZones,
            { target: SOURCE_DIRECTORY, from: ['./frontend/dev', './frontend/test'] },
          ],
        },
      ],
    },
  },
]);
