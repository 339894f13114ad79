import { buildUrl } from '../urls.js';
import { postJson } from './request.js';

function callIdentityToolkit({ email: { identityToolkitUrl, apiKey } }, method, fields) {
  return postJson(buildUrl(`${identityToolkitUrl}/accounts:${method}`, { key: apiKey }), fields);
}

/** Has Firebase send `email` a link that leads to `continueUrl` with an `oobCode` parameter. */
export async function sendEmailLink(config, email, continueUrl) {
  await callIdentityToolkit(config, 'sendOobCode', {
    requestType: 'EMAIL_SIGNIN',
    email,
    continueUrl,
    canHandleCodeInApp: true,
  });
}

export function createEmailCredential(config, email, oobCode) {
  const emailLink = buildUrl(config.pageUrl, {
    apiKey: config.email.apiKey,
    mode: 'signIn',
    oobCode,
  });
  return { providerId: 'emailLink', email, emailLink };
}

/**
 * Consumes `oobCode` and returns the uid of `email`, or null when Firebase refuses the code.
 * Firebase creates the user if there is none.
 */
export async function redeemEmailLink(config, email, oobCode) {
  try {
    const { localId } = await callIdentityToolkit(config, 'signInWithEmailLink', {
      email,
      oobCode,
    });
    return localId;
  } catch (error) {
    if (error.status === 400) return null;
    throw error;
  }
}
