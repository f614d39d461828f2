const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

const TESTS = ['**/*.test.*', '**/testing/**', 'e2e/**'];

/** Each layer may import only the layers after it. */
const downwards = (root, layers) =>
  layers.slice(1).map((layer, index) => ({
    target: `./${root}/${layer}`,
    from: layers.slice(0, index + 1).map((above) => `./${root}/${above}`),
  }));

const zones = [
  ...downwards(
    'frontend',
    'app components hooks queries stores services utils constants'.split(' '),
  ),
  ...downwards('backend', 'routes controllers middleware services models config utils'.split(' ')),
  { target: './domain', from: ['./content', './backend', './frontend'] },
  { target: './content', from: ['./backend', './frontend'] },
  { target: './backend', from: './frontend' },
  { target: './frontend', from: ['./backend', './content'] },
];

/** Node and browsers have these, so no test here would notice that a phone does not. */
const NOT_IN_HERMES = [
  ...'toSorted groupBy isSubsetOf isSupersetOf isDisjointFrom symmetricDifference fromAsync'
    .split(' ')
    .map((property) => ({ property })),
  ...'DisplayNames DurationFormat ListFormat Locale PluralRules RelativeTimeFormat Segmenter'
    .split(' ')
    .map((property) => ({ object: 'Intl', property })),
  // Luxon builds the first two on Intl.RelativeTimeFormat, and the third on Intl.ListFormat.
  ...'toRelative toRelativeCalendar toHuman formatToParts'
    .split(' ')
    .map((property) => ({ property })),
  { object: 'AbortSignal', property: 'any' },
  { object: 'AbortSignal', property: 'timeout' },
].map((feature) => ({ ...feature, message: 'A phone may not have it.' }));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.cache', '.data', 'release', 'test-results']),
  expo,
  {
    settings: {
      'import/resolver': { typescript: { project: 'frontend/tsconfig.json' } },
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // The compiler checks these, and faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      ...Object.assign({}, ...typescript.configs.strict.map((config) => config.rules)),
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
      // A contract and its type share one name.
      '@typescript-eslint/no-redeclare': 'off',
    },
  },
  {
    files: ['domain/**/*.ts'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name=/^Date(Time)?$/][property.name='now']",
          message: 'The domain has no clock: take the time as an argument.',
        },
      ],
    },
  },
  {
    files: ['frontend/**', 'domain/**'].map((folder) => `${folder}/*.{ts,tsx}`),
    ignores: [...TESTS, '**/*.web.*'],
    rules: { 'no-restricted-properties': ['error', ...NOT_IN_HERMES] },
  },
  {
    files: ['frontend/app/**', 'frontend/components/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Use a colour token.',
        },
      ],
      'no-restricted-imports': [
        'error',
        { name: 'axios', message: 'Screens reach the server through queries/.' },
        { name: '@/services/api', message: 'Screens reach the server through queries/.' },
        { name: 'lucide-react-native', message: 'Import lucide-react-native/icons/<name>.' },
        { name: 'react-native', importNames: ['Alert'], message: 'Use confirm() or toast().' },
      ],
    },
  },
  {
    files: ['**/*.js', '**/*.mjs'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
  {
    files: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
      'import/no-restricted-paths': 'off',
      'react-hooks/rules-of-hooks': 'off',
    },
  },
]);
