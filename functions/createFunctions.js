import { createAccountFunctions } from './account/index.js';
import { createChatFunctions } from './chat/index.js';
import { createConventionFunctions } from './conventions/index.js';
import { createGameFunctions } from './games/index.js';
import { createImportFunctions } from './imports/index.js';
import { createMemberFunctions } from './members/index.js';
import { createModerationFunctions } from './moderation/index.js';
import { createNotificationFunctions } from './notifications/index.js';
import { createPostFunctions } from './posts/index.js';
import { createPrintFunctions } from './print/index.js';
import { createSeatFunctions } from './seats/index.js';
import { createSignInFunctions } from './signIn/index.js';
import { createTableFunctions } from './tables/index.js';

/**
 * Creates every Cloud Function, keyed by its deployed name.
 *
 * @param dependencies.firestore The Admin SDK's Firestore instance.
 * @param dependencies.auth The Admin SDK's Auth instance.
 * @param dependencies.getNow Returns the current time in epoch milliseconds.
 * @param dependencies.pushService The server side of PushService.
 * @param dependencies.getBggConfig Returns the BoardGameGeek address and token, at request time.
 * @param dependencies.getSignInConfig Returns the sign-in configuration, at request time.
 * @param dependencies.secrets The secret parameters to bind: `{ bgg, push, signIn }`, each an array.
 */
export function createFunctions(dependencies) {
  return {
    ...createAccountFunctions(dependencies),
    ...createChatFunctions(dependencies),
    ...createConventionFunctions(dependencies),
    ...createGameFunctions(dependencies),
    ...createImportFunctions(dependencies),
    ...createMemberFunctions(dependencies),
    ...createModerationFunctions(dependencies),
    ...createNotificationFunctions(dependencies),
    ...createPostFunctions(dependencies),
    ...createPrintFunctions(dependencies),
    ...createSeatFunctions(dependencies),
    ...createSignInFunctions(dependencies),
    ...createTableFunctions(dependencies),
  };
}
