import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { browserLocalPersistence, connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { Platform } from 'react-native';
import { initializeFirebase } from '../../firebase/initializeFirebase';
import { createSystemClock } from '../../services/clock';
import { pickTextFile } from '../../services/filePicker';
import { PORTS, REGION } from '../environment';
import { pickBrowserTextFile } from '../standIns/browserFilePicker';
import { createFakePushService } from '../standIns/pushDevice';

const isBrowser = Platform.OS === 'web';

/** The back end runs on the computer that served the bundle. */
export const BACK_END_HOST = isBrowser
  ? window.location.hostname
  : Constants.expoConfig.hostUri.split(':')[0];

/** `pushOptions` are the options of createFakePushService. */
export function createDevServices(projectId, pushOptions) {
  const { auth, firestore, functions } = initializeFirebase({
    options: { projectId, apiKey: 'demo-api-key' },
    region: REGION,
    persistence: isBrowser ? browserLocalPersistence : undefined,
  });
  connectAuthEmulator(auth, `http://${BACK_END_HOST}:${PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, BACK_END_HOST, PORTS.firestore);
  connectFunctionsEmulator(functions, BACK_END_HOST, PORTS.functions);
  return {
    auth,
    firestore,
    functions,
    storage: AsyncStorage,
    clock: createSystemClock(),
    config: { operatorEmail: 'help@tablecall.example', bggLogoUrl: null },
    pickTextFile: isBrowser ? pickBrowserTextFile : pickTextFile,
    pushService: createFakePushService(pushOptions),
  };
}
