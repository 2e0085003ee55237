const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const globals = require('globals');

const DEVELOPMENT_IMPORTS = {
  regex: '^(\\.{1,2}/)+(dev|test|benchmarks|scripts)(/|$)',
  message: 'Shipped code must not import from dev/, test/, benchmarks/ or scripts/.',
};
const SERVER_IMPORTS = {
  regex: '^(\\.{1,2}/)+server(/|$)',
  message: 'The app must not import from server/.',
};

function restrictImports(files, patterns) {
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_IMPORTS, ...patterns] }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/expo-env.d.ts', 'test-results/']),
  expoConfig,
  prettierConfig,
  {
    rules: {
      eqeqeq: 'error',
      'import/order': [
        'error',
        {
          pathGroups: [{ pattern: '@/**', group: 'parent', position: 'before' }],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // TypeScript checks these, and the rules parse every imported package to do so again.
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['*.ts', '{app,src,server,dev,benchmarks,scripts}/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      'max-lines': ['error', { max: 250 }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['**/*.js', 'test/**'], languageOptions: { globals: globals.node } },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
  restrictImports(['index.ts', 'app/**', 'src/**'], [SERVER_IMPORTS]),
  restrictImports(
    ['src/domain/**'],
    [
      {
        regex: '^(?!\\./|zod$|uuid$|date-fns/|.*\\.json$)',
        message: 'src/domain is pure: it imports only itself, JSON data, zod, uuid and date-fns.',
      },
    ],
  ),
  restrictImports(
    ['src/lib/{db,sync,account}/**'],
    [
      SERVER_IMPORTS,
      {
        regex: '^(react|expo|@/(components|store|theme|lib/hooks))',
        message: 'Storage, sync and account logic run without React or a device.',
      },
    ],
  ),
  restrictImports(
    ['src/store/**'],
    [SERVER_IMPORTS, { regex: '^@/lib/db', message: 'Stores hold UI state, never records.' }],
  ),
  restrictImports(
    ['server/**'],
    [
      {
        regex: '^(@/|(\\.\\./)+src/)(?!domain/)',
        message: 'server/ may import only src/domain from the app.',
      },
    ],
  ),
]);
