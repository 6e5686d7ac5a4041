// Metro calls Promise.withResolvers, which Node 20 lacks.
require('@ungap/with-resolvers');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { createPreviewMiddleware } = require('./dev/previewMiddleware');

const defaultConfig = getDefaultConfig(__dirname);

/** Resolves `react-native` to its browser renderer on the web platform. Phone platforms are unaffected. */
function resolveRequest(context, moduleName, platform) {
  if (platform !== 'web') {
    return context.resolveRequest(context, moduleName, platform);
  }
  const webContext = { ...context, preferNativePlatform: false, mainFields: ['browser', 'module', 'main'] };
  const rendererModules = {
    'react-native': 'react-native-web',
    'react-native/asset-registry': 'react-native-web/dist/modules/AssetRegistry',
  };
  return context.resolveRequest(webContext, rendererModules[moduleName] ?? moduleName, platform);
}

module.exports = mergeConfig(defaultConfig, {
  // Inline requires would make every use of an imported name a call, in every frame, and would load the chart
  // library while a simulation opens.
  transformer: { getTransformOptions: async () => ({ transform: { inlineRequires: false } }) },
  resolver: { platforms: [...defaultConfig.resolver.platforms, 'web'], resolveRequest },
  server: {
    enhanceMiddleware: (middleware) => createPreviewMiddleware(middleware, defaultConfig.server.port),
  },
});
