import { LOOPBACK_HOST, PORTS } from '../environment.js';
import { connectAdminSdk } from './adminSdk.js';

/** Creates the `dependencies` of createFunctions from the emulators and the stand-ins. */
export function createDevDependencies() {
  return {
    ...connectAdminSdk(),
    getNow: Date.now,
    pushService: { send: async () => {}, sendToMany: async () => {} },
    getBggConfig: () => ({ baseUrl: `http://${LOOPBACK_HOST}:${PORTS.bgg}`, token: 'dev-token' }),
    getSignInConfig: () => ({}),
    secrets: { bgg: [], push: [], signIn: [] },
  };
}
