const PhoneEnvironment = require('jest-expo/src/preset/nativeEnvironment');

/** Runs the real server beside the test, outside Jest's sandbox, and lends the sandbox Node's networking. */
module.exports = class ServerEnvironment extends PhoneEnvironment {
  async setup() {
    await super.setup();

    this.global.outside = {
      startCompany: (services) => require('@studio/server/test/startCompany').startCompany(services),
      networking: { fetch, Headers, Request, Response, WebSocket, AbortController, AbortSignal, crypto },
    };
  }

  async teardown() {
    await require('@studio/server/test/processDatabase').closeDatabase();
    await super.teardown();
  }
};
