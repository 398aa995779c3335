const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

// Each layer may import only those after it.
const LAYERS = ['app', 'src/components', 'src/hooks', 'src/store', 'src/services', 'src/utils'];

const zones = [
  ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1) })),
  { target: ['src/device', 'src/i18n'], from: LAYERS.slice(0, 4) },
  {
    target: [...LAYERS, 'src/i18n', 'src/App.js', 'src/routes.js'],
    from: 'src/device',
    message: 'An entry point hands the device in.',
  },
  {
    target: ['app', 'src', 'index.js'],
    from: ['dev', 'test'],
    message: 'The app ships without these folders.',
  },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'test-results']),
  expo,
  {
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      'no-empty': 'error',
      'prefer-const': 'error',
    },
  },
  { files: ['**/*.config.js', 'plugins/**', 'test/**'], languageOptions: { globals: globals.node } },
  { files: ['test/**/*.test.js', 'test/support/**'], languageOptions: { globals: globals.jest } },
]);
