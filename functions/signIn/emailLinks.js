import { logger } from 'firebase-functions/logger';
import { sendEmailLink } from './providers/email.js';
import { ProviderError } from './providers/request.js';
import { consumeEmailQuota } from './rateLimits.js';
import { getSessionReference } from './sessions.js';
import { buildUrl } from './urls.js';

export const EMAIL_FAILURES = {
  invalid: { status: 400, message: 'Enter an e-mail address like you@example.com.' },
  rateLimited: {
    status: 429,
    message: 'That’s a lot of links. Wait 15 minutes, then ask for a new one.',
  },
  notSent: { status: 502, message: 'We couldn’t send the e-mail. Try again in a moment.' },
};

/**
 * Stores `email` in the session and sends it a link to `landingPath`. Returns null, or one of
 * EMAIL_FAILURES.
 */
export async function sendSessionLink(dependencies, { sessionId, email, landingPath }) {
  const config = dependencies.getSignInConfig();
  if (!(await consumeEmailQuota(dependencies, sessionId, email))) return EMAIL_FAILURES.rateLimited;

  await getSessionReference(dependencies.firestore, sessionId).update({ email });
  try {
    await sendEmailLink(config, email, buildUrl(config.pageUrl + landingPath, { sessionId }));
    return null;
  } catch (error) {
    if (!(error instanceof ProviderError)) throw error;
    logger.warn(`sendOobCode failed: ${error.message}`);
    return EMAIL_FAILURES.notSent;
  }
}
