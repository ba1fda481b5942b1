import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import typescript from 'typescript-eslint';

/** The directories of src/, highest layer first. A layer imports only those after it. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['sync'],
  ['redux'],
  ['api', 'domain', 'services', 'theme'],
];

const toSourcePath = directory => `./src/${directory}`;

const layerZones = LAYERS.slice(0, -1).map((directories, index) => ({
  from: directories.map(toSourcePath),
  target: LAYERS.slice(index + 1)
    .flat()
    .map(toSourcePath),
  // navigation/routes.ts has only types, which every caller of `navigate` needs.
  except: ['./routes.ts'],
  message: 'Imports point from higher layers to lower ones: see docs/architecture.md.',
}));

const toolingZone = { target: './src', from: ['./dev', './e2e', './scripts'] };

/** Libraries that reach a phone capability, which only the device adapters import. */
const CAPABILITY_LIBRARIES = [
  '@react-native-async-storage/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  'react-native-background-fetch',
  'react-native-blob-util',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-notify-kit',
  'react-native-share',
  'react-native-video',
  'react-native-vision-camera',
];

const TEST_FILES = ['src/**/*.test.{ts,tsx}', 'src/testing/**'];

export default defineConfig(
  globalIgnores(['.cache', 'android', 'ios', 'server', 'test-results', 'src/api/generated.ts']),
  js.configs.recommended,
  {
    files: ['*.config.js', '.prettierrc.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
  },
  { files: ['index.js'], extends: [typescript.configs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: ['tsconfig.json', 'tsconfig.tools.json'] } },
    rules: {
      eqeqeq: 'error',
      // Playwright reads a fixture's dependencies from its first parameter, which may be `{}`.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      // React ignores the promise that an event handler returns.
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false, properties: false } },
      ],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // An implementation of an asynchronous interface may have nothing to await.
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { 'import-x': importX },
    settings: { 'import-x/resolver-next': [createNodeResolver({ extensions: ['.ts', '.tsx'] })] },
    rules: {
      'import-x/no-default-export': 'error',
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            toolingZone,
            { target: './src', from: './src/testing' },
            {
              target: './src/components/ui',
              from: './src',
              except: ['./components/ui', './theme'],
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/services/device/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import lucide-react-native/icons/<name>: Metro bundles the whole index.',
            },
          ],
          patterns: [
            { group: CAPABILITY_LIBRARIES, message: 'Use the interface in src/services.' },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**/*.test.{ts,tsx}'],
    extends: [jest.configs['flat/recommended']],
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect*'] }],
      '@typescript-eslint/unbound-method': 'off',
      'jest/unbound-method': 'error',
    },
  },
);
