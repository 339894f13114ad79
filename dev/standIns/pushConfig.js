import { LOOPBACK_HOST, PORTS } from '../environment.js';

export function getPushGatewayUrl(host = LOOPBACK_HOST) {
  return `http://${host}:${PORTS.push}`;
}

export const PUSH_STAND_IN_CONFIG = {
  url: getPushGatewayUrl(),
  token: 'dev-push-token',
  iosBundleId: 'app.tablecall.dev',
};
