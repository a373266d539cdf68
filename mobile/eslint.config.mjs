import reactHooks from 'eslint-plugin-react-hooks'
import { defineConfig, globalIgnores } from 'eslint/config'
import baseConfig from '../eslint.config.mjs'

const USER_INTERFACE = ['screens', 'components', 'navigation', 'context', 'hooks', 'carScreen']

const STAND_INS = { regex: '(^|/)(dev|test)/', message: 'Production code must not import dev/ or test/.' }

const DATE_FNS_INDEX = {
  regex: '^date-fns$',
  message: "Import from 'date-fns/<function>': Metro bundles the whole index.",
}

/** Hermes lacks these, and the `lib` of tsconfig.json or a library's types may still declare them. */
const MISSING_GLOBALS = ['Atomics', 'FinalizationRegistry', 'SharedArrayBuffer', 'WebAssembly', 'Buffer']
const MISSING_INTL_CLASSES = ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter']
const MISSING_METHODS = ['formatRange', 'formatToParts', 'toSorted']
const HERMES_MESSAGE = 'Hermes does not provide it on both platforms.'

const forbidLayers = (layers) => ({
  regex: `^(@/|(\\.\\./)+)(${layers.join('|')})(/|$)`,
  message: 'Imports run one way: screens, stores, then services, database and adapters, then domain.',
  allowTypeImports: true,
})

const restrictImports = (files, ...patterns) => ({
  files,
  ignores: ['dev/**', 'test/**'],
  rules: { 'no-restricted-imports': ['error', { patterns: [STAND_INS, DATE_FNS_INDEX, ...patterns] }] },
})

export default defineConfig(
  globalIgnores(['android/', 'ios/', 'dev/public/']),
  baseConfig,
  {
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      // Metro resolves assets through require(), and evaluates a required table on first use.
      '@typescript-eslint/no-require-imports': ['error', { allow: ['/assets/'] }],
    },
    ignores: ['**/*.js', 'test/**'],
  },
  { files: ['dev/index.ts'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      'no-restricted-globals': ['error', ...MISSING_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE }))],
      'no-restricted-properties': [
        'error',
        ...MISSING_INTL_CLASSES.map((property) => ({ object: 'Intl', property, message: HERMES_MESSAGE })),
        ...MISSING_METHODS.map((property) => ({ property, message: HERMES_MESSAGE })),
      ],
    },
  },
  restrictImports(['**/*.{ts,tsx}']),
  restrictImports(['{screens,components,hooks,widgets,carScreen}/**'], forbidLayers(['services', 'database'])),
  restrictImports(['stores/**'], forbidLayers(USER_INTERFACE)),
  restrictImports(['{services,database}/**'], forbidLayers([...USER_INTERFACE, 'stores'])),
  restrictImports(['adapters/**'], forbidLayers(['screens', 'navigation', 'context', 'stores'])),
  restrictImports(['domain/**'], {
    regex: '^(@/|node:|react|expo|@expo|@react|axios|zustand)',
    message: 'domain/ is pure TypeScript with relative imports: no React, Expo or I/O.',
  }),
)
