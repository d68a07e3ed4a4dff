const {defineConfig, globalIgnores} = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const unusedImports = require('eslint-plugin-unused-imports');

/** A layer may import only the layers after it. */
const LAYERS = [
  'app',
  'components',
  'hooks',
  'tasks',
  'store',
  'services',
  'utils',
  'domain',
  'constants',
];
const PRODUCTION_FILES = ['index.tsx', ...LAYERS.map(layer => `${layer}/**`)];

const DEVICE_MODULES = [
  '@bacons/apple-targets',
  '@react-native-async-storage/*',
  '@rnmapbox/*',
  'expo-*',
  'react-native-share',
  '!expo-blur',
  '!expo-font',
  '!expo-image',
  '!expo-router',
  '!expo-status-bar',
];

const COMMON_PATTERNS = [
  {
    group: ['@/dev/*', '@/test/*', '@/e2e/*', '@/bench/*', '@/scripts/*'],
    message: 'Production code imports no development code.',
  },
  {regex: '^\\.', message: 'Use the @/ alias.'},
  {
    regex: '^lucide-react-native$',
    allowTypeImports: true,
    message:
      'Import lucide-react-native/icons/<name>: the barrel adds 2,200 modules.',
  },
  {
    regex: '^es-toolkit$',
    message: 'Import es-toolkit/<category>: the barrel bundles every category.',
  },
];
const DEVICE_PATTERN = {
  group: [...DEVICE_MODULES, '@/services/device/*'],
  message: 'Only services/device/ and tasks/ import a device module.',
};
const FRAMEWORK_PATTERN = {
  group: ['react', 'react-*', 'expo', 'expo-*'],
  message: 'domain/ is pure TypeScript.',
};

function restrictImports(layer, patterns, directory = layer) {
  const layerPatterns = LAYERS.slice(0, LAYERS.indexOf(layer)).map(
    upperLayer => ({
      group: [`@/${upperLayer}/*`],
      message: `Imports run one way: ${LAYERS.join(' → ')}.`,
    }),
  );
  return {
    files: [`${directory}/**`],
    rules: {
      'no-restricted-imports': [
        'error',
        {patterns: [...COMMON_PATTERNS, ...layerPatterns, ...patterns]},
      ],
    },
  };
}

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '.cache',
    'ios',
    'android',
    'coverage',
    'test-results',
    'playwright-report',
    '**/expo-env.d.ts',
  ]),
  expoConfig,
  {
    plugins: {'unused-imports': unusedImports},
    rules: {
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling']],
          pathGroups: [{pattern: '@/**', group: 'internal'}],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: {order: 'asc', caseInsensitive: true},
        },
      ],
      // TypeScript checks these, without parsing every dependency again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/default': 'off',
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      // React Native text is not HTML.
      'react/no-unescaped-entities': 'off',
      'unused-imports/no-unused-imports': 'error',
    },
  },
  {files: ['**/*.js'], languageOptions: {globals: {__dirname: 'readonly'}}},
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**', 'e2e/**'],
    languageOptions: {parserOptions: {projectService: true}},
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: PRODUCTION_FILES,
    rules: {
      'no-restricted-imports': ['error', {patterns: COMMON_PATTERNS}],
      'no-restricted-globals': [
        'error',
        'document',
        'window',
        'localStorage',
        '__DEV__',
      ],
    },
  },
  LAYERS.map(layer => restrictImports(layer, [DEVICE_PATTERN])),
  restrictImports('tasks', []),
  restrictImports('services', [], 'services/device'),
  restrictImports('domain', [DEVICE_PATTERN, FRAMEWORK_PATTERN]),
  prettierConfig,
  {rules: {curly: 'error'}},
]);
