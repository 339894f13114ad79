import { logger } from 'firebase-functions/logger';
import { decodeJwt } from 'jose';
import { computeHash } from '../../functions/signIn/tokens.js';
import { backEnd } from '../support/server.js';
import { serveSignInPage } from '../support/signIn.js';

const { authorizeSession, finishSignIn, getPageUrl, overrideConfig } = serveSignInPage(backEnd);

const getAppleConfig = () => backEnd.dependencies.getSignInConfig().apple;

async function createAppleUser() {
  const { credential } = await finishSignIn(await authorizeSession('Apple'));
  const appleUserId = decodeJwt(credential.idToken).sub;
  const userId = backEnd.createId();
  await backEnd.dependencies.auth.importUsers([
    { uid: userId, providerData: [{ providerId: 'apple.com', uid: appleUserId }] },
  ]);
  const tokenPath = `appleTokens/${computeHash(appleUserId)}`;
  return { userId, tokenPath, refreshToken: (await backEnd.getRecord(tokenPath)).refreshToken };
}

async function listRevokedTokens() {
  const response = await fetch(new URL('revoked', getAppleConfig().revocationUrl));
  return response.json();
}

test('account deletion revokes the refresh token and discards it', async () => {
  const { userId, tokenPath, refreshToken } = await createAppleUser();

  await backEnd.callFunction(userId, 'deleteAccount');

  expect(await listRevokedTokens()).toContain(refreshToken);
  expect(await backEnd.getRecord(tokenPath)).toBeNull();
});

test('a revocation that fails does not block the deletion, and is retried', async () => {
  const { userId, refreshToken } = await createAppleUser();
  const apple = getAppleConfig();
  jest.spyOn(logger, 'warn').mockImplementation();
  overrideConfig({ apple: { ...apple, revocationUrl: getPageUrl('/missing') } });
  await backEnd.callFunction(userId, 'deleteAccount');
  overrideConfig({ apple });
  const tokensBeforeRetry = await listRevokedTokens();

  await backEnd.functions.retryAppleRevocations.run({});

  expect(tokensBeforeRetry).not.toContain(refreshToken);
  expect(await listRevokedTokens()).toContain(refreshToken);
});
