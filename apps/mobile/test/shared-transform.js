// Jest would compile 2,000 files once for each platform. Only those that read EXPO_OS come out differently.
exports.createTransformer = ({ babelJest, options }) => {
  const { createTransformer } = require(babelJest).default;
  const own = createTransformer(options);
  const shared = createTransformer({ ...options, caller: { ...options.caller, platform: 'ios' } });
  const differs = (source) => source.includes('EXPO_OS');
  return {
    getCacheKey: (source, path, context) =>
      differs(source)
        ? own.getCacheKey(source, path, context)
        : shared.getCacheKey(source, path, { ...context, configString: '' }),
    process: (source, path, context) => (differs(source) ? own : shared).process(source, path, context),
  };
};
