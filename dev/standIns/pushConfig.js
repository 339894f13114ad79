import { LOOPBACK_HOST, PORTS } from '../environment.js';

export function getPushGatewayUrl(host = LOOPBACK_HOST, port = PORTS.push) {
  return `http://${host}:${port}`;
}

export const PUSH_STAND_IN_CONFIG = {
  url: getPushGatewayUrl(),
  token: 'dev-push-token',
  iosBundleId: 'app.tablecall.dev',
};
