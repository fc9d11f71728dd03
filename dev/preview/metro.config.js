const { mergeConfig } = require('@react-native/metro-config');
const phoneConfig = require('../../metro.config');

module.exports = mergeConfig(phoneConfig, {
    resolver: {
        platforms: ['web'],
        resolverMainFields: ['browser', 'module', 'main'],
        unstable_conditionNames: ['browser'],
        resolveRequest: (context, moduleName, platform) =>
            context.resolveRequest(
                // Otherwise Metro prefers a library's `.native.js` file to its plain one.
                { ...context, preferNativePlatform: false },
                moduleName === 'react-native' ? 'react-native-web' : moduleName,
                platform,
            ),
    },
    serializer: {
        // React Native's polyfills and start-up module are for its own runtime.
        getModulesRunBeforeMainModule: () => [],
        getPolyfills: () => [],
    },
    transformer: { assetRegistryPath: 'react-native-web/asset-registry' },
});
