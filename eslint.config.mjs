import { readdirSync } from 'node:fs';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescriptConfigs } from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts', 'frontend/test/**'];

/** A layer may import only the layers after it. */
const LAYERS = [
  ['app', 'src/bootstrap'],
  ['src/features'],
  ['src/components', 'src/domain'],
  ['src/services'],
  ['src/device', 'src/theme', 'src/locales', 'src/utils'],
].map((layer) => layer.map((directory) => `frontend/${directory}`));

const IMPORT_ZONES = [
  ...LAYERS.slice(1).flatMap((target, layerIndex) =>
    LAYERS.slice(0, layerIndex + 1)
      .flat()
      .map((from) => ({
        target,
        from,
        // Selectors need the RootState type.
        except: ['./createAppStore.ts'],
        message: 'Import from a lower layer only.',
      })),
  ),
  ...readdirSync(new URL('frontend/src/features', import.meta.url)).map(
    (feature) => ({
      target: `frontend/src/features/${feature}`,
      from: 'frontend/src/features',
      except: [`./${feature}`],
      message: 'Move code that features share to domain/ or components/.',
    }),
  ),
  {
    target: LAYERS.flat().filter(
      (directory) => directory !== 'frontend/src/device',
    ),
    from: 'frontend/src/device/native',
    message: 'Only entry points import native adapters.',
  },
  {
    target: 'frontend',
    from: ['dev', 'e2e', 'backend', 'benchmarks', 'frontend/test'],
    message: 'The app ships without development code.',
  },
];

const MISSING_ON_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'StyleSheet', property: 'absoluteFillObject' },
].map((member) => ({ ...member, message: 'It is missing on the phone.' }));

export default defineConfig(
  globalIgnores([
    'backend',
    'output',
    '**/dist',
    '**/.expo',
    '**/expo-env.d.ts',
    '**/generatedApi.ts',
  ]),
  expoConfig,
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptConfigs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: {
        project: './tsconfig.json',
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false, properties: false } },
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
      // The type checker reports these.
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['frontend/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: IMPORT_ZONES },
      ],
      'no-restricted-globals': [
        'error',
        'document',
        'localStorage',
        'navigator',
        'window',
      ],
      'no-restricted-properties': ['error', ...MISSING_ON_HERMES],
    },
  },
  {
    files: ['frontend/app/**', 'frontend/src/{features,components}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        'axios',
        '@react-native-async-storage/async-storage',
      ],
    },
  },
  {
    // Fakes implement asynchronous interfaces with synchronous code.
    files: ['dev/**', ...TEST_FILES],
    rules: { '@typescript-eslint/require-await': 'off' },
  },
  {
    files: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      // Jest types its asymmetric matchers as `any`, and assertions take unbound mocks.
      '@typescript-eslint/no-unsafe-assignment': 'off',
      '@typescript-eslint/unbound-method': 'off',
    },
  },
);
