const { TestEnvironment } = require('jest-environment-node');

/**
 * Adds the global `setTimeZone(name)`, which lasts until the test ends. A test cannot set `TZ`
 * itself, because its `process.env` is a copy.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent({ name }) {
    if (name === 'test_done') process.env.TZ = 'UTC';
  }
};
