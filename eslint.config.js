const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const PRODUCT = ['./index.ts', './app', './src', './domain', './server'];
const SHARED_UI = ['./src/components', './src/ui-kit', './src/lib', './src/styles', './src/i18n'];

// TypeScript resolves globals itself. eslint-plugin-import serialises all 1,200 of them for each import it follows.
function restrictGlobalsToJavaScript(config) {
  const { globals, ...languageOptions } = config.languageOptions ?? {};
  if (!globals) return [config];
  return [
    { ...config, languageOptions },
    { files: ['**/*.js'], languageOptions: { globals } },
  ];
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.cache', 'test-results', 'screenshots']),
  expo.flatMap(restrictGlobalsToJavaScript),
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      eqeqeq: ['error', 'smart'],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: PRODUCT, from: ['./dev', './test', './scripts'] },
            { target: './domain', from: ['./app', './src', './server'] },
            { target: './server', from: ['./app', './src'] },
            { target: ['./app', './src'], from: './server' },
            { target: './src', from: './app' },
            { target: SHARED_UI, from: './src/features' },
          ],
        },
      ],
      'no-restricted-imports': [
        'error',
        { name: '@expo/vector-icons', message: 'It bundles every icon font. Use components/Icon.' },
        {
          name: 'react-native',
          importNames: ['Alert'],
          message: 'It does nothing on the web. Use confirm().',
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "JSXElement[openingElement.name.name!='Text'] > JSXExpressionContainer > Literal[value=' ']",
          message: 'Prettier adds this space when it wraps a line. Phones reject text outside <Text>.',
        },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'form', property: 'watch', message: 'It goes stale under React Compiler. Use useWatch.' },
      ],
    },
  },
  {
    files: ['{app,src,domain,server,dev,scripts}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
    },
  },
  // A stray log line is the easiest way to leak a clinical record.
  { files: ['{app,src,domain,server}/**'], rules: { 'no-console': 'error' } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
