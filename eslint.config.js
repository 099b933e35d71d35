import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';
import { builtinModules } from 'node:module';

/** Each folder, and the other folders that it may import. Imports run one way. */
const MAY_IMPORT = {
  utils: [],
  components: [],
  server: ['utils'],
  'src/i18n': ['utils'],
  'src/platform': ['utils'],
  'src/state': ['src/i18n', 'src/platform', 'utils'],
  'src/components': ['components', 'src/i18n', 'src/platform', 'utils'],
};
const BELOW_SCREENS = ['components', 'src/components', 'src/i18n', 'src/platform', 'src/state', 'utils'];
MAY_IMPORT.screens = BELOW_SCREENS;
MAY_IMPORT['src/screens'] = BELOW_SCREENS;
MAY_IMPORT['src/navigation'] = [...BELOW_SCREENS, 'src/screens'];

const zones = Object.entries(MAY_IMPORT).map(([folder, allowed]) => ({
  target: folder,
  from: '.',
  except: [folder, ...allowed, 'assets', 'node_modules'],
  message: `${folder}/ may import: ${allowed.join(', ') || 'no project folder'}.`,
}));

export default [
  { ignores: ['dist/', 'data/', '.expo/'] },
  ...expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
      // These guess wrong about CommonJS packages; tsc checks the same names.
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/namespace': ['error', { allowComputed: true }],
    },
  },
  {
    // The app's packages are devDependencies, so that an installed server does not carry them.
    files: ['server/**', 'utils/**'],
    rules: { 'import/no-extraneous-dependencies': ['error', { devDependencies: false }] },
  },
  {
    // By relative paths, the two folders would differ by one "../".
    files: ['App.js', 'screens/**', 'src/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^\\..*/components/', message: 'Import it from @kit/ or @shop/.' }] },
      ],
    },
  },
  {
    files: ['utils/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: builtinModules, patterns: ['node:*', 'react*', '@react*', 'expo*', '@expo*'] },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: '"Now" is an argument.' },
      ],
    },
  },
  {
    files: ['server/**', 'scripts/**', 'tests/**', '*.config.*'],
    languageOptions: { globals: globals.node },
    // Metro, which inlines variables one by one, never sees these files.
    rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' },
  },
  { files: ['tests/app/**', 'tests/support/app/**'], languageOptions: { globals: globals.jest } },
];
