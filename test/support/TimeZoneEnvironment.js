const ReactNativeEnvironment = require(require('jest-expo/jest-preset').testEnvironment);

/** Adds `globalThis.setTimeZone`. Tests cannot set TZ themselves: their `process.env` is a copy. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
    this.global.setTimeZone('UTC');
  }
};
