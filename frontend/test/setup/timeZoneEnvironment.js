const { TestEnvironment } = require('jest-environment-node');

const SYSTEM_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Adds the global `setTimeZone`. A test sees a copy of `process.env`, so it cannot set TZ itself. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent({ name }) {
    if (name === 'test_done') process.env.TZ = SYSTEM_TIME_ZONE;
  }
};
