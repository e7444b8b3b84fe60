import eslint from '@eslint/js';
import { defineConfig } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import tseslint from 'typescript-eslint';

const OUTSIDE_SOURCE = ['**/dev/**', '**/test/**', '**/bench/**'];
const ENTRY_LAYER = ['**/*.routes.js', '**/*.jobs.js'];

function restrictImports(files, group) {
  const patterns = [{ group: [...OUTSIDE_SOURCE, ...group] }];
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

export default defineConfig(
  { ignores: ['dist', '.data'] },
  eslint.configs.recommended,
  tseslint.configs.strict,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-relative-packages': 'error',
      'import-x/order': ['error', { alphabetize: { order: 'asc' } }],
    },
  },
  {
    files: ['{src,dev,scripts,bench}/**/*.{ts,tsx}'],
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  // Layers: routes and jobs, then services, then repositories. Rules are pure.
  restrictImports(['src/**'], []),
  restrictImports(['src/**/*.{routes,jobs}.{ts,tsx}'], ['**/*.repository.js', 'drizzle-orm']),
  restrictImports(['src/**/*.service.ts'], [...ENTRY_LAYER, 'drizzle-orm', 'express']),
  restrictImports(['src/**/*.repository.ts'], [...ENTRY_LAYER, '**/*.service.js', 'express']),
  restrictImports(
    ['src/**/*.rules.ts'],
    [...ENTRY_LAYER, '**/*.service.js', '**/*.repository.js', '**/db/**', 'drizzle-orm'],
  ),
);
