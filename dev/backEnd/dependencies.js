import { createPushService } from '../../functions/notifications/pushService.js';
import { LOOPBACK_HOST, PORTS, PROJECT_ID, REGION } from '../environment.js';
import { BGG_STAND_IN_CONFIG } from '../standIns/bggConfig.js';
import { createStandInSignInConfig } from '../standIns/identity/config.js';
import { PUSH_STAND_IN_CONFIG } from '../standIns/pushConfig.js';
import { connectAdminSdk } from './adminSdk.js';

/**
 * Creates the `dependencies` of createFunctions from the emulators and the stand-ins.
 * `publicHost` is the address at which the phone's browser reaches this computer.
 */
export function createDevDependencies(publicHost = LOOPBACK_HOST) {
  const { auth, firestore } = connectAdminSdk();
  return {
    auth,
    firestore,
    getNow: Date.now,
    pushService: createPushService({ firestore, getGatewayConfig: () => PUSH_STAND_IN_CONFIG }),
    getBggConfig: () => BGG_STAND_IN_CONFIG,
    getSignInConfig: () =>
      createStandInSignInConfig({
        pageUrl: `http://${publicHost}:${PORTS.functions}/${PROJECT_ID}/${REGION}/signInPage`,
        standInUrl: `http://${publicHost}:${PORTS.identity}`,
        authEmulatorUrl: `http://${LOOPBACK_HOST}:${PORTS.auth}`,
      }),
    secrets: { bgg: [], push: [], signIn: [] },
  };
}
