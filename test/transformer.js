const babelJest = require('babel-jest');

const resultsByKey = new Map();

/**
 * babel-jest, with results shared between the android and ios projects. Jest caches by project, so a first run would
 * compile 2,000 modules twice. Outside production, the platform affects only the inlined `process.env.EXPO_OS`.
 */
exports.createTransformer = (babelOptions) => {
  const transformer = babelJest.createTransformer(babelOptions);
  return {
    ...transformer,
    process(source, filePath, options) {
      if (source.includes('EXPO_OS')) return transformer.process(source, filePath, options);
      const key = `${filePath}\n${source}`;
      if (!resultsByKey.has(key)) resultsByKey.set(key, transformer.process(source, filePath, options));
      return resultsByKey.get(key);
    },
  };
};
