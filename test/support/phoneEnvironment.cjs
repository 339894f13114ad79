const ReactNativeEnvironment = require('react-native/jest/react-native-env');
const { waitUntilSocketsClose } = require('./openSockets.js');
const { trackTimers } = require('./trackTimers.js');

/**
 * React Native's Jest environment, plus `global.backEnd`. The Admin SDK and the functions load here,
 * outside the sandbox, because inside it modules resolve to their React Native builds.
 *
 * Acceptance tests, and files with the `@uses-functions-emulator` docblock pragma, use the main
 * project: its callables run in the Functions emulator and its triggers fire.
 */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    this.needsBackEnd = /[\\/](screens|acceptance)[\\/][^\\/]+$/.test(context.testPath);
    this.usesFunctionsEmulator =
      /[\\/]acceptance[\\/][^\\/]+$/.test(context.testPath) ||
      'uses-functions-emulator' in context.docblockPragmas;
  }

  async setup() {
    await super.setup();
    this.clearTimers = trackTimers(this.global);
    if (!this.needsBackEnd) return;
    if (this.usesFunctionsEmulator) {
      const { PORTS, PROJECT_ID } = require('../../dev/environment.js');
      const backEnd = require('./createBackEnd.js').createBackEnd(PROJECT_ID);
      this.global.backEnd = { ...backEnd, functionsPort: PORTS.functions };
    } else {
      this.global.backEnd = await require('./isolatedBackEnd.js').startIsolatedBackEnd();
    }
  }

  async teardown() {
    if (this.needsBackEnd) {
      this.global.backEnd?.stopServer?.();
      await waitUntilSocketsClose();
    }
    // On a phone, timers end with the process. Libraries leave some that no API can cancel:
    // Firestore after it closes a channel, Auth after a failed request, and lodash on `flush`.
    this.clearTimers();
    await super.teardown();
  }
};
