const preset = require('jest-expo/ios/jest-preset');

const PresetEnvironment = require(preset.testEnvironment);

/**
 * Gives tests a global `setTimeZone`. A test's own `process.env` is a copy, so
 * setting `TZ` there does not reach `Date`.
 */
module.exports = class TimeZoneEnvironment extends PresetEnvironment {
  initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    this.global.setTimeZone = timeZone => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    process.env.TZ = this.initialTimeZone;
    await super.teardown();
  }
};
