// A "demo-" project id keeps the Firebase CLI and SDKs away from every real project.
export const PROJECT_ID = 'demo-tablecall';
export const REGION = 'us-central1';
export const LOOPBACK_HOST = '127.0.0.1';

export const EXPO_PORT = 8081;

export const PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  hub: 4400,
  bgg: 9201,
  identity: 9202,
  push: 9203,
};

/** The environment variables that connect the Admin SDK to the emulators. */
export const ADMIN_SDK_VARIABLES = {
  GCLOUD_PROJECT: PROJECT_ID,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.firestore}`,
  METADATA_SERVER_DETECTION: 'none',
};
