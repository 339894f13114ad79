import { LOOPBACK_HOST, PORTS } from '../environment.js';

export const BGG_STAND_IN_ORIGIN = `http://${LOOPBACK_HOST}:${PORTS.bgg}`;

/** The result of `getBggConfig` for the local stand-in, which needs no pause between requests. */
export const BGG_STAND_IN_CONFIG = {
  baseUrl: `${BGG_STAND_IN_ORIGIN}/xmlapi2/`,
  token: 'stand-in-token',
  timeoutMs: 5000,
  retryDelayMs: 50,
  batchIntervalMs: 0,
};
