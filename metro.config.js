const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const escapedRoot = __dirname.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
    resolver: {
        // Other tools create and remove temporary directories in these, which crashes Metro's file watcher.
        blockList: [new RegExp(`^${escapedRoot}[\\\\/](android|build|ios|server)([\\\\/]|$)`)],
    },
});
