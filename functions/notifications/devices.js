import { createHash } from 'node:crypto';
import reject from 'lodash/reject.js';
import sortBy from 'lodash/sortBy.js';
import { LIMITS } from '../../domain/limits.js';
import { readRecord, requireProfile } from '../shared/access.js';
import { readRecordsByField } from '../shared/bulkReads.js';
import { toDocument } from '../shared/records.js';
import { runTransaction } from '../shared/transaction.js';

/** The id depends only on `token`, so that a token has one owner at a time. */
function getDeviceReference(firestore, token) {
  return firestore.doc(`deviceTokens/${createHash('sha256').update(token).digest('hex')}`);
}

/** Assigns `device.token` to `userId`. Past the limit, the least recently registered device goes. */
export async function registerDevice({ firestore, getNow }, userId, device) {
  const reference = getDeviceReference(firestore, device.token);
  const otherDevices = reject(await listDevices(firestore, [userId]), { id: reference.id });
  const excessDevices = sortBy(otherDevices, 'registeredAt').slice(0, 1 - LIMITS.deviceCount);
  await runTransaction(firestore, async (transaction) => {
    await requireProfile(firestore, transaction, userId);
    for (const { token } of excessDevices) transaction.delete(getDeviceReference(firestore, token));
    transaction.set(reference, toDocument({ ...device, userId, registeredAt: getNow() }));
  });
}

/** Deletes `token`, unless another account has registered it since. */
export async function unregisterDevice({ firestore }, userId, { token }) {
  const reference = getDeviceReference(firestore, token);
  await runTransaction(firestore, async (transaction) => {
    const device = await readRecord(transaction, reference);
    if (device?.userId === userId) transaction.delete(reference);
  });
}

export function listDevices(firestore, userIds) {
  return readRecordsByField(firestore, 'deviceTokens', 'userId', userIds);
}

export async function deleteDevices(firestore, devices) {
  const batch = firestore.batch();
  for (const { token } of devices) batch.delete(getDeviceReference(firestore, token));
  await batch.commit();
}
