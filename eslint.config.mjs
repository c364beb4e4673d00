import reactNativeConfig from '@react-native/eslint-config/flat';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import i18next from 'eslint-plugin-i18next';
import { importX } from 'eslint-plugin-import-x';
import typescriptEslint from 'typescript-eslint';

/** Each layer of src/ may import only from the layers after it. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['store'],
  ['services'],
  ['device', 'config', 'utils', 'theme', 'locales'],
];
const SCREEN_AREAS = [
  'auth',
  'auctions',
  'bids',
  'wallet',
  'profile',
  'operator',
];
const COLOR_PATTERN = String.raw`/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\()/i`;

const layerZones = LAYERS.slice(1).flatMap((layer, index) =>
  LAYERS.slice(0, index + 1)
    .flat()
    .map(higherLayer => ({
      target: layer.map(directory => `src/${directory}`),
      from: `src/${higherLayer}`,
      except: higherLayer === 'navigation' ? ['./types.ts'] : [],
      message: `A lower layer must not import src/${higherLayer}.`,
    })),
);

const importZones = [
  ...layerZones,
  ...SCREEN_AREAS.map(area => ({
    target: `src/screens/${area}`,
    from: 'src/screens',
    except: [`./${area}`],
    message: 'A screen area must not import another screen area.',
  })),
  {
    target: 'src/components/ui',
    from: 'src',
    except: ['./components/ui', './theme', './utils'],
    message: 'components/ui may import only theme and utils.',
  },
  {
    target: ['src', 'index.js'],
    from: ['dev', 'e2e', '__tests__'],
    message: 'Product code must not import development code or tests.',
  },
  {
    target: ['src/*', 'src/!(device)/**', 'src/device/*', 'dev/**'],
    from: 'src/device/native',
    message: 'Only index.js may import the native adapters.',
  },
];

export default defineConfig(
  globalIgnores([
    'android',
    'build',
    'ios',
    'server',
    'vendor',
    'src/services/generatedApi.ts',
  ]),
  reactNativeConfig,
  {
    plugins: { 'import-x': importX },
    settings: { 'import-x/resolver-next': [createTypeScriptImportResolver()] },
    rules: {
      'no-console': 'error',
      'no-void': ['error', { allowAsStatement: true }],
      'react-native/no-inline-styles': 'error',
      'import-x/no-duplicates': 'error',
      'import-x/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: importZones },
      ],
      'import-x/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { fixStyle: 'inline-type-imports' },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/theme/tokens.ts', 'src/theme/tokens/**'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              '(.*L|l)abel',
              '(accessibilityH|h)int',
              '(.*T|t)itle',
              '(.*M|m)essage',
              'description',
              'placeholder',
            ],
          },
          callees: { exclude: ['.*'] },
          words: { exclude: [/^\P{L}+$/u] },
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: `Literal[value=${COLOR_PATTERN}], TemplateElement[value.raw=${COLOR_PATTERN}]`,
          message: 'Color literals belong in src/theme/tokens.',
        },
      ],
    },
  },
  // tsc does not check the tests, so ESLint has to report their undefined names.
  {
    files: ['__tests__/**'],
    languageOptions: {
      globals: {
        Response: 'readonly',
        WebSocketCloseEvent: 'readonly',
        WebSocketMessageEvent: 'readonly',
      },
    },
    rules: { 'no-undef': 'error' },
  },
  {
    files: ['jest.setup.js'],
    languageOptions: { globals: { jest: 'readonly' } },
  },
  { files: ['jest.setup.js', 'scripts/**'], rules: { 'no-console': 'off' } },
);
