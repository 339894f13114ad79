import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { ADMIN_SDK_VARIABLES, PROJECT_ID } from '../environment.js';

/** Returns the Admin SDK's `auth` and `firestore`, connected to the emulators. */
export function connectAdminSdk() {
  Object.assign(process.env, ADMIN_SDK_VARIABLES);
  const app = getApps()[0] ?? initializeApp({ projectId: PROJECT_ID });
  return { auth: getAuth(app), firestore: getFirestore(app) };
}
