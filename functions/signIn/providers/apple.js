import { decodeJwt, importPKCS8, SignJWT } from 'jose';
import { computeHash } from '../tokens.js';
import { buildUrl } from '../urls.js';
import { postForm, ProviderError } from './request.js';

export const APPLE_PROVIDER_ID = 'apple.com';

function getRedirectUri(config) {
  return `${config.pageUrl}/apple/callback`;
}

async function createClientCredentials({ servicesId, teamId, keyId, privateKey }) {
  const clientSecret = await new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: keyId })
    .setIssuer(teamId)
    .setSubject(servicesId)
    .setAudience('https://appleid.apple.com')
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(await importPKCS8(privateKey, 'ES256'));
  return { client_id: servicesId, client_secret: clientSecret };
}

// Firebase Authentication verifies the signature when the app signs in with the token.
function decodeClaims(idToken) {
  try {
    return decodeJwt(idToken);
  } catch (error) {
    throw new ProviderError(`id_token is not a JWT: ${error.message}`, { cause: error });
  }
}

export function getAppleAuthorizationUrl(config, session) {
  return buildUrl(config.apple.authorizationUrl, {
    client_id: config.apple.servicesId,
    redirect_uri: getRedirectUri(config),
    response_type: 'code id_token',
    response_mode: 'form_post',
    scope: 'email',
    state: session.id,
    nonce: computeHash(session.rawNonce),
  }).replaceAll('+', '%20'); // Apple documents percent-encoded spaces.
}

export async function exchangeAppleCode(config, session, { code, id_token: idToken }) {
  const claims = decodeClaims(idToken);
  if (claims.nonce !== computeHash(session.rawNonce)) {
    throw new ProviderError('the nonce claim of id_token does not match the session');
  }

  const tokens = await postForm(config.apple.tokenUrl, {
    ...(await createClientCredentials(config.apple)),
    redirect_uri: getRedirectUri(config),
    grant_type: 'authorization_code',
    code,
  });
  // `idToken` came through the browser, so only Apple's response proves whose code this is.
  if (decodeClaims(tokens?.id_token).sub !== claims.sub) {
    throw new ProviderError('code and id_token have different sub claims');
  }
  return {
    credential: { providerId: APPLE_PROVIDER_ID, idToken, rawNonce: session.rawNonce },
    appleToken: { appleUserId: claims.sub, refreshToken: tokens.refresh_token },
  };
}

export async function revokeRefreshToken(config, refreshToken) {
  await postForm(config.apple.revocationUrl, {
    ...(await createClientCredentials(config.apple)),
    token: refreshToken,
    token_type_hint: 'refresh_token',
  });
}
