import { GrpcStatus } from 'firebase-admin/firestore';
import { createRefusal } from '../../functions/shared/refusal.js';
import { runTransaction } from '../../functions/shared/transaction.js';

function createFailingFirestore(firstError) {
  return { runTransaction: jest.fn().mockRejectedValueOnce(firstError).mockResolvedValue('done') };
}

function createGrpcError(statusName, message = statusName) {
  return Object.assign(new Error(message), { code: GrpcStatus[statusName] });
}

test.each([
  'ABORTED',
  'CANCELLED',
  'DEADLINE_EXCEEDED',
  'INTERNAL',
  'RESOURCE_EXHAUSTED',
  'UNAUTHENTICATED',
  'UNAVAILABLE',
  'UNKNOWN',
])('retries after %s', async (statusName) => {
  const firestore = createFailingFirestore(createGrpcError(statusName));

  expect(await runTransaction(firestore, jest.fn())).toBe('done');
});

test('retries a transaction that has expired', async () => {
  const error = createGrpcError('INVALID_ARGUMENT', 'The referenced transaction has expired');

  expect(await runTransaction(createFailingFirestore(error), jest.fn())).toBe('done');
});

test('does not retry a refusal', async () => {
  const refusal = createRefusal('resource-exhausted', 'table-limit-reached', 'limit reached');

  await expect(runTransaction(createFailingFirestore(refusal), jest.fn())).rejects.toBe(refusal);
});
