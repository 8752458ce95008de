const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'apps/mobile/test/**'];

module.exports = defineConfig([
  globalIgnores([
    '**/{dist,out,.next,.expo,.output}/',
    'apps/mobile/{android,ios}/',
    '**/*.gen.ts',
    '**/*-env.d.ts',
    'server/',
    'release/',
  ]),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      ...typescript.configs.recommended.at(-1).rules,
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      // tsc checks imports; these rules would parse every dependency again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['apps/**/*.{ts,tsx}'],
    ignores: ['apps/mobile/dev/**', ...TEST_FILES],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '(^|/)(dev|test)(/|$)|^@porukam/preview',
              message: 'Production code must not import from dev/ or test/.',
            },
          ],
        },
      ],
    },
  },
]);
