const path = require('node:path');
const swcJest = require('@swc/jest');
const babelJest = require('babel-jest');
const mapValues = require('lodash/mapValues');

/** Source that needs Expo's Babel preset, which compiles worklets and inlines `process.env.EXPO_OS`. */
const BABEL_SOURCE_PATTERN = /from 'react-native-reanimated'|EXPO_OS/;
const PARSERS_BY_EXTENSION = {
  '.js': { syntax: 'flow', jsx: true, enums: true, components: true },
  '.ts': { syntax: 'typescript' },
  '.tsx': { syntax: 'typescript', tsx: true },
};

const swcTransformersByExtension = mapValues(PARSERS_BY_EXTENSION, (parser) =>
  swcJest.createTransformer({
    jsc: { parser, transform: { react: { runtime: 'automatic' }, useDefineForClassFields: false } },
    sourceMaps: true,
    inputSourceMap: false,
  }),
);

/** Compiles with SWC where it can: Babel takes a minute for each platform's 2,600 modules in a first run. */
exports.createTransformer = (babelOptions) => {
  const babelTransformer = babelJest.createTransformer(babelOptions);
  const selectTransformer = (source, filePath) =>
    BABEL_SOURCE_PATTERN.test(source) ? babelTransformer : swcTransformersByExtension[path.extname(filePath)];

  return {
    getCacheKey: (source, filePath, options) =>
      selectTransformer(source, filePath).getCacheKey(source, filePath, options),
    process: (source, filePath, options) =>
      selectTransformer(source, filePath).process(source, filePath, options),
  };
};
