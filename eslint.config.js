import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const notOnHermes = 'Hermes does not have this, and tests on Node would not show it.';
const absentGlobals = [
  'Buffer',
  'Blob',
  'crypto',
  'FinalizationRegistry',
  'Iterator',
  'Temporal',
  'WebAssembly',
];
const absentProperties = [
  { property: 'toSorted' },
  { property: 'toBase64' },
  { property: 'fromBase64' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  ...['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.cache', '**/.data', 'test-results', 'test/fixtures']),
  expo,
  {
    // The type checker does these faster, and dependency-cruiser refuses what does not resolve.
    rules: Object.fromEntries(
      [
        'default',
        'export',
        'named',
        'namespace',
        'no-named-as-default',
        'no-named-as-default-member',
        'no-unresolved',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.recommended] },
  {
    files: ['{app,bench,dev,protocol,server}/**/*.{ts,tsx}'],
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      // A port is asynchronous even where its adapter is not, and `async` turns a throw into a rejection.
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    files: ['app/index.ts', 'app/src/**', 'protocol/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...absentGlobals.map((name) => ({ name, message: notOnHermes })),
      ],
      'no-restricted-properties': [
        'error',
        ...absentProperties.map((use) => ({ ...use, message: notOnHermes })),
      ],
    },
  },
);
