const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
    resolver: {
        // The server's virtual environment and Swift's build output hold thousands of files that Metro would watch.
        blockList: [/[\\/]\.venv[\\/]/, /[\\/]\.build[\\/]/],
    },
});
