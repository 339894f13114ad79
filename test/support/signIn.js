import { http } from '@google-cloud/functions-framework';
import { getTestServer } from '@google-cloud/functions-framework/testing';
import { once } from 'node:events';
import { LOOPBACK_HOST } from '../../dev/environment.js';
import { createStandInSignInConfig } from '../../dev/standIns/identity/config.js';
import { completeSignInPage, getReturnParams } from './hostedPage.js';

/** Serves the `signInPage` of `backEnd` from this process for the tests of one file. */
export function serveSignInPage(backEnd) {
  http('signInPage', backEnd.functions.signInPage);
  const server = getTestServer('signInPage');

  beforeAll(async () => {
    await once(server.listen(0, LOOPBACK_HOST), 'listening');
    const pageUrl = `http://${LOOPBACK_HOST}:${server.address().port}`;
    backEnd.dependencies.getSignInConfig = () => ({ ...createStandInSignInConfig(), pageUrl });
  });
  afterAll(() => server.close());

  const createEmail = () => `${backEnd.createId().toLowerCase()}@example.test`;
  const startSignIn = (installationId = backEnd.createId()) =>
    backEnd.callFunction(null, 'startSignIn', { installationId });

  return {
    createEmail,
    startSignIn,
    finishSignIn: (data) => backEnd.callFunction(null, 'finishSignIn', data),
    getPageUrl: (path) => backEnd.dependencies.getSignInConfig().pageUrl + path,

    /** Completes the hosted page with `method`, and returns the data for `finishSignIn`. */
    async authorizeSession(method, email = createEmail()) {
      const { url, codeVerifier } = await startSignIn();
      return { codeVerifier, ...getReturnParams(await completeSignInPage(url, method, { email })) };
    },

    overrideConfig(overrides) {
      const config = { ...backEnd.dependencies.getSignInConfig(), ...overrides };
      jest.spyOn(backEnd.dependencies, 'getSignInConfig').mockReturnValue(config);
    },
  };
}
