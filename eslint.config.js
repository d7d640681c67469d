import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import globals from 'globals';

// A layer may import only from the layers after it.
const LAYERS = ['navigation', 'screens', 'components', 'hooks', 'store', 'domain'];

const IMPORT_ZONES = [
  ...LAYERS.map((layer, index) => ({
    target: `src/${layer}`,
    from: ['App.js', ...LAYERS.slice(0, index)].map(getSourcePath),
    message: `Imports point one way: ${LAYERS.join(' → ')}.`,
  })),
  {
    target: 'src/services',
    from: ['App.js', ...LAYERS.slice(0, -1)].map(getSourcePath),
    message: 'Of the layers, src/services may import only src/domain.',
  },
  { target: 'src/domain', from: 'src', except: ['./domain'], message: 'src/domain is pure.' },
  { target: 'src', from: 'server', message: 'The app and the server share no code.' },
  { target: 'server', from: 'src', message: 'The app and the server share no code.' },
  {
    target: ['index.js', 'src', 'server'],
    from: ['dev', 'e2e', 'scripts', 'speech', 'test'],
    message: 'Production code imports no development code.',
  },
];

const ROOT_IMPORTS = ['lodash', 'date-fns', '@expo/vector-icons', '@expo-google-fonts/inter'].map(
  (name) => ({ name, message: 'Import a subpath: the root import bundles the whole package.' }),
);

const NETWORK_MESSAGE = 'All network calls go through src/services/createBackendClient.js.';

// Node implements these, so Jest does not detect their use.
const HERMES_MESSAGE = 'Hermes does not implement it.';
const UNSUPPORTED_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

function getSourcePath(name) {
  return `src/${name}`;
}

export default defineConfig([
  globalIgnores(['**/.expo/', '**/dist/', 'android/', 'ios/', 'screenshots/', 'test-results/']),
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest', parserOptions: { ecmaVersion: 'latest' } },
    settings: { 'import/ignore': ['node_modules', '\\.json$'] },
    rules: {
      'import/named': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: IMPORT_ZONES },
      ],
      'no-restricted-imports': ['error', { paths: ROOT_IMPORTS }],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal.source[value=/^\\./]:not([value=/\\.(c?js|css|json|png)$/])',
          message: 'Write the file extension on a relative import: Node requires it.',
        },
        { selector: 'Literal[regex.flags=/v/]', message: `Regex flag v: ${HERMES_MESSAGE}` },
      ],
    },
  },
  {
    files: ['index.js', 'src/**/*.js', 'dev/**/*.js'],
    rules: { 'no-restricted-properties': ['error', ...UNSUPPORTED_PROPERTIES] },
  },
  {
    files: ['src/**/*.js'],
    ignores: ['src/services/createBackendClient.js'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['fetch', 'WebSocket', 'XMLHttpRequest'].map((name) => ({
          name,
          message: NETWORK_MESSAGE,
        })),
      ],
      'no-restricted-imports': [
        'error',
        { paths: [...ROOT_IMPORTS, { name: 'axios', message: NETWORK_MESSAGE }] },
      ],
    },
  },
  {
    files: ['src/domain/**/*.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: ROOT_IMPORTS,
          patterns: [
            {
              regex: '^@?(axios|react|expo|i18next)',
              message: 'src/domain runs under plain Node.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.cjs', '*.config.js', '{e2e,scripts,server,speech}/**/*.js', 'dev/server.js'],
    languageOptions: { globals: globals.node },
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  {
    files: ['**/*.test.js', 'test/**/*.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { 'import/no-restricted-paths': 'off' },
  },
]);
