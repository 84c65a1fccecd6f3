const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier');
const importSort = require('eslint-plugin-simple-import-sort');
const globals = require('globals');
const typescript = require('typescript-eslint');

const APP_LAYERS = ['domain', 'contract', 'constants', 'lib', 'hooks', 'components', 'assets'];

/** Each folder, with the other folders it may import. */
const MAY_IMPORT = {
  domain: [],
  constants: [],
  contract: ['domain'],
  lib: ['contract', 'domain', 'constants'],
  hooks: ['lib', 'contract', 'domain', 'constants'],
  components: APP_LAYERS,
  app: ['components'],
  server: ['contract', 'domain'],
  scripts: ['server', 'contract', 'domain', 'constants'],
  dev: [...APP_LAYERS, 'server'],
};
const FOLDERS = [...Object.keys(MAY_IMPORT), 'assets', 'test', 'bench'];
const TESTS = ['**/__tests__/**', 'test/**'];

const zones = Object.entries(MAY_IMPORT).map(([folder, allowed]) => ({
  target: `./${folder}`,
  from: FOLDERS.filter((other) => other !== folder && !allowed.includes(other)).map((other) => `./${other}`),
}));

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'test-results/', '**/expo-env.d.ts']),
  expo,
  prettier,
  {
    plugins: { 'simple-import-sort': importSort },
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      'simple-import-sort/imports': 'error',
      'simple-import-sort/exports': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'max-params': ['error', 4],
      'no-console': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    languageOptions: { parser: typescript.parser },
    plugins: { '@typescript-eslint': typescript.plugin },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { zones }],
    },
  },
  // Drizzle infers each column's type from its builder.
  { files: ['server/db/schema/**'], rules: { '@typescript-eslint/explicit-function-return-type': 'off' } },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: ['{bench,dev,scripts}/**', 'server/commands/**'], rules: { 'no-console': 'off' } },
]);
