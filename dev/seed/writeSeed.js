import { disableTriggers, enableTriggers } from '../backEnd/triggers.js';
import { TEST_LOGINS } from '../testLogins.js';
import { writeRecords } from './writeRecords.js';

/** Writes `records` to the emulators, with an Auth user for each test login. */
export async function writeSeed({ auth, firestore }, { ids }, records) {
  await disableTriggers();
  await writeRecords(firestore, records);
  for (const { person } of Object.values(TEST_LOGINS)) {
    const email = `${person}@tablecall.example`;
    await auth.createUser({ uid: ids.getUserId(person), email, emailVerified: true });
  }
  await enableTriggers();
}
