import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { Agent } from 'node:http';
import { ADMIN_SDK_VARIABLES, PROJECT_ID } from '../../dev/environment.js';
import { BGG_STAND_IN_CONFIG } from '../../dev/standIns/bggConfig.js';
import { createStandInSignInConfig } from '../../dev/standIns/identity/config.js';
import { createFunctions } from '../../functions/createFunctions.js';
import { toDocument, toRecord, toRecords } from '../../functions/shared/records.js';
import { createChatFixtures } from './chatFixtures.js';
import { createFixtures } from './fixtures.js';

function getProjectApp(projectId) {
  const existingApp = getApps().find(({ name }) => name === projectId);
  // The Auth emulator closes an idle connection, and the SDK does not retry a write to a closed one.
  const httpAgent = new Agent({ keepAlive: false });
  return existingApp ?? initializeApp({ projectId, httpAgent }, projectId);
}

/** Returns the id of a new, empty project on the emulators, in which no trigger fires. */
export function createProjectId() {
  return `${PROJECT_ID}-${randomUUID().slice(0, 8)}`;
}

/** Connects to `projectId` on the emulators and runs the real functions in this process. */
export function createBackEnd(projectId = createProjectId(), authProjectId = projectId) {
  Object.assign(process.env, ADMIN_SDK_VARIABLES);
  const firestore = getFirestore(getProjectApp(projectId));
  const dependencies = {
    firestore,
    auth: getAuth(getProjectApp(authProjectId)),
    getNow: () => Date.now(),
    getBggConfig: () => BGG_STAND_IN_CONFIG,
    getSignInConfig: createStandInSignInConfig,
    secrets: { bgg: [], push: [], signIn: [] },
  };
  const functions = createFunctions(dependencies);

  const backEnd = {
    projectId,
    dependencies,
    firestore,
    functions,

    createId: () => firestore.collection('ids').doc().id,

    /** Calls the callable `name` as `userId`, or signed out when `userId` is null. */
    callFunction: (userId, name, data) =>
      functions[name].run({ auth: userId ? { uid: userId, token: {} } : undefined, data }),

    getRecord: async (path) => toRecord(await firestore.doc(path).get()),

    /** Returns the records of `collectionName` whose fields equal those of `filters`. */
    async listRecords(collectionName, filters) {
      const query = Object.entries(filters).reduce(
        (filteredQuery, [field, value]) => filteredQuery.where(field, '==', value),
        firestore.collection(collectionName),
      );
      return toRecords(await query.get());
    },

    /** Merges `fields` into the document at `path`, to arrange a state that no callable allows. */
    setFields: (path, fields) => firestore.doc(path).set(toDocument(fields), { merge: true }),
  };
  return { ...backEnd, ...createFixtures(backEnd), ...createChatFixtures(backEnd) };
}
