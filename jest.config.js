// A zone with daylight saving time and a negative offset exposes date arithmetic that only works in UTC.
process.env.TZ = 'America/New_York';

module.exports = {
    preset: '@react-native/jest-preset',
    roots: ['<rootDir>/src', '<rootDir>/test'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setup.ts'],
    // The first test of a file that renders also waits for Babel to transform React Native.
    testTimeout: 60_000,
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: ['node_modules/(?!@?react-native|@react-navigation|lucide-|gifted-charts-core|nanoid)'],
};
