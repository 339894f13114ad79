import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { App } from './App';
import { initializeFirebase } from './firebase/initializeFirebase';
import { createSystemClock } from './services/clock';
import { readEnvironment } from './services/environment';
import { pickTextFile } from './services/filePicker';
import { createPushService } from './services/pushService';
import { registerReminderTask } from './services/reminderTask';

const { firebaseOptions, region, config } = readEnvironment();

const services = {
  ...initializeFirebase({ options: firebaseOptions, region }),
  storage: AsyncStorage,
  clock: createSystemClock(),
  config,
  pickTextFile,
  pushService: createPushService({ storage: AsyncStorage }),
};

// A background push loads this module without rendering, so the task is defined here.
registerReminderTask(services).catch(console.error);
registerRootComponent(() => <App services={services} />);
