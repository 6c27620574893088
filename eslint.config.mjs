import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import ts from 'typescript-eslint';

/** A layer imports only from itself and from those after it. */
const LAYERS = [
  'navigation',
  'screens',
  'features',
  'hooks',
  'ui',
  'theme',
  'store',
  'db',
  'device',
  'i18n',
  'rules',
];

const folder = (layer) => `./apps/mobile/src/${layer}`;
const above = (layer) => LAYERS.slice(0, LAYERS.indexOf(layer)).map(folder);

const zones = [
  ...LAYERS.slice(1).map((layer) => ({ target: folder(layer), from: above(layer) })),
  { target: above('store'), from: folder('db'), message: 'Reach data through the store.' },
  {
    target: ['ui', 'theme'].map(folder),
    from: folder('store'),
    message: 'The kit knows no diary.',
  },
  { target: './apps/mobile', from: './dev', message: 'Stand-ins are handed in, not imported.' },
];

const OUTSIDE_TEXT = ':matches(JSXFragment, JSXElement:not([openingElement.name.name=/Text$/]))';

const looseText = {
  selector: `${OUTSIDE_TEXT} > :matches(JSXText[value=/\\S|^ +$/], JSXExpressionContainer[expression.type=/Literal$/])`,
  message: 'A phone rejects text outside <Text>, though Jest and the built preview let it pass.',
};

const TESTS = ['**/__tests__/**', 'apps/mobile/test/**', 'e2e/**'];

export default defineConfig(
  { ignores: ['**/dist', '**/.expo', 'screenshots', 'apps/mobile/android', 'apps/mobile/ios'] },
  js.configs.recommended,
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  { files: ['**/*.{ts,tsx}'], extends: [ts.configs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [ts.configs.recommendedTypeChecked, reactHooks.configs.flat.recommended],
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones }],
    },
  },
  { files: ['apps/mobile/**/*.tsx'], rules: { 'no-restricted-syntax': ['error', looseText] } },
);
