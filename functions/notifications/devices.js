import groupBy from 'lodash/groupBy.js';
import { LIMITS } from '../../domain/limits.js';
import { readRecord, requireProfile } from '../shared/access.js';
import { readRecordsById } from '../shared/bulkReads.js';
import { runTransaction } from '../shared/transaction.js';

// `deviceTokens/{userId}` holds all of a user's devices, oldest first, so that a broadcast reads
// them by id. `tokens` repeats their tokens, because a query cannot match a field inside an array.

async function readOtherDevices(firestore, transaction, userId, excludedTokens) {
  const record = await readRecord(transaction, firestore.doc(`deviceTokens/${userId}`));
  return (record?.devices ?? []).filter(({ token }) => !excludedTokens.includes(token));
}

function writeDevices(firestore, transaction, userId, devices) {
  const reference = firestore.doc(`deviceTokens/${userId}`);
  if (devices.length === 0) transaction.delete(reference);
  else transaction.set(reference, { userId, devices, tokens: devices.map(({ token }) => token) });
}

function deleteTokens(firestore, userId, tokens) {
  return runTransaction(firestore, async (transaction) => {
    const devices = await readOtherDevices(firestore, transaction, userId, tokens);
    writeDevices(firestore, transaction, userId, devices);
  });
}

/** Makes `userId` the only owner of `device.token`. Past the limit, the oldest device goes. */
export async function registerDevice({ firestore }, userId, device) {
  const { token } = device;
  await runTransaction(firestore, async (transaction) => {
    await requireProfile(firestore, transaction, userId);
    const devices = [...(await readOtherDevices(firestore, transaction, userId, [token])), device];
    writeDevices(firestore, transaction, userId, devices.slice(-LIMITS.deviceCount));
  });

  const { docs: owners } = await firestore
    .collection('deviceTokens')
    .where('tokens', 'array-contains', token)
    .get();
  const formerOwners = owners.filter(({ id }) => id !== userId);
  await Promise.all(formerOwners.map(({ id }) => deleteTokens(firestore, id, [token])));
}

export async function unregisterDevice({ firestore }, userId, { token }) {
  await deleteTokens(firestore, userId, [token]);
}

/** Returns the devices of `userIds`, each with its `userId` and an `id` unique in the result. */
export async function listDevices(firestore, userIds) {
  const records = await readRecordsById(firestore, 'deviceTokens', userIds);
  return records.flatMap(({ userId, devices }) =>
    devices.map((device, index) => ({ ...device, userId, id: `${userId}_${index}` })),
  );
}

export async function deleteDevices(firestore, devices) {
  await Promise.all(
    Object.entries(groupBy(devices, 'userId')).map(([userId, userDevices]) => {
      const tokens = userDevices.map(({ token }) => token);
      return deleteTokens(firestore, userId, tokens);
    }),
  );
}
