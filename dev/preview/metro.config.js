const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { PORT } = require('./address');

const defaultConfig = getDefaultConfig(path.resolve(__dirname, '../..'));
const { assetExts, sourceExts } = defaultConfig.resolver;

// withNativeWind is absent: in a browser, classes come from a stylesheet that
// server.js compiles.
module.exports = mergeConfig(defaultConfig, {
  resolver: {
    assetExts: assetExts.filter(extension => extension !== 'svg'),
    sourceExts: [...sourceExts, 'svg'],
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: [],
    // The renderer is the only module that is mapped.
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
  serializer: {
    getModulesRunBeforeMainModule: () => [],
    getPolyfills: () => [],
  },
  server: { port: PORT },
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
    babelTransformerPath:
      require.resolve('react-native-svg-transformer/react-native'),
  },
});
