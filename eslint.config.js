const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const appFiles = ['frontend/**', 'dev/frontend/**', '!**/*.config.js'];

module.exports = defineConfig([
  globalIgnores(['.output/', 'dev/.data/', '**/.expo/']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-shadow': 'error',
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
      // These rules parse every imported package; the bundler and the tests catch the same faults.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./frontend', './backend'], from: './dev' },
            { target: './frontend/services', from: ['./frontend/hooks', './frontend/components'] },
            { target: './frontend/hooks', from: './frontend/screens' },
            { target: './frontend/screens', from: ['./frontend/services', './frontend/adapters'] },
            { target: './backend/models', from: ['./backend/services', './backend/controllers'] },
            { target: './backend/services', from: ['./backend/controllers', './backend/routes'] },
          ],
        },
      ],
    },
  },
  {
    ignores: appFiles,
    languageOptions: { globals: globals.node },
    // Expo inlines environment variables into the app; Node reads them at run time.
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  {
    files: ['frontend/test/**', 'benchmarks/app/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
]);
