import { createRefusal } from '../shared/refusal.js';
import { consumeSessionQuota } from './rateLimits.js';
import { createSession } from './sessions.js';
import { computeHash, generateToken } from './tokens.js';
import { buildUrl } from './urls.js';

export async function startSignIn(dependencies, ipAddress, { installationId }) {
  const { pageUrl } = dependencies.getSignInConfig();
  if (!(await consumeSessionQuota(dependencies, ipAddress, installationId))) {
    throw createRefusal(
      'resource-exhausted',
      'sign-in-rate-limited',
      `installationId ${installationId} exceeded the rate limit for sign-in sessions`,
    );
  }

  const codeVerifier = generateToken();
  const sessionId = await createSession(dependencies, {
    purpose: 'sign-in',
    codeVerifierHash: computeHash(codeVerifier),
    rawNonce: generateToken(),
  });
  return { sessionId, codeVerifier, url: buildUrl(pageUrl, { sessionId }) };
}
