const { TestEnvironment } = require('jest-environment-node');

/** Applies a test file's @time-zone docblock. Inside a test, process.env is a copy and setting TZ has no effect. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    this.defaultTimeZone = process.env.TZ;
    process.env.TZ = context.docblockPragmas['time-zone'] ?? this.defaultTimeZone;
  }

  async teardown() {
    process.env.TZ = this.defaultTimeZone;
    await super.teardown();
  }
};
