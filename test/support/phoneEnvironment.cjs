const ReactNativeEnvironment = require('react-native/jest/react-native-env');

/**
 * React Native's Jest environment, plus `getBackEnd()`. The Admin SDK and the functions load here,
 * outside the sandbox, because inside it modules resolve to their React Native builds.
 */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.getBackEnd = () => {
      const { PROJECT_ID } = require('../../dev/environment.js');
      return require('./createBackEnd.js').createBackEnd(PROJECT_ID);
    };
  }
};
