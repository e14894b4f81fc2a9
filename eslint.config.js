const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

/** Each layer may import only the layers after it. */
const LAYERS = ['app', 'components', 'hooks', 'context', 'store', 'lib', 'domain'];
const SHARED_PATHS = ['constants', 'services', 'theme.ts'];
const SOURCE_FILES = [`{${LAYERS},constants,services}/**/*.{ts,tsx}`, 'index.tsx'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({ target: layer, from: LAYERS.slice(0, index + 1) })),
  { target: SHARED_PATHS, from: LAYERS.filter((layer) => layer !== 'domain') },
  { target: LAYERS, from: 'services/device', message: 'Only index.tsx chooses the adapters.' },
  { target: [...LAYERS, ...SHARED_PATHS, 'index.tsx'], from: ['dev', 'test', 'bench'] },
];

const hermesRestrictions = [
  { property: 'toSorted', message: 'Hermes lacks it. Sort a copy.' },
  { object: 'Object', property: 'groupBy', message: 'Hermes lacks it. Use groupBy.' },
  { object: 'Map', property: 'groupBy', message: 'Hermes lacks it. Use groupBy.' },
  { property: 'formatToParts', message: 'Hermes on iOS lacks it.' },
  ...['localeCompare', 'toLocaleString', 'toLocaleDateString', 'toLocaleTimeString'].map(
    (property) => ({ property, message: 'It builds an Intl object for each call. Reuse one.' }),
  ),
];

/** Mistakes that the preview and Jest accept and a phone does not. */
const nativeJsxRestrictions = [
  {
    selector:
      "JSXOpeningElement[name.name=/^(Switch|ActivityIndicator|Picker|Image|WebView)$/] > JSXAttribute[name.name='aria-label']",
    message: 'A phone ignores aria-label on this component. Use accessibilityLabel.',
  },
  {
    selector: "JSXOpeningElement[name.name='Text'] > JSXAttribute[name.name='aria-live']",
    message: 'A phone ignores aria-live on Text. Use accessibilityLiveRegion.',
  },
  {
    selector:
      "JSXOpeningElement:matches([name.object.name='Animated'], [name.name=/^(FlashList|RecordList|Image|Svg|BottomSheet.*|Keyboard.*View)$/]) > JSXAttribute[name.name='className']",
    message: 'NativeWind does not style this component on a phone. Use style.',
  },
  {
    selector:
      "JSXElement[openingElement.name.name!='Text'] > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.left.property.name='length'][expression.operator='&&'])",
    message: 'A phone renders a string or number only inside Text.',
  },
];

const staleFormMessage = 'It goes stale under React Compiler. Use useWatch or useFormState.';

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      // These resolve default exports of CommonJS packages wrongly; tsc checks the same.
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  {
    files: SOURCE_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'no-restricted-globals': [
        'error',
        'crypto',
        'structuredClone',
        'fetch',
        'XMLHttpRequest',
        'WebSocket',
        '__DEV__',
      ],
      'no-restricted-properties': ['error', ...hermesRestrictions],
      'no-restricted-syntax': [
        'error',
        ...nativeJsxRestrictions,
        {
          selector: 'Property[key.name=/^(notation|signDisplay)$/]',
          message: 'Hermes on iOS lacks this Intl option.',
        },
        {
          selector: 'MemberExpression[property.name=/^(watch|formState)$/]',
          message: staleFormMessage,
        },
        {
          selector: 'ObjectPattern > Property[key.name=/^(watch|formState)$/]',
          message: staleFormMessage,
        },
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'The preview passes its stand-ins as services.',
        },
      ],
    },
  },
  {
    files: ['{domain,lib,store}/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|@react-|@expo)',
              message: 'This layer is free of React and devices.',
            },
          ],
        },
      ],
    },
  },
]);
