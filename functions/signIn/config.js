import { defineJsonSecret } from 'firebase-functions/params';
import { SIGN_IN_RETURN_URL } from '../../domain/signInLink.js';

// Deployment fails when a bound secret does not exist. One JSON secret keeps each provider optional.
const providerSecrets = defineJsonSecret('SIGN_IN_SECRETS');

export const signInSecrets = [providerSecrets];

function requireVariable(name) {
  if (!process.env[name]) throw new Error(`environment variable ${name} is not set`);
  return process.env[name];
}

function requireSecret(key) {
  const secret = providerSecrets.value()[key];
  if (!secret) throw new Error(`secret SIGN_IN_SECRETS has no key ${key}`);
  return secret;
}

function getEmailConfig() {
  if (!process.env.SIGN_IN_WEB_API_KEY) return null;
  return {
    apiKey: process.env.SIGN_IN_WEB_API_KEY,
    identityToolkitUrl: 'https://identitytoolkit.googleapis.com/v1',
  };
}

function getGoogleConfig() {
  if (!process.env.SIGN_IN_GOOGLE_CLIENT_ID) return null;
  return {
    clientId: process.env.SIGN_IN_GOOGLE_CLIENT_ID,
    clientSecret: requireSecret('googleClientSecret'),
    authorizationUrl: 'https://accounts.google.com/o/oauth2/v2/auth',
    tokenUrl: 'https://oauth2.googleapis.com/token',
  };
}

function getAppleConfig() {
  if (!process.env.SIGN_IN_APPLE_SERVICES_ID) return null;
  return {
    servicesId: process.env.SIGN_IN_APPLE_SERVICES_ID,
    teamId: requireVariable('SIGN_IN_APPLE_TEAM_ID'),
    keyId: requireVariable('SIGN_IN_APPLE_KEY_ID'),
    privateKey: requireSecret('applePrivateKey'),
    authorizationUrl: 'https://appleid.apple.com/auth/authorize',
    tokenUrl: 'https://appleid.apple.com/auth/token',
    revocationUrl: 'https://appleid.apple.com/auth/revoke',
  };
}

/** Returns the production configuration. A provider that is not configured is null. */
export function getSignInConfig() {
  const config = {
    pageUrl: requireVariable('SIGN_IN_PAGE_URL').replace(/\/$/, ''),
    returnUrl: SIGN_IN_RETURN_URL,
    operatorEmail: requireVariable('OPERATOR_EMAIL'),
    email: getEmailConfig(),
    google: getGoogleConfig(),
    apple: getAppleConfig(),
  };
  if (!config.email && !config.google && !config.apple) {
    throw new Error(
      'none of SIGN_IN_WEB_API_KEY, SIGN_IN_GOOGLE_CLIENT_ID and SIGN_IN_APPLE_SERVICES_ID is set',
    );
  }
  return config;
}
