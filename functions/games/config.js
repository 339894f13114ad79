import { defineSecret } from 'firebase-functions/params';

const bggToken = defineSecret('BGG_TOKEN');

export const BGG_SECRETS = [bggToken];

/** Returns the production configuration. A secret is readable only while a function runs. */
export function getBggConfig() {
  const token = bggToken.value().trim();
  if (!token) throw new Error('secret BGG_TOKEN is not set');
  return {
    // The "www" host can break authorization.
    baseUrl: 'https://boardgamegeek.com/xmlapi2/',
    token,
    timeoutMs: 5000,
    retryDelayMs: 2000,
    // BoardGameGeek publishes no quota; its wiki suggests 5 s between requests.
    batchIntervalMs: 5000,
  };
}
