import { createPushService } from '../../functions/notifications/pushService.js';
import { BGG_STAND_IN_CONFIG } from '../standIns/bggConfig.js';
import { createStandInSignInConfig } from '../standIns/identity/config.js';
import { PUSH_STAND_IN_CONFIG } from '../standIns/pushConfig.js';
import { connectAdminSdk } from './adminSdk.js';

/**
 * Creates the `dependencies` of createFunctions from the emulators and the stand-ins.
 * `publicHost` is the address at which the phone's browser reaches this computer.
 */
export function createDevDependencies(publicHost) {
  const { auth, firestore } = connectAdminSdk();
  return {
    auth,
    firestore,
    getNow: Date.now,
    pushService: createPushService({ firestore, getGatewayConfig: () => PUSH_STAND_IN_CONFIG }),
    getBggConfig: () => BGG_STAND_IN_CONFIG,
    getSignInConfig: () => createStandInSignInConfig(publicHost),
    secrets: { bgg: [], push: [], signIn: [] },
  };
}
