import { randomBytes } from 'node:crypto';
import { Firestore } from 'firebase-admin/firestore';
import { createFunctions } from '../../functions/createFunctions.js';
import { createDevDependencies } from '../backEnd/dependencies.js';
import { runCallable } from '../backEnd/runCallable.js';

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

  function callFunction(userId, name, data) {
    return runCallable(functions[name], userId, data);
  }

  return { projectId, firestore, callFunction };
}
