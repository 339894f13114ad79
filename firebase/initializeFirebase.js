import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { initializeFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

/** Creates the SDK clients of one Firebase app. `persistence` is where Auth keeps the session. */
export function initializeFirebase({
  options,
  region,
  appName,
  firestoreSettings = {},
  persistence = getReactNativePersistence(AsyncStorage),
}) {
  const app = initializeApp(options, appName);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: initializeFirestore(app, firestoreSettings),
    functions: getFunctions(app, region),
  };
}
