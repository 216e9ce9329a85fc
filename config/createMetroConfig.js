const { getDefaultConfig } = require('expo/metro-config');

/**
 * @param {string} projectRoot
 * @returns {import('expo/metro-config').MetroConfig}
 */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts = config.resolver.assetExts.filter((extension) => extension !== 'svg');
  config.resolver.sourceExts.push('svg');
  config.resolver.blockList = [config.resolver.blockList, /[/\\]\.venv[/\\]/].flat();
  config.transformer.babelTransformerPath = require.resolve('react-native-svg-transformer/expo');
  // Inline requires defer each module to its first use, so a cold start evaluates only Home's.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
