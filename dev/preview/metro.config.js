const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const { renderPage } = require('./page');

const projectRoot = path.resolve(__dirname, '../..');

/** Maps the renderer and nothing else. Device services are passed in by index.tsx. */
function resolveRequest(context, moduleName, platform) {
  const resolvedName = moduleName === 'react-native' ? 'react-native-web' : moduleName;
  return context.resolveRequest(
    { ...context, preferNativePlatform: false },
    resolvedName,
    platform,
  );
}

function servePage(metroMiddleware) {
  return (request, response, next) => {
    if (request.url.split('?')[0] !== '/') {
      return metroMiddleware(request, response, next);
    }
    response.setHeader('Content-Type', 'text/html; charset=utf-8');
    response.end(renderPage('/dev/preview/index.bundle?platform=web&dev=true'));
  };
}

module.exports = mergeConfig(getDefaultConfig(projectRoot), {
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    blockList: require('../../metro.config').resolver.blockList,
    resolveRequest,
  },
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
    // The default is an absolute path, which would give each checkout its own transform cache.
    asyncRequireModulePath: 'metro-runtime/src/modules/asyncRequire',
  },
  serializer: { getModulesRunBeforeMainModule: () => [], getPolyfills: () => [] },
  server: { enhanceMiddleware: servePage },
});
