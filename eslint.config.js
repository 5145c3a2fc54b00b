const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** Directories of src/, top to bottom. A layer imports only from the layers after it. */
const LAYERS = [
  'app',
  'screens',
  'ui',
  'stores',
  'render',
  'theme',
  'i18n',
  'storage',
  'formats',
  'tuning',
  'measurement',
  'dsp',
  'platform',
];
const TEST_FILES = ['**/*.test.{ts,tsx}'];
const ADAPTER_FILES = ['src/platform/{web,phone,common}/**'];
const HOST_GLOBALS = [
  'window',
  'document',
  'navigator',
  'location',
  'localStorage',
  'indexedDB',
  'crypto',
  'Blob',
  'structuredClone',
  'fetch',
  'XMLHttpRequest',
  'WebSocket',
  'process',
  'Buffer',
];

const OUTSIDE_IMPORTS = {
  regex: '^node:|^(\\.\\./)+(test|dev|tools|bench)/|/platform/(web|phone|common)(/|$)',
  message: 'Shared code imports no Node module, stand-in, tool or platform adapter.',
};
const REACT_IMPORTS = {
  regex: '^(react|expo|mobx-react-lite|@shopify/react-native-skia)',
  allowTypeImports: true,
  message: 'Layers below ui/ import only types from React, Expo and Skia.',
};

function createLayerConfig(layer, layerIndex) {
  const patterns = [OUTSIDE_IMPORTS];
  if (layerIndex > 0) {
    patterns.push({
      regex: `^(\\.\\./)+(${LAYERS.slice(0, layerIndex).join('|')})/`,
      message: `${layer}/ imports only from the layers below it (docs/architecture.md).`,
    });
  }
  if (layerIndex > LAYERS.indexOf('ui')) patterns.push(REACT_IMPORTS);
  return {
    files: [`src/${layer}/**/*.{ts,tsx}`],
    ignores: [...TEST_FILES, ...ADAPTER_FILES],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  { ignores: ['dist/', '**/public/', '**/.expo/', '.cache/', 'ios/', 'android/', 'test-results/'] },
  expoConfig,
  {
    // The type checker reports these faster than the import plugin, which parses node_modules.
    settings: { 'import/ignore': ['node_modules'] },
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  ...LAYERS.map(createLayerConfig),
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'src/platform/web/**'],
    rules: { 'no-restricted-globals': ['error', ...HOST_GLOBALS] },
  },
  {
    files: ADAPTER_FILES,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [OUTSIDE_IMPORTS] }] },
  },
]);
