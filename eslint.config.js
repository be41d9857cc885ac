const { readdirSync } = require('node:fs');
const path = require('node:path');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** A layer may import only from the layers after it. */
const LAYERS = [
  'bootstrap',
  'app',
  'features',
  'components',
  'store',
  'services',
  'market-data',
  'theme',
  'lib',
  'domain',
];
const FEATURES = readdirSync(path.join(__dirname, 'src/features'));

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(0, index + 1).map((higherLayer) => `./src/${higherLayer}`),
    message: `src/${layer} must not import a higher layer.`,
  })),
  ...FEATURES.map((feature) => ({
    target: `./src/features/${feature}`,
    from: './src/features',
    except: [`./${feature}`],
    message: 'A feature must not import another one. Move shared code to src/components.',
  })),
  { target: ['./src', './index.ts'], from: ['./dev', './test', './e2e', './bench'] },
];

const hermesRestrictions = [
  {
    selector:
      'MemberExpression[object.name="Intl"][property.name=/^(RelativeTimeFormat|PluralRules|ListFormat|DisplayNames|Segmenter|Locale)$/]',
    message: 'Hermes lacks this Intl API.',
  },
  {
    selector:
      'MemberExpression[property.name=/^(formatToParts|toSorted|toReversed|toSpliced|groupBy)$/]',
    message: 'Hermes lacks this method on at least one platform.',
  },
  {
    selector: 'Property[key.name=/^(signDisplay|notation|compactDisplay)$/]',
    message: 'Hermes on iOS lacks this Intl.NumberFormat option.',
  },
];

const storeRestriction = {
  selector: 'MemberExpression[property.name="setState"]',
  message: 'Change a store through one of its named actions.',
};
const sourceRestrictions = [...hermesRestrictions, storeRestriction];

const TEXT_PROPS =
  '/^(label|spokenLabel|title|message|detail|placeholder|confirmLabel|closeLabel|aria-label|accessibilityLabel|accessibilityHint)$/';
const screenRestrictions = [
  {
    selector:
      'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\(|(white|black|red|green|blue|gr[ae]y)$)/i]',
    message: 'Use a colour token from src/theme/colors.ts.',
  },
  ...[
    'JSXText[value=/[A-Za-z]/]',
    'JSXElement > JSXExpressionContainer > Literal[raw=/^.[A-Za-z].*.$/][value=type(string)]',
    `JSXAttribute[name.name=${TEXT_PROPS}] > Literal`,
  ].map((selector) => ({ selector, message: 'Translate this text with t().' })),
];

const clockRestrictions = [
  'NewExpression[callee.name="Date"][arguments.length=0]',
  'MemberExpression[object.name="Date"][property.name="now"]',
].map((selector) => ({
  selector,
  message: 'src/domain has no clock: pass the date as a parameter.',
}));

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/expo-env.d.ts', 'android/', 'ios/', 'test-results/']),
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'import/order': [
        'error',
        {
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
        },
      ],
    },
    settings: {
      'import/resolver': { typescript: { project: path.join(__dirname, 'tsconfig.json') } },
    },
  },
  { files: ['**/*.js', '**/*.mjs'], languageOptions: { globals: globals.node } },
  {
    files: ['index.ts', '{src,dev}/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      'no-console': 'error',
      'no-restricted-syntax': ['error', ...sourceRestrictions],
    },
  },
  {
    files: ['src/{app,bootstrap,components,features}/**/*.{ts,tsx}'],
    rules: { 'no-restricted-syntax': ['error', ...sourceRestrictions, ...screenRestrictions] },
  },
  {
    files: ['src/domain/**/*.ts'],
    rules: { 'no-restricted-syntax': ['error', ...sourceRestrictions, ...clockRestrictions] },
  },
  {
    files: ['src/{domain,market-data}/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-*', 'expo', 'expo-*', '@expo*', '@react-*', 'zustand'] },
      ],
    },
  },
]);
