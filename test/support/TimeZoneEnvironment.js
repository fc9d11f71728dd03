const ReactNativeEnvironment = require(require('@react-native/jest-preset').testEnvironment);

/**
 * Provides the global `setTimeZone(name)`, which lasts until the end of the test. A test cannot set `TZ` itself, because
 * Jest gives it a copy of `process.env`.
 */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
    defaultTimeZone = process.env.TZ;

    async setup() {
        await super.setup();
        this.global.setTimeZone = timeZone => {
            process.env.TZ = timeZone;
        };
    }

    handleTestEvent(event) {
        if (event.name === 'test_done') {
            process.env.TZ = this.defaultTimeZone;
        }
    }
};
