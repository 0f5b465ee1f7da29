import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

/** The directories of src/, top layer first. A directory imports its own layer and lower ones. */
const layers = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks'],
  ['stores'],
  ['services'],
  ['domain', 'utils', 'config', 'theme', 'i18n'],
];

const nativeLibraries = [
  '@bam.tech/react-native-image-resizer',
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-community/geolocation',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  'react-native-background-fetch',
  'react-native-blob-util',
  'react-native-bootsplash',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-linear-gradient',
  'react-native-localize',
  'react-native-maps',
  'react-native-permissions',
  'react-native-share',
  'react-native-video',
  'react-native-webview',
];

const toolingImports = {
  regex: '^(\\.\\./)+(dev|test|e2e|scripts)/',
  message: 'src/ must not import development or test code.',
};

const nativeImports = {
  group: [...nativeLibraries, '**/platform/native', '**/platform/native/**'],
  message: 'Native libraries are used through PlatformAdapters.',
};

const colorLiterals = {
  selector: 'Literal[value=/^(#([0-9a-f]{3}|[0-9a-f]{6}|[0-9a-f]{8})$|rgba?\\(|hsla?\\()/i]',
  message: 'Colors are defined in src/theme.',
};

const webPlatformChecks = {
  selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
  message: 'Browser behavior belongs in dev/adapters.',
};

const testFiles = ['**/*.test.{ts,tsx}'];

function restrictImports(files, patterns) {
  return {
    files,
    ignores: testFiles,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

function restrictLayerImports(directories, layerIndex) {
  const higherDirectories = ['App', 'container', ...layers.slice(0, layerIndex).flat()];
  const upwardImports = {
    // Every layer may use the generated API types and schemas.
    regex: `^(\\.\\./)+(?!services/api/generated)(${higherDirectories.join('|')})(/|$)`,
    allowTypeImports: true,
    message: `Imports run one way: ${layers.map(layer => layer.join(', ')).join(' → ')}.`,
  };
  return restrictImports(
    directories.map(directory => `src/${directory}/**/*.{ts,tsx}`),
    [toolingImports, nativeImports, upwardImports],
  );
}

export default defineConfig(
  globalIgnores([
    '{.local,android,coverage,dist,ios,playwright-report,server,test-results}',
    'src/services/api/generated',
  ]),
  js.configs.recommended,
  {
    files: ['*.js'],
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: {
        __DEV__: 'readonly',
        __dirname: 'readonly',
        process: 'readonly',
        module: 'readonly',
        require: 'readonly',
      },
    },
  },
  {
    files: ['jest.setup.js'],
    languageOptions: { globals: { jest: 'readonly' } },
  },
  {
    files: ['*.{ts,mts}'],
    extends: [tseslint.configs.recommended],
  },
  {
    files: ['{src,dev,test,e2e,scripts}/**/*.{ts,tsx}'],
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{src,dev,test}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    // Jest's asymmetric matchers are typed as any, and its assertions take unbound mock methods.
    files: [...testFiles, 'test/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-unsafe-assignment': 'off',
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...testFiles, 'src/theme/**'],
    rules: { 'no-restricted-syntax': ['error', colorLiterals, webPlatformChecks] },
  },
  restrictImports(['src/**/*.{ts,tsx}'], [toolingImports, nativeImports]),
  restrictImports(['src/platform/native/**/*.{ts,tsx}'], [toolingImports]),
  layers.map(restrictLayerImports),
);
