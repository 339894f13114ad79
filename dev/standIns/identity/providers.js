import { createHash, randomUUID } from 'node:crypto';
import { buildUrl } from '../../../functions/signIn/urls.js';
import { renderConsentPage, renderFormPostPage } from './pages.js';

// The Auth emulator accepts an unsigned JWT as a provider's ID token.
function createIdToken({ client_id: clientId, email, nonce }) {
  const sub = createHash('sha1').update(`${clientId} ${email}`).digest('hex');
  const claims = { sub, aud: clientId, email, email_verified: true, nonce };
  const parts = [{ alg: 'none' }, claims].map((part) =>
    Buffer.from(JSON.stringify(part)).toString('base64url'),
  );
  return `${parts.join('.')}.`;
}

/** Creates the OAuth endpoints of Google and Apple, keyed by method and path. */
export function createProviderRoutes() {
  const grantsByCode = new Map();
  const revokedTokens = [];

  function createCallbackFields(params, cancellationError) {
    const { decision, state } = params;
    if (decision === 'cancel') return { state, error: cancellationError };
    if (decision === 'fail') return { state, error: 'server_error' };
    const code = randomUUID();
    grantsByCode.set(code, params);
    return { state, code };
  }

  function authorizeGoogle(params) {
    return {
      redirectUrl: buildUrl(params.redirect_uri, createCallbackFields(params, 'access_denied')),
    };
  }

  function authorizeApple(params) {
    const fields = createCallbackFields(params, 'user_cancelled_authorize');
    if (fields.code) fields.id_token = createIdToken(params);
    return { page: renderFormPostPage(params.redirect_uri, fields) };
  }

  function exchangeCode(params) {
    const grant = grantsByCode.get(params.code);
    grantsByCode.delete(params.code);
    if (!params.client_secret) return { status: 400, json: { error: 'invalid_client' } };
    if (
      !grant ||
      grant.client_id !== params.client_id ||
      grant.redirect_uri !== params.redirect_uri
    ) {
      return { status: 400, json: { error: 'invalid_grant' } };
    }
    return { json: { id_token: createIdToken(grant), refresh_token: `refresh-${params.code}` } };
  }

  function revokeToken({ client_secret: clientSecret, token }) {
    if (!clientSecret) return { status: 400, json: { error: 'invalid_client' } };
    revokedTokens.push(token);
    return { page: '' };
  }

  return {
    'GET /google/authorize': (params) => ({ page: renderConsentPage('Google', params) }),
    'POST /google/authorize': authorizeGoogle,
    'POST /google/token': exchangeCode,
    'GET /apple/authorize': (params) => ({ page: renderConsentPage('Apple', params) }),
    'POST /apple/authorize': authorizeApple,
    'POST /apple/token': exchangeCode,
    'POST /apple/revoke': revokeToken,
    'GET /apple/revoked': () => ({ json: revokedTokens }),
  };
}
