const TEST_FILES = ['**/*.test.js', 'src/testing/**', 'functions/testing/**', 'rules/**'];
const NODE_FILES = ['functions/**', 'scripts/**', 'bench/**', 'e2e/**', 'rules/**', '**/*.mjs'];
const COLOR_LITERAL = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\()/i]',
  message: 'Define colors in src/theme.',
};
const BROWSER_SWITCH = {
  selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
  message: 'Browser workarounds belong in dev/.',
};

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import', 'i18next'],
  env: { es2022: true },
  ignorePatterns: ['android/', 'ios/', 'build/', 'node_modules/'],
  rules: {
    'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    'no-bitwise': 'off',
    quotes: 'off',
    'react/react-in-jsx-scope': 'off',
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
    'import/first': 'error',
    'import/no-duplicates': 'error',
    'max-lines': ['error', { max: 300 }],
  },
  overrides: [
    {
      files: ['**/*.js', '**/*.mjs', '**/*.cjs'],
      parser: 'espree',
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module', ecmaFeatures: { jsx: true } },
    },
    { files: NODE_FILES, env: { node: true }, rules: { 'react-hooks/rules-of-hooks': 'off' } },
    { files: ['dev/browser/**', 'e2e/**', 'bench/**'], env: { browser: true } },
    { files: TEST_FILES, env: { jest: true, node: true } },
    {
      files: ['index.js', 'src/**/*.js', 'functions/**/*.js', 'scripts/**/*.mjs'],
      excludedFiles: TEST_FILES,
      rules: {
        'import/no-restricted-paths': [
          'error',
          {
            basePath: __dirname,
            zones: [
              { target: ['index.js', 'src', 'functions', 'scripts'], from: ['dev', 'e2e'] },
              { target: 'functions', from: 'src' },
              { target: 'functions/domain', from: 'functions/src' },
              { target: 'src', from: 'functions/src' },
              { target: ['src/components', 'src/api', 'src/services'], from: 'src/features' },
              {
                target: 'src/features/*/{screens,components}/**',
                from: 'src/features/*/api/**',
                message: 'Screens and components read data through hooks.',
              },
              { target: 'src/features/*/hooks/**', from: 'src/features/*/screens/**' },
              {
                target: 'src/features/*/api/**',
                from: 'src/features/*/{screens,components,hooks}/**',
              },
            ],
          },
        ],
      },
    },
    {
      files: ['src/**/*.js'],
      excludedFiles: [...TEST_FILES, 'src/theme/**'],
      rules: {
        'no-restricted-globals': ['error', 'window', 'document', 'localStorage', '__DEV__'],
        'no-restricted-syntax': ['error', COLOR_LITERAL, BROWSER_SWITCH],
        'i18next/no-literal-string': [
          'error',
          {
            mode: 'jsx-only',
            'jsx-attributes': {
              include: ['label', 'title', 'subtitle', 'message', 'placeholder', 'aria-label'],
            },
            callees: { include: ['^$'] },
            'object-properties': { include: ['label', 'title', 'message'] },
            words: { exclude: ['^[^A-Za-zÀ-ÿ]*$'] },
          },
        ],
      },
    },
    {
      files: ['src/features/*/{screens,components}/**', 'src/components/**'],
      excludedFiles: TEST_FILES,
      rules: { 'no-restricted-imports': ['error', { patterns: ['firebase/*'] }] },
    },
    {
      files: ['functions/domain/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-restricted-imports': ['error', { patterns: ['firebase*', 'node:*'] }],
        'no-restricted-syntax': [
          'error',
          {
            selector:
              "NewExpression[callee.name='Date'][arguments.length=0], CallExpression[callee.object.name='Date'][callee.property.name='now']",
            message: 'Domain code takes currentTime as a parameter.',
          },
        ],
      },
    },
  ],
};
