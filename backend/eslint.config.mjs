import js from '@eslint/js'
import { defineConfig, globalIgnores } from 'eslint/config'
import typescript from 'typescript-eslint'

const developmentImports = {
  group: ['**/dev/**', '**/test/**'],
  message: 'Production code must work without dev/ and test/.',
}
const impureImports = { regex: '^(?!@/domain/|date-fns/)', message: 'domain/ holds pure rules, without I/O.' }

export default defineConfig(
  globalIgnores(['dist/']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['src/**', 'scripts/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [developmentImports] }] },
  },
  { files: ['src/domain/**'], rules: { 'no-restricted-imports': ['error', { patterns: [impureImports] }] } },
  { files: ['test/**'], rules: { '@typescript-eslint/explicit-function-return-type': 'off' } },
)
