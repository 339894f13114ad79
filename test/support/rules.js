import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  setLogLevel,
  updateDoc,
  where,
} from 'firebase/firestore';
import { readFileSync } from 'node:fs';
import { LOOPBACK_HOST, PORTS } from '../../dev/environment.js';
import { waitUntilSocketsClose } from './openSockets.js';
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

afterAll(async () => {
  await environment.cleanup();
  await waitUntilSocketsClose();
});

/** Returns a Firestore client to which the rules apply, as `user` or, for null, signed out. */
export function getClientFirestore(user) {
  const context = user
    ? environment.authenticatedContext(user.userId)
    : environment.unauthenticatedContext();
  return context.firestore();
}

// Each function below makes one request through that client.

export function getDocument(user, path) {
  return getDoc(doc(getClientFirestore(user), path));
}

/** Lists the documents whose fields equal those of `filters`. */
export function listDocuments(user, collectionName, filters = {}) {
  const constraints = Object.entries(filters).map(([field, value]) => where(field, '==', value));
  return getDocs(query(collection(getClientFirestore(user), collectionName), ...constraints));
}

export function setDocument(user, path, fields) {
  return setDoc(doc(getClientFirestore(user), path), fields);
}

export function updateDocument(user, path, fields) {
  return updateDoc(doc(getClientFirestore(user), path), fields);
}

export function deleteDocument(user, path) {
  return deleteDoc(doc(getClientFirestore(user), path));
}
