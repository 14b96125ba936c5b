const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** Each layer may import only the layers after it. */
const LAYERS = [
  'app',
  'src/components',
  'src/hooks',
  'src/services',
  'src/store',
  'src/i18n',
  'src/theme',
  'src/domain',
];

const DEVICE_LIBRARIES = [
  '@bacons/apple-targets',
  '@react-native-async-storage/async-storage',
  'expo-background-task',
  'expo-calendar',
  'expo-contacts',
  'expo-crypto',
  'expo-document-picker',
  'expo-file-system',
  'expo-haptics',
  'expo-linking',
  'expo-localization',
  'expo-notifications',
  'expo-sharing',
  'expo-splash-screen',
  'expo-system-ui',
  'expo-task-manager',
  'expo-updates',
  'react-native-simple-toast',
  'react-native-view-shot',
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const ROOT_IMPORTS = [
  '@expo/vector-icons',
  '@expo-google-fonts/vazirmatn',
  '@expo-google-fonts/work-sans',
].map((name) => ({ name, message: 'The package root bundles every font. Import one by path.' }));
const DEVICE_IMPORTS = { group: DEVICE_LIBRARIES, message: 'Use an adapter from `services`.' };

module.exports = defineConfig([
  globalIgnores(['dist', 'ios', 'android', 'coverage', '**/.expo']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['index.js', 'app/**', 'src/**'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...LAYERS.map((target, index) => ({
              target,
              from: [...LAYERS.slice(0, index), 'src/adapters'],
            })),
            { target: ['index.js', 'app', 'src'], from: ['bench', 'dev', 'test'] },
          ],
        },
      ],
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage'],
      'no-restricted-imports': ['error', { paths: ROOT_IMPORTS, patterns: [DEVICE_IMPORTS] }],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXText[value=/\\S|^ +$/], :matches(JSXElement, JSXFragment) > JSXExpressionContainer > Literal',
          message: 'React Native rejects text outside `Text`. Pass `getText(key)` to `AppText`.',
        },
      ],
      'no-restricted-properties': [
        'error',
        ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
        { property: 'toSorted', message: HERMES_MESSAGE },
        { property: 'groupBy', message: HERMES_MESSAGE },
        { property: 'absoluteFillObject', message: 'Use StyleSheet.absoluteFill.' },
      ],
    },
  },
  { files: ['src/adapters/**'], rules: { 'no-restricted-imports': 'off' } },
  {
    files: ['src/{domain,i18n,services,store}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            DEVICE_IMPORTS,
            {
              regex: '^(react|expo)($|[-/])',
              message: 'This layer runs without React or a device.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['*.config.js', '{bench,dev,plugins,scripts,targets,test}/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['test/**'],
    languageOptions: { globals: { ...globals.jest, setTimeZone: 'readonly' } },
  },
]);
