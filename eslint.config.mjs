import js from '@eslint/js';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import reactNative from 'eslint-plugin-react-native';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** A directory of `src/` may import only the directories after it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'state',
  'native',
  'catalog',
  'draws',
  'favorites',
  'search',
  'storage',
  'design',
  'i18n',
  'types',
];
const PURE_LAYERS = ['catalog', 'draws', 'favorites', 'search', 'storage', 'i18n'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const NETWORK_APIS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];

const RESTRICTED_IN_SRC = [
  {
    regex: '^\\.\\.?/(.*/)?(dev|test|native)(/|$)',
    message: 'Only an entry point may import adapters, stand-ins or fakes.',
  },
  { regex: '^react-(dom|native-web)', message: 'src/ is written for the phone.' },
  { regex: '^lucide-react-native$', message: 'Import from lucide-react-native/icons/<name>.' },
  {
    regex: '^react-native$',
    importNames: ['Image', 'Linking', 'Networking'],
    message: 'The app makes no network calls.',
  },
];

function restrictImports(files, patterns) {
  return {
    files: [files],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [...RESTRICTED_IN_SRC, ...patterns] }],
    },
  };
}

function restrictLayer(layer, index) {
  const upperLayers = ['App', ...LAYERS.slice(0, index)];
  return restrictImports(`src/${layer}/**`, [
    {
      regex: `^\\.\\./(${upperLayers.join('|')})(/|$)`,
      message: `${layer}/ may import only the layers below it.`,
    },
    ...(PURE_LAYERS.includes(layer)
      ? [{ regex: '^@?react', message: `${layer}/ must not depend on React or React Native.` }]
      : []),
  ]);
}

export default defineConfig(
  globalIgnores(['android', 'build', 'coverage', 'ios', 'screenshots', 'test-results', 'vendor']),
  js.configs.recommended,
  typescript.configs.recommended,
  reactHooks.configs.flat.recommended,
  {
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['*.js'],
    languageOptions: { globals: globals.node, parserOptions: { ecmaFeatures: { jsx: true } } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{bench,dev,scripts,src}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    plugins: { 'react-native': reactNative },
    rules: {
      'no-restricted-globals': [
        'error',
        ...NETWORK_APIS,
        'document',
        'global',
        'globalThis',
        'navigator',
        'window',
      ],
      'react-native/no-color-literals': 'error',
      'react-native/no-unused-styles': 'error',
      'react-native/sort-styles': 'error',
    },
  },
  restrictImports('src/*', []),
  LAYERS.map(restrictLayer),
  { files: TEST_FILES, ...jest.configs['flat/recommended'] }
);
