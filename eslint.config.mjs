import eslint from '@eslint/js';
import { defineConfig } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import tseslint from 'typescript-eslint';

// A layer imports only from the layers after it. Types may be imported from any layer.
const LAYERS = ['navigation', 'screens', 'components', 'hooks', 'contexts', 'stores', 'services'];
const BASE_LAYER = '{models,constants,i18n,utils}';

function restrictImports(files, directories) {
  const toPattern = (names) => `^(\\./|(\\.\\./)+)(${names.join('|')})/`;
  const patterns = [
    { regex: toPattern(['dev', 'server', '__tests__']), message: 'The app ships without these.' },
    { regex: '^date-fns(/locale)?$', message: 'Import by path: Metro bundles a whole index.' },
    directories.length > 0 && {
      regex: toPattern(directories),
      allowTypeImports: true,
      message: 'This import goes against the order of the layers.',
    },
  ].filter(Boolean);
  return { files, rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] } };
}

export default defineConfig(
  { ignores: ['server', 'artifacts', '**/dist', '**/.expo', 'src/services/api/generated'] },
  eslint.configs.recommended,
  tseslint.configs.strict,
  {
    plugins: { 'import-x': importX, 'react-hooks': reactHooks },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: 'error',
      // React Navigation takes its route types through an empty interface in a global namespace.
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
    },
  },
  {
    files: ['{src,dev,scripts}/**/*.{ts,tsx,mts}', '*.ts'],
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  restrictImports(['src/*.tsx'], ['native']),
  restrictImports(['src/native/**'], LAYERS.slice(0, -1)),
  ...LAYERS.map((layer, index) =>
    restrictImports([`src/${layer}/**`], ['native', ...LAYERS.slice(0, index)]),
  ),
  restrictImports([`src/${BASE_LAYER}/**`], ['native', ...LAYERS]),
);
