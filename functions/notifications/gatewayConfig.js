import { defineSecret, defineString } from 'firebase-functions/params';

const gatewayUrl = defineString('PUSH_GATEWAY_URL', {
  default: '',
  description: 'Base address of the push gateway. Leave it empty to turn device push off.',
});
const gatewayToken = defineSecret('PUSH_GATEWAY_TOKEN');
const iosBundleId = defineString('PUSH_IOS_BUNDLE_ID', {
  default: '',
  description: 'Bundle identifier of the iOS app. Required with PUSH_GATEWAY_URL.',
});

export const PUSH_SECRETS = [gatewayToken];

function requireValue(parameter) {
  const value = parameter.value();
  if (!value) throw new Error(`${parameter.name} must be set when PUSH_GATEWAY_URL is set`);
  return value;
}

/** Reads the deployed parameters. Call it at request time: secrets are not available at load. */
export function getGatewayConfig() {
  const url = gatewayUrl.value();
  if (!url) return { url: null };
  return { url, token: requireValue(gatewayToken), iosBundleId: requireValue(iosBundleId) };
}
