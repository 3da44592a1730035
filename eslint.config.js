import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import angular from 'angular-eslint';
import { defineConfig } from 'eslint/config';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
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
const longPath = { regex: '^\\.\\./\\.\\./', message: 'Use an alias, such as #models/.' };
const networkGlobals = ['fetch', 'indexedDB', 'localStorage', 'sessionStorage'];

const layer = (name, patterns, globals) => ({
  files: [`src/app/${name}/**/*.ts`],
  rules: {
    'no-restricted-imports': ['error', { patterns: [...patterns, longPath] }],
    'no-restricted-globals': ['error', ...globals],
  },
});

/** A topic may import only those before it, so that none imports one that imports it. */
const TOPICS = {
  models:
    `numbers text failures settings covers book achievements storage series reading loans catalog backup
    lookup authors merge discover lists scanner unlock`.split(/\s+/),
  services: `storage settings text platform unlock achievements book catalog series reading loans
    covers backup safety-copy lookup authors merge deleted discover scanner lists startup`.split(
    /\s+/,
  ),
};

const topicsOf = (name, patterns, globals) =>
  readdirSync(`src/app/${name}`).map((topic) => {
    if (!TOPICS[name].includes(topic))
      throw new Error(`Give ${name}/${topic} its place in TOPICS.`);
    const later = TOPICS[name].slice(TOPICS[name].indexOf(topic) + 1);
    const laterTopic = {
      regex: `^(#${name}/|(\\.\\./)+)(${later.join('|')})/`,
      message: 'This topic comes later in TOPICS of eslint.config.js.',
    };
    return {
      ...layer(`${name}/${topic}`, [...patterns, laterTopic], globals),
      ignores: ['**/*.spec.ts'],
    };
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
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts'],
      'import-x/resolver-next': [createNodeResolver({ extensions: ['.ts'] })],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/only-throw-error': ['error', { allow: ['HttpErrorResponse'] }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['src/app/**/*.html'],
    extends: [angular.configs.templateRecommended, angular.configs.templateAccessibility],
    rules: {
      '@angular-eslint/template/elements-content': [
        'error',
        { allowList: ['appIcon', 'appEntryName'] },
      ],
    },
  },
  topicsOf(
    'models',
    [folders('services', 'guards', 'shared', 'pages'), outsideWorld, framework],
    [...networkGlobals, 'window', 'document', 'navigator', 'DOMParser'],
  ),
  topicsOf('services', [folders('guards', 'shared', 'pages')], []),
  layer('guards', [folders('pages'), outsideWorld], networkGlobals),
  layer('shared', [folders('guards', 'pages'), outsideWorld], networkGlobals),
  layer('pages', [folders('pages'), otherPage, outsideWorld], networkGlobals),
);
