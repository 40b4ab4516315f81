const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const UI_DIRECTORIES = ['screens', 'components', 'hooks', 'navigation'];

function forbidImports(targetDirectory, sourceDirectories) {
  return {
    target: `./src/${targetDirectory}`,
    from: sourceDirectories.map((directory) => `./src/${directory}`),
  };
}

const WHOLE_PACKAGE_IMPORTS = ['lodash', 'date-fns', '@expo/vector-icons'].map((name) => ({
  name,
  message: 'Import by path: Metro bundles the whole package otherwise.',
}));

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/'] },
  expoConfig,
  { rules: { eqeqeq: 'error', 'no-nested-ternary': 'error' } },
  { files: ['**/*.js', '**/*.mjs'], languageOptions: { globals: globals.node } },
  { files: ['test/**/*.js'], languageOptions: { globals: globals.jest } },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-console': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-restricted-imports': ['error', { paths: WHOLE_PACKAGE_IMPORTS }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './src', from: ['./dev', './test', './e2e'] },
            ...UI_DIRECTORIES.map((directory) => forbidImports(directory, ['database'])),
            forbidImports('components', ['screens']),
            forbidImports('hooks', ['screens']),
            forbidImports('stores', UI_DIRECTORIES),
            ...['backup', 'database', 'content', 'services'].map((directory) =>
              forbidImports(directory, [...UI_DIRECTORIES, 'stores']),
            ),
            forbidImports('domain', [
              ...UI_DIRECTORIES,
              'stores',
              'backup',
              'database',
              'content',
              'services',
            ]),
          ],
        },
      ],
    },
  },
  {
    files: ['src/domain/**/*.ts'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: WHOLE_PACKAGE_IMPORTS,
          patterns: ['react', 'react-*', 'expo', 'expo-*', '@expo/*'],
        },
      ],
    },
  },
]);
