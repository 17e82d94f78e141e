const reactNativeConfig = require('@react-native/eslint-config/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];
const FEATURES = ['prompts', 'piles', 'search', 'voice', 'backup', 'review'];
const DEVICE_LIBRARIES = [
  'expo',
  'expo-*',
  'react-native-nitro-*',
  'react-native-fs',
  'react-native-get-random-values',
  'react-native-haptic-feedback',
  'react-native-in-app-review',
  'react-native-permissions',
  'react-native-share',
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-documents/*',
];
const UI_LIBRARIES = ['react', 'react-native', 'react-native-*', '@react-navigation/*'];
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'navigator'];
const BROWSER_GLOBALS = ['window', 'document', 'localStorage'];

/** Restricts `files` to relative imports from the `src/` directories in `allowedDirectories`. */
function restrictImports(files, allowedDirectories, forbiddenPackages) {
  const directories = [
    ...['screens', 'components', 'theme', 'state', 'database', 'services', 'native'],
    ...['async', 'dev', 'test', ...FEATURES],
  ];
  const forbiddenDirectories = directories.filter(name => !allowedDirectories.includes(name));
  const patterns = [
    {
      regex: `^(\\.\\./)+(${forbiddenDirectories.join('|')})(/|$)`,
      message: `These files may import only from: ${allowedDirectories.join(', ')}.`,
    },
    {
      regex: '^\\./native(/|$)',
      message: 'Only index.ts imports src/native/.',
    },
    ...forbiddenPackages.map(name => ({
      regex: `^${name.replace('*', '.*')}(/|$)`,
      message: 'See "Import direction" in docs/architecture.md.',
    })),
  ];
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const NON_UI = [...DEVICE_LIBRARIES, ...UI_LIBRARIES];
const DOMAIN = [...FEATURES, 'services', 'async'];

module.exports = [
  { ignores: ['android/', 'ios/', 'build/', 'coverage/', 'test-results/'] },
  // The project has no Flow code, and that plugin's rules do not load in ESLint 9.
  ...reactNativeConfig.filter(config => !config.plugins?.['ft-flow']),
  {
    rules: {
      curly: ['error', 'multi-line'],
      'no-void': ['error', { allowAsStatement: true }],
    },
  },
  { files: ['*.mts'], languageOptions: { parser: require('@typescript-eslint/parser') } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map(name => ({ name, message: 'The app makes no network requests.' })),
        ...BROWSER_GLOBALS.map(name => ({ name, message: 'src/ has no DOM calls.' })),
      ],
      'no-restricted-properties': [
        'error',
        ...[...NETWORK_GLOBALS, 'downloadFile', 'uploadFiles'].map(property => ({
          property,
          message: 'The app makes no network requests.',
        })),
      ],
    },
  },
  restrictImports(['src/*'], [], DEVICE_LIBRARIES),
  restrictImports(
    ['src/screens/**'],
    ['components', 'theme', 'state', ...DOMAIN],
    DEVICE_LIBRARIES
  ),
  restrictImports(['src/components/**'], ['theme'], DEVICE_LIBRARIES),
  restrictImports(['src/theme/**'], [], DEVICE_LIBRARIES),
  restrictImports(['src/state/**'], ['database', ...DOMAIN], DEVICE_LIBRARIES),
  restrictImports(['src/database/**'], DOMAIN, NON_UI),
  restrictImports([`src/{${FEATURES.join(',')}}/**`], DOMAIN, NON_UI),
  restrictImports(['src/{services,async}/**'], [], NON_UI),
  restrictImports(['src/native/**'], ['services', 'async'], []),
];
