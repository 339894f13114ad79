import { createHash, randomUUID } from 'node:crypto';
import express from 'express';
import { UnsecuredJWT } from 'jose';
import { buildUrl } from '../../../functions/signIn/urls.js';
import { renderConsentPage, renderFormPostPage } from './pages.js';

// The Auth emulator accepts an unsigned JWT as a provider's ID token.
function createIdToken({ client_id: clientId, email, nonce }) {
  const sub = createHash('sha1').update(`${clientId} ${email}`).digest('hex');
  return new UnsecuredJWT({ sub, aud: clientId, email, email_verified: true, nonce }).encode();
}

function createConsentHandler(providerName) {
  return ({ query }, response) => response.send(String(renderConsentPage(providerName, query)));
}

function requireClientSecret({ body }, response, next) {
  if (body.client_secret) next();
  else response.status(400).json({ error: 'invalid_client' });
}

/** Creates the OAuth endpoints of Google and Apple. */
export function createProviderRouter() {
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

  function authorizeGoogle({ body }, response) {
    const fields = createCallbackFields(body, 'access_denied');
    response.redirect(303, buildUrl(body.redirect_uri, fields));
  }

  function authorizeApple({ body }, response) {
    const fields = createCallbackFields(body, 'user_cancelled_authorize');
    if (fields.code) fields.id_token = createIdToken(body);
    response.send(String(renderFormPostPage(body.redirect_uri, fields)));
  }

  function exchangeCode({ body }, response) {
    const grant = grantsByCode.get(body.code);
    grantsByCode.delete(body.code);
    if (!grant || grant.client_id !== body.client_id || grant.redirect_uri !== body.redirect_uri) {
      return response.status(400).json({ error: 'invalid_grant' });
    }
    return response.json({ id_token: createIdToken(grant), refresh_token: `refresh-${body.code}` });
  }

  function revokeToken({ body }, response) {
    revokedTokens.push(body.token);
    response.end();
  }

  return express
    .Router()
    .use(express.urlencoded())
    .get('/google/authorize', createConsentHandler('Google'))
    .post('/google/authorize', authorizeGoogle)
    .get('/apple/authorize', createConsentHandler('Apple'))
    .post('/apple/authorize', authorizeApple)
    .post(['/google/token', '/apple/token'], requireClientSecret, exchangeCode)
    .post('/apple/revoke', requireClientSecret, revokeToken)
    .get('/apple/revoked', (request, response) => response.json(revokedTokens));
}
