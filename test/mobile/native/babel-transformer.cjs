// babel-jest with one cache entry for both platforms, which halves the work of a cold run.
const babelJest = require('babel-jest');

module.exports = {
  createTransformer({ configFile, platform, supportsReactCompiler }) {
    const caller = {
      name: 'metro',
      bundler: 'jest',
      engine: 'hermes',
      supportsReactCompiler,
    };
    const sharedTransformer = babelJest.createTransformer({ configFile, caller });
    const platformTransformer = babelJest.createTransformer({
      configFile,
      caller: { ...caller, platform },
    });
    // Outside production builds, Expo's preset uses the platform only to inline this variable.
    const selectTransformer = (source) =>
      source.includes('EXPO_OS') ? platformTransformer : sharedTransformer;

    return {
      process: (source, filename, options) =>
        selectTransformer(source).process(source, filename, options),
      getCacheKey: (source, filename, options) =>
        selectTransformer(source).getCacheKey(source, filename, {
          ...options,
          configString: JSON.stringify(caller),
        }),
    };
  },
};
