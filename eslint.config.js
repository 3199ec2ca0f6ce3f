const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**/*.spec.ts'];

const LUCIDE_ROOT_IMPORT = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: "The root import bundles every icon. Import 'lucide-react-native/icons/<name>'.",
};

const DEV_IMPORT = {
  regex: '^(@/|\\./)?(\\.\\./)*(dev|e2e|scripts)/',
  message: 'Production code never imports development code. Inject it from an entry in dev/.',
};

const FRAMEWORK_IMPORT = {
  regex: '^(react|expo|zustand|nativewind|@react-|@tanstack/)',
  message: 'src/domain holds pure rules, without React or I/O.',
};

function forbidLayers(layers, { allowTypeImports = false } = {}) {
  return {
    regex: `^(@/|(\\.\\./)+)(${layers.join('|')})(/|$)`,
    allowTypeImports,
    message: 'Imports run one way: screens → components, hooks → api, storage, services → domain.',
  };
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [LUCIDE_ROOT_IMPORT, ...patterns] }] },
  };
}

const UI_LAYERS = ['screens', 'navigation', 'components', 'hooks'];

module.exports = defineConfig([
  globalIgnores([
    '**/.expo',
    '**/*.gen.ts',
    '**/dist',
    '.cache',
    'android',
    'ios',
    'playwright-report',
    'server',
    'test-results',
  ]),
  expoConfig,
  prettierConfig,
  {
    // These rules resolve and parse every dependency to repeat what tsc checks.
    rules: {
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'no-warning-comments': ['error', { terms: ['todo', 'fixme'] }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    // `jest.mock` factories cannot reference imports.
    files: TEST_FILES,
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    // Playwright fixtures destructure their first parameter, even when it is empty.
    files: ['e2e/**', 'bench/**'],
    rules: { 'no-empty-pattern': 'off', 'react-hooks/rules-of-hooks': 'off' },
  },
  {
    // These run in Node, where `process.env` is an object and not inlined.
    files: ['e2e/**', 'bench/**', 'scripts/**'],
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  {
    files: ['index.ts', 'src/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: [
            "BinaryExpression[left.object.name='Platform'][right.value='web']",
            "CallExpression[callee.object.name='Platform'] Property[key.name='web']",
          ].join(', '),
          message: 'The app targets phones. Browser stand-ins belong in dev/preview.',
        },
      ],
    },
  },
  restrictImports(['dev/**'], []),
  restrictImports(['index.ts', 'src/**'], [DEV_IMPORT]),
  restrictImports(['src/{components,hooks}/**'], [DEV_IMPORT, forbidLayers(['screens'])]),
  restrictImports(['src/{api,storage,services}/**'], [DEV_IMPORT, forbidLayers(UI_LAYERS)]),
  restrictImports(
    ['src/domain/**'],
    [
      DEV_IMPORT,
      FRAMEWORK_IMPORT,
      forbidLayers([...UI_LAYERS, 'providers', 'storage', 'services']),
      forbidLayers(['api'], { allowTypeImports: true }),
    ],
  ),
]);
