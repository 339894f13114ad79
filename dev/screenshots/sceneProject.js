import { randomBytes } from 'node:crypto';
import { Firestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { createFunctions } from '../../functions/createFunctions.js';
import { createDevDependencies } from '../backEnd/dependencies.js';

/**
 * Creates a project in the Firestore emulator for one scene. After each write the emulator runs
 * every listener of a project over all its documents, so scenes that share one slow each other
 * down. The Functions emulator serves only the main project, so the callables run in this process.
 */
export function createSceneProject() {
  const projectId = `demo-scene-${randomBytes(6).toString('hex')}`;
  const dependencies = createDevDependencies();
  const firestore = new Firestore({ projectId });
  const functions = createFunctions({ ...dependencies, firestore });

  /** Returns the `{ status, json }` of the callable protocol's response. */
  async function callFunction(userId, name, data) {
    try {
      const result = await functions[name].run({ auth: { uid: userId }, data });
      return { status: 200, json: { result: result ?? null } };
    } catch (error) {
      if (!(error instanceof HttpsError)) console.error(`${name} failed:`, error);
      const httpsError =
        error instanceof HttpsError ? error : new HttpsError('internal', 'INTERNAL');
      return { status: httpsError.httpErrorCode.status, json: { error: httpsError.toJSON() } };
    }
  }

  return { projectId, firestore, callFunction };
}
