import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import angular from 'angular-eslint';
import { defineConfig } from 'eslint/config';
import ts from 'typescript-eslint';

const folders = (...names) => ({
  regex: `[#/](${names.join('|')})/`,
  message: 'This goes against the import directions in docs/architecture.md.',
});
const outsideWorld = {
  regex: '^(dexie|@capacitor/|capacitor-|@angular/common/http)',
  message: 'Storage, HTTP and plugins belong in services/.',
};
const framework = {
  regex: '^(@angular/|@ionic/|@ngx-translate/|rxjs)',
  message: 'Models are plain TypeScript.',
};
const otherPage = {
  regex: `^(\\.\\./)+(${readdirSync('src/app/pages').join('|')})/`,
  message: 'A page never imports another page.',
};
const networkGlobals = ['fetch', 'indexedDB', 'localStorage', 'sessionStorage'];

const layer = (name, patterns, globals) => ({
  files: [`src/app/${name}/**/*.ts`],
  rules: {
    'no-restricted-imports': ['error', { patterns }],
    'no-restricted-globals': ['error', ...globals],
  },
});

export default defineConfig(
  { ignores: ['www*', 'android', 'ios', '.angular', 'test-results', 'playwright-report'] },
  js.configs.recommended,
  { files: ['public/*.js'], languageOptions: { globals: { self: 'readonly' } } },
  {
    files: ['**/*.ts'],
    extends: [ts.configs.strict],
    rules: { '@typescript-eslint/no-extraneous-class': ['error', { allowWithDecorator: true }] },
  },
  {
    files: ['src/**/*.ts'],
    ignores: ['**/*.spec.ts'],
    extends: [ts.configs.recommendedTypeChecked, angular.configs.tsRecommended],
    languageOptions: { parserOptions: { project: 'tsconfig.app.json' } },
    processor: angular.processInlineTemplates,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['src/app/**/*.html'],
    extends: [angular.configs.templateRecommended, angular.configs.templateAccessibility],
    rules: {
      '@angular-eslint/template/elements-content': [
        'error',
        { allowList: ['appIcon', 'appFinalX'] },
      ],
    },
  },
  layer(
    'models',
    [folders('services', 'guards', 'shared', 'pages'), outsideWorld, framework],
    [...networkGlobals, 'window', 'document', 'navigator', 'DOMParser'],
  ),
  layer('services', [folders('guards', 'shared', 'pages')], []),
  layer('guards', [folders('pages'), outsideWorld], networkGlobals),
  layer('shared', [folders('guards', 'pages'), outsideWorld], networkGlobals),
  layer('pages', [folders('pages'), otherPage, outsideWorld], networkGlobals),
);
