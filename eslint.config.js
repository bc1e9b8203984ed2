const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** The directories under src/ that each directory may import. */
const ALLOWED_IMPORTS = {
  content: [],
  learning: ['content'],
  road: ['content'],
  simulation: ['content', 'learning', 'road'],
  scene: ['assets', 'content', 'road', 'simulation'],
  storage: ['content', 'learning', 'road'],
  services: ['content', 'storage'],
  drive: ['assets', 'content', 'learning', 'road', 'simulation', 'scene', 'storage', 'services'],
};
const PLATFORM_FREE_DIRECTORIES = ['content', 'learning', 'road', 'simulation'];
const HERMES_MESSAGE = 'Hermes does not implement this.';

module.exports = defineConfig([
  expoConfig,
  { ignores: ['**/dist/**', '**/.expo/**', 'artifacts/**', 'dev/public/**', 'android/**', 'ios/**'] },
  {
    files: ['index.ts', 'src/**'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './src', from: ['./dev', './test', './scripts'] },
            ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
              target: `./src/${directory}`,
              from: './src',
              except: [directory, ...allowedDirectories].map((name) => `./${name}`),
            })),
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/][property.name!="next"]',
          message: 'Hermes does not implement iterator helpers.',
        },
      ],
    },
  },
  {
    files: PLATFORM_FREE_DIRECTORIES.map((directory) => `src/${directory}/**`),
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^(react|expo|@expo|@shopify|@react)' }] }],
    },
  },
]);
