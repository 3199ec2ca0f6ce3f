// Tests that import neither React Native nor Expo. They run once, without a native preset.
const NODE_TEST_PATTERNS = [
  '/src/domain/.*\\.test\\.ts$',
  '/(scripts|bench)/.*\\.test\\.ts$',
  '\\.node\\.test\\.ts$',
];

// Dependencies published as ES modules or JSX, in addition to those that jest-expo lists.
const UNTRANSPILED_PACKAGES = [
  '@sentry',
  '@shopify/flash-list',
  'dom-serializer',
  'domelementtype',
  'domhandler',
  'domutils',
  'entities',
  'htmlparser2',
  'lucide-react-native',
  'marked',
  'nativewind',
  'react-error-boundary',
].join('|');

const APP_SOURCE_PATTERN = '(?<!/node_modules/.*)/src/.*(?<!\\.test)\\.tsx?$';

const ROOTS = ['src', 'dev', 'scripts', 'bench', 'test'].map(
  (directory) => `<rootDir>/${directory}`,
);

function createNativeProject(platform) {
  // `watchPlugins` is a global option, which Jest rejects inside a project.
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [presetIgnorePattern, ...otherIgnorePatterns] = preset.transformIgnorePatterns;
  const babelTransform = preset.transform['\\.[jt]sx?$'];
  const [transformer, { caller }] = babelTransform;

  return {
    ...preset,
    displayName: platform,
    roots: ROOTS,
    testMatch: ['**/*.test.ts?(x)'],
    testPathIgnorePatterns: NODE_TEST_PATTERNS,
    testEnvironment: '<rootDir>/test/nativeEnvironment.js',
    setupFiles: [...preset.setupFiles, '<rootDir>/test/nativeMocks.js'],
    moduleNameMapper: { '\\.css$': '<rootDir>/test/emptyModule.js', ...preset.moduleNameMapper },
    transform: {
      // As in Metro, React Compiler transforms the app's own source.
      [APP_SOURCE_PATTERN]: [transformer, { caller: { ...caller, supportsReactCompiler: true } }],
      ...preset.transform,
      '\\.mjs$': babelTransform,
    },
    transformIgnorePatterns: [
      presetIgnorePattern.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGES}|`),
      ...otherIgnorePatterns,
    ],
  };
}

const nodeProject = {
  displayName: 'node',
  roots: ROOTS,
  testRegex: NODE_TEST_PATTERNS,
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transform: { '\\.[jt]s$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }] },
  transformIgnorePatterns: [`/node_modules/(?!(expo/virtual|${UNTRANSPILED_PACKAGES}))`],
};

module.exports = {
  projects: [nodeProject, createNativeProject('ios'), createNativeProject('android')],
  // The first render in a test file transpiles React Native's lazily required modules.
  testTimeout: 120_000,
};
