import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { readFileSync } from 'node:fs';
import { LOOPBACK_HOST, PORTS } from '../../dev/environment.js';
import { backEnd } from './server.js';

let environment;

beforeAll(async () => {
  // The SDK logs every denied write, which these tests cause on purpose.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: backEnd.projectId,
    firestore: {
      host: LOOPBACK_HOST,
      port: PORTS.firestore,
      rules: readFileSync('firestore.rules', 'utf8'),
    },
  });
});

afterAll(() => environment.cleanup());

/** Returns a Firestore client to which the rules apply, as `user` or, for null, signed out. */
export function getClientFirestore(user) {
  const context = user
    ? environment.authenticatedContext(user.userId)
    : environment.unauthenticatedContext();
  return context.firestore();
}
