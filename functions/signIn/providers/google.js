import { buildUrl } from '../urls.js';
import { postForm, ProviderError } from './request.js';

function getRedirectUri(config) {
  return `${config.pageUrl}/google/callback`;
}

export function getGoogleAuthorizationUrl(config, session) {
  return buildUrl(config.google.authorizationUrl, {
    client_id: config.google.clientId,
    redirect_uri: getRedirectUri(config),
    response_type: 'code',
    scope: 'openid email',
    state: session.id,
    prompt: 'select_account',
  });
}

export async function exchangeGoogleCode(config, session, { code }) {
  const tokens = await postForm(config.google.tokenUrl, {
    client_id: config.google.clientId,
    client_secret: config.google.clientSecret,
    redirect_uri: getRedirectUri(config),
    grant_type: 'authorization_code',
    code,
  });
  if (!tokens?.id_token) throw new ProviderError('the token response has no id_token');
  return { credential: { providerId: 'google.com', idToken: tokens.id_token } };
}
