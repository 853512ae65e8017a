const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const SHARED = ['rules', 'models', 'styles', 'utils'];
const LAYERS = ['app', 'components', 'hooks', 'context', 'services', 'store', 'device'];

/** For each source directory, the other directories that it may import. */
const ALLOWED_IMPORTS = {
  ...Object.fromEntries(
    LAYERS.map((layer, index) => [layer, [...LAYERS.slice(index + 1), ...SHARED]]),
  ),
  storefront: ['services', ...SHARED],
  server: ['rules', 'models'],
  styles: [],
  utils: ['rules', 'models'],
  rules: ['models'],
  models: [],
};
const DIRECTORIES = [...Object.keys(ALLOWED_IMPORTS), 'dev', 'test'];

const zones = Object.entries(ALLOWED_IMPORTS).map(([directory, allowed]) => ({
  target: `./${directory}`,
  from: DIRECTORIES.filter((other) => other !== directory && !allowed.includes(other)).map(
    (other) => `./${other}`,
  ),
}));

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'test-results/', '.data/'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...zones, { target: './index.tsx', from: ['./dev', './test'] }] },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'formatToParts', message: 'Hermes lacks formatToParts on iOS.' },
        { object: 'Alert', property: 'alert', message: 'Use useDialog(): Alert is native-only.' },
        { property: 'getIpAddressAsync', message: 'It calls an external service in browsers.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "CallExpression[callee.property.name='format'] > :matches(CallExpression[callee.name='BigInt'], Literal[bigint])",
          message: 'Hermes throws when Intl formats a BigInt.',
        },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
]);
