import { onCall, onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { finishSignInSchema, startSignInSchema } from '../../domain/schemas/signIn.js';
import { DELETION_TIMEOUT_SECONDS } from '../account/deleteAccount.js';
import { parseData } from '../shared/callable.js';
import { retryAppleRevocations } from './appleTokens.js';
import { finishSignIn } from './finishSignIn.js';
import { handlePageRequest } from './handlePageRequest.js';
import { purgeSessions } from './sessions.js';
import { startSignIn } from './startSignIn.js';

// These endpoints accept anonymous requests, so the instance count bounds the cost of a flood.
const PUBLIC_OPTIONS = { maxInstances: 10 };

export function createSignInFunctions(dependencies) {
  const secrets = dependencies.secrets.signIn;
  return {
    startSignIn: onCall({ ...PUBLIC_OPTIONS, secrets }, async ({ rawRequest, data }) =>
      startSignIn(dependencies, rawRequest?.ip, parseData(startSignInSchema, data ?? {})),
    ),
    finishSignIn: onCall(PUBLIC_OPTIONS, async ({ data }) =>
      finishSignIn(dependencies, parseData(finishSignInSchema, data ?? {})),
    ),
    signInPage: onRequest(
      { ...PUBLIC_OPTIONS, secrets, timeoutSeconds: DELETION_TIMEOUT_SECONDS },
      (request, response) => handlePageRequest(dependencies, request, response),
    ),
    purgeSignInSessions: onSchedule('every 15 minutes', () => purgeSessions(dependencies)),
    retryAppleRevocations: onSchedule({ schedule: 'every 60 minutes', secrets }, () =>
      retryAppleRevocations(dependencies),
    ),
  };
}
