import { generateKeyPairSync } from 'node:crypto';
import { LOOPBACK_HOST, PORTS, PROJECT_ID, REGION } from '../../environment.js';

const { privateKey } = generateKeyPairSync('ec', {
  namedCurve: 'P-256',
  privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  publicKeyEncoding: { type: 'spki', format: 'pem' },
});

/** Returns the sign-in configuration for the stand-ins. A browser reaches them at `publicHost`. */
export function createStandInSignInConfig(publicHost = LOOPBACK_HOST) {
  const standInUrl = `http://${publicHost}:${PORTS.identity}`;
  return {
    pageUrl: `http://${publicHost}:${PORTS.functions}/${PROJECT_ID}/${REGION}/signInPage`,
    returnUrl: `${standInUrl}/return`,
    operatorEmail: 'help@tablecall.example',
    email: {
      apiKey: 'demo-api-key',
      identityToolkitUrl: `http://${LOOPBACK_HOST}:${PORTS.auth}/identitytoolkit.googleapis.com/v1`,
    },
    google: {
      clientId: 'demo-google-client',
      clientSecret: 'demo-google-secret',
      authorizationUrl: `${standInUrl}/google/authorize`,
      tokenUrl: `${standInUrl}/google/token`,
    },
    apple: {
      servicesId: 'example.tablecall.sign-in',
      teamId: 'DEMOTEAM01',
      keyId: 'DEMOKEY001',
      privateKey,
      authorizationUrl: `${standInUrl}/apple/authorize`,
      tokenUrl: `${standInUrl}/apple/token`,
      revocationUrl: `${standInUrl}/apple/revoke`,
    },
  };
}
