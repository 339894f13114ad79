import { onCall, onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { finishSignInSchema, startSignInSchema } from '../../domain/schemas/signIn.js';
import { DELETION_TIMEOUT_SECONDS } from '../account/deleteAccount.js';
import { parseData } from '../shared/callable.js';
import { retryAppleRevocations } from './appleTokens.js';
import { getClientAddress } from './clientAddress.js';
import { finishSignIn } from './finishSignIn.js';
import { handlePageRequest } from './handlePageRequest.js';
import { purgeSessions } from './sessions.js';
import { startSignIn } from './startSignIn.js';

export function createSignInFunctions(dependencies) {
  const secrets = dependencies.secrets.signIn;
  return {
    startSignIn: onCall({ secrets }, async ({ rawRequest, data }) =>
      startSignIn(
        dependencies,
        getClientAddress(rawRequest),
        parseData(startSignInSchema, data ?? {}),
      ),
    ),
    finishSignIn: onCall(async ({ data }) =>
      finishSignIn(dependencies, parseData(finishSignInSchema, data ?? {})),
    ),
    signInPage: onRequest(
      { secrets, timeoutSeconds: DELETION_TIMEOUT_SECONDS },
      (request, response) => handlePageRequest(dependencies, request, response),
    ),
    purgeSignInSessions: onSchedule('every 15 minutes', () => purgeSessions(dependencies)),
    retryAppleRevocations: onSchedule({ schedule: 'every 60 minutes', secrets }, () =>
      retryAppleRevocations(dependencies),
    ),
  };
}
