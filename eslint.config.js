import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import i18next from 'eslint-plugin-i18next';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.ts', 'test/**'];
const UI_FILES = ['apps/mobile/src/**/*.{ts,tsx}', 'packages/design/src/**/*.{ts,tsx}'];
const HERMES_FILES = [...UI_FILES, 'packages/{contracts,core}/src/**/*.ts'];

// A directory may import the layers after its own, and no sibling in its layer.
const PACKAGE_LAYERS = [['assistant', 'design', 'extraction', 'ocr'], ['core'], ['contracts']];
const MOBILE_LAYERS = [
  ['navigation'],
  ['screens'],
  ['home', 'onboarding'],
  ['settings'],
  ['chat'],
  ['scan', 'voice'],
  ['actions'],
  ['reminders'],
  ['billing', 'calendar', 'diagnostics', 'finance', 'hydration', 'lock', 'relationship'],
  ['sync'],
  ['media'],
  ['profile'],
  ['auth'],
  ['forms'],
  ['components'],
  ['i18n'],
  ['routes', 'state'],
  ['api', 'database'],
  ['native'],
];

const DEVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@op-engineering/op-sqlite',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  '@react-native-voice/*',
  'react-native-biometrics',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-notify-kit',
  'react-native-permissions',
  'react-native-share',
];

const DEVICE_MODULES = ['AppState', 'Linking', 'NativeModules', 'PermissionsAndroid', 'Share'];

const COLOR_LITERAL_SELECTORS = [
  'Literal[value=/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\()/i]',
  ':matches(Property[key.name=/color$/i], JSXAttribute[name.name=/color$|^fill$|^stroke$/i]) > Literal[value=/^(?!none$|transparent$)[a-z]+$/]',
];

function createLayerZones(root, layers) {
  return layers.flatMap((layer, layerIndex) =>
    layer.flatMap(target =>
      layers
        .slice(0, layerIndex + 1)
        .flat()
        .filter(source => source !== target)
        .map(source => ({ target: `${root}/${target}`, from: `${root}/${source}` }))
    )
  );
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/generated/', '.data/', 'playwright-report/', 'test-results/']),
  js.configs.recommended,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.strictTypeChecked, tseslint.configs.stylisticTypeChecked],
    languageOptions: {
      parserOptions: {
        project: ['apps/mobile/tsconfig.json', 'tsconfig.json', 'dev/tsconfig.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      // It rejects `return z.NEVER`, which is how a Zod transform fails.
      '@typescript-eslint/no-unsafe-never': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': ['error', { 'prefer-inline': true }],
      'import-x/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', ['external', 'internal'], ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['{apps,packages}/*/src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            { target: ['apps', 'packages'], from: ['dev', 'evals', 'test'] },
            { target: 'packages', from: 'apps' },
            {
              target: 'apps/mobile',
              from: ['apps/server', 'packages/assistant', 'packages/extraction', 'packages/ocr'],
            },
            ...createLayerZones('packages', PACKAGE_LAYERS),
            ...createLayerZones('apps/mobile/src', MOBILE_LAYERS),
          ],
        },
      ],
    },
  },
  {
    // Chromium has these built-ins, and Hermes or React Native lacks them.
    files: HERMES_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', '__DEV__', 'crypto', 'structuredClone', 'TextDecoder'],
      'no-restricted-properties': [
        'error',
        ...['formatToParts', 'formatRange', 'toReversed', 'toSorted', 'toSpliced'].map(
          property => ({ property })
        ),
        ...['DisplayNames', 'ListFormat', 'Locale', 'RelativeTimeFormat', 'Segmenter'].map(
          property => ({ object: 'Intl', property })
        ),
        { object: 'AbortSignal', property: 'any' },
        { object: 'AbortSignal', property: 'timeout' },
        { object: 'Object', property: 'groupBy' },
      ],
    },
  },
  {
    files: [...UI_FILES, 'dev/**/*.tsx'],
    ignores: TEST_FILES,
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: UI_FILES,
    ignores: [...TEST_FILES, 'packages/design/src/tokens.ts'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: ['.*[lL]abel', 'description', 'hint', 'message', 'placeholder', '.*[tT]itle'],
          },
        },
      ],
      'no-restricted-syntax': [
        'error',
        ...COLOR_LITERAL_SELECTORS.map(selector => ({
          selector,
          message: 'Use a colour token from @homnay/design.',
        })),
      ],
    },
  },
  {
    files: UI_FILES,
    ignores: ['apps/mobile/src/native/adapters/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: DEVICE_LIBRARIES,
          paths: [{ name: 'react-native', importNames: DEVICE_MODULES }],
        },
      ],
    },
  },
  {
    files: TEST_FILES.map(pattern => [pattern, '**/*.{ts,tsx}']),
    extends: [tseslint.configs.disableTypeChecked],
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-empty-function': 'off',
    },
  }
);
