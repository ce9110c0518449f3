const { getDefaultConfig } = require('expo/metro-config');

/** Shared with the dev entry, so that the tested bundle is transformed like the released one. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // Babel's import transform emits no getter per export, which saves 0.2 MB of bytecode.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: false, inlineRequires: false },
  });

  // Settings are inlined into the code, so a cached transform would keep their previous values.
  const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  config.cacheVersion = JSON.stringify(settings.sort());
  return config;
};
