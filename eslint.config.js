const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const devImports = { group: ['**/dev/**'], message: 'Production code does not import dev/.' };
const deviceImports = {
  group: ['**/device/**'],
  message: 'Only entry points import src/device/. Call useServices() instead.',
};
const packageRootImports = [
  { name: '@expo/vector-icons', message: 'Import @expo/vector-icons/Ionicons to bundle one font.' },
  { name: 'date-fns', message: 'Import date-fns/<function>: Metro does not tree-shake.' },
];

module.exports = defineConfig([
  globalIgnores(['server/', 'src/api/generated/', '**/dist/', '**/.expo/', 'test-results/']),
  expoConfig,
  prettierConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-require-imports': ['error', { allow: ['/assets/'] }],
      // The compiler reports these, and the rules parse every imported package.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['app/**', 'src/**'],
    ignores: ['src/device/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: packageRootImports, patterns: [devImports, deviceImports] },
      ],
    },
  },
  {
    files: ['index.ts', 'src/device/**'],
    rules: {
      'no-restricted-imports': ['error', { paths: packageRootImports, patterns: [devImports] }],
    },
  },
]);
