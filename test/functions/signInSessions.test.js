import { decodeJwt } from 'jose';
import { MINUTE_MS } from '../../domain/time.js';
import { consumeSessionQuota } from '../../functions/signIn/rateLimits.js';
import { computeHash, generateToken } from '../../functions/signIn/tokens.js';
import { backEnd, expectRefusal } from '../support/server.js';
import { serveSignInPage } from '../support/signIn.js';

const { authorizeSession, createEmail, finishSignIn, startSignIn } = serveSignInPage(backEnd);

function advanceClock(durationMs) {
  jest.spyOn(backEnd.dependencies, 'getNow').mockReturnValue(Date.now() + durationMs);
}

describe('startSignIn', () => {
  test('keeps the verifier out of the page URL and the database', async () => {
    const { sessionId, codeVerifier, url } = await startSignIn();

    const session = await backEnd.getRecord(`signInSessions/${sessionId}`);
    expect(url).not.toContain(codeVerifier);
    expect(JSON.stringify(session)).not.toContain(codeVerifier);
  });

  test('names an invalid installationId', async () => {
    await expectRefusal(startSignIn('../x'), 'invalid-field', { field: 'installationId' });
  });

  describe('after 30 sessions from one installation', () => {
    const ipAddress = backEnd.createId();
    const startFromVenue = (installationId) =>
      backEnd.functions.startSignIn.run({
        rawRequest: { ip: ipAddress },
        data: { installationId },
      });

    beforeAll(async () => {
      for (let index = 0; index < 30; index += 1) {
        await consumeSessionQuota(backEnd.dependencies, ipAddress, 'A'.repeat(20));
      }
    });

    test('refuses that installation', async () => {
      await expectRefusal(startFromVenue('A'.repeat(20)), 'sign-in-rate-limited');
    });

    test('serves another installation at the same IP address', async () => {
      await expect(startFromVenue('B'.repeat(20))).resolves.toHaveProperty('sessionId');
    });
  });
});

describe('finishSignIn', () => {
  test('returns the ID token of a Google sign-in', async () => {
    const email = createEmail();

    const { credential } = await finishSignIn(await authorizeSession('Google', email));

    expect(credential.providerId).toBe('google.com');
    expect(decodeJwt(credential.idToken).email).toBe(email);
  });

  test('returns the ID token of an Apple sign-in with the raw value of its nonce', async () => {
    const { credential } = await finishSignIn(await authorizeSession('Apple'));

    expect(credential.providerId).toBe('apple.com');
    expect(decodeJwt(credential.idToken).nonce).toBe(computeHash(credential.rawNonce));
  });

  test("keeps Apple's refresh token on the server", async () => {
    const result = await finishSignIn(await authorizeSession('Apple'));

    const appleUserId = decodeJwt(result.credential.idToken).sub;
    const { refreshToken } = await backEnd.getRecord(`appleTokens/${computeHash(appleUserId)}`);
    expect(refreshToken).toMatch(/^refresh-/);
    expect(JSON.stringify(result)).not.toContain(refreshToken);
  });

  test('returns the address and link of an e-mail sign-in', async () => {
    const email = createEmail();

    const { credential } = await finishSignIn(await authorizeSession('e-mail', email));

    expect(credential).toMatchObject({ providerId: 'emailLink', email });
    expect([...new URL(credential.emailLink).searchParams.keys()]).toEqual([
      'apiKey',
      'mode',
      'oobCode',
    ]);
  });

  test.each(['codeVerifier', 'authorizationCode'])('refuses a wrong %s', async (field) => {
    const data = await authorizeSession('Google');

    await expectRefusal(finishSignIn({ ...data, [field]: generateToken() }), 'sign-in-refused');
  });

  test('refuses a session whose page is not complete', async () => {
    const { sessionId, codeVerifier } = await startSignIn();

    const call = finishSignIn({ sessionId, codeVerifier, authorizationCode: generateToken() });

    await expectRefusal(call, 'sign-in-refused');
  });

  test('releases the credential to only one of two simultaneous calls', async () => {
    const data = await authorizeSession('Google');

    const results = await Promise.allSettled([finishSignIn(data), finishSignIn(data)]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  test('refuses an authorization code after 2 minutes', async () => {
    const data = await authorizeSession('Google');
    advanceClock(2 * MINUTE_MS);

    await expectRefusal(finishSignIn(data), 'sign-in-expired');
  });

  test.each(['sessionId', 'authorizationCode', 'codeVerifier'])(
    'names an invalid %s',
    async (field) => {
      const token = generateToken();
      const data = {
        sessionId: token,
        authorizationCode: token,
        codeVerifier: token,
        [field]: 'a/b',
      };

      await expectRefusal(finishSignIn(data), 'invalid-field', { field });
    },
  );
});

test('purgeSignInSessions deletes only expired sessions', async () => {
  const [expired, current] = await Promise.all([startSignIn(), startSignIn()]);
  await backEnd.setFields(`signInSessions/${expired.sessionId}`, { expiresAt: Date.now() - 1 });

  await backEnd.functions.purgeSignInSessions.run({});

  expect(await backEnd.getRecord(`signInSessions/${expired.sessionId}`)).toBeNull();
  expect(await backEnd.getRecord(`signInSessions/${current.sessionId}`)).not.toBeNull();
});
