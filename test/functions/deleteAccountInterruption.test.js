import { Transaction } from 'firebase-admin/firestore';
import { backEnd } from '../support/server.js';

const MESSAGE_COUNT = 3000;

async function countMessages(field, value) {
  const query = backEnd.firestore.collection('messages').where(field, '==', value);
  return (await query.count().get()).data().count;
}

/** Starts a deletion of `user` that fails after `writeCount` updates of messages. */
async function interruptDeletion(user, data, writeCount) {
  const { update } = Transaction.prototype;
  let remainingCount = writeCount;
  const spy = jest.spyOn(Transaction.prototype, 'update');
  spy.mockImplementation(function updateUntilLimit(reference, fields) {
    if (reference.parent.id === 'messages') remainingCount -= 1;
    if (remainingCount < 0) throw new Error('interrupted');
    return update.call(this, reference, fields);
  });
  await expect(user.callFunction('deleteAccount', data)).rejects.toThrow('interrupted');
  spy.mockRestore();
}

async function createAuthor(messageCount) {
  const convention = await backEnd.createConvention();
  const user = await backEnd.createMember(convention);
  const messageIds = await backEnd.createMessages(convention, user, messageCount);
  return { user, messageIds };
}

test('a retry finishes a deletion interrupted among thousands of messages', async () => {
  const { user } = await createAuthor(MESSAGE_COUNT);
  await interruptDeletion(user, {}, MESSAGE_COUNT / 2);
  const remainingCount = await countMessages('userId', user.userId);

  await user.callFunction('deleteAccount');

  expect(remainingCount).toBeGreaterThan(0);
  expect(remainingCount).toBeLessThan(MESSAGE_COUNT);
  expect(await countMessages('userId', user.userId)).toBe(0);
  expect(await backEnd.getRecord(`users/${user.userId}`)).toBeNull();
});

test('a retry keeps the first request to erase messages', async () => {
  const { user, messageIds } = await createAuthor(1);
  await interruptDeletion(user, { eraseMessages: true }, 0);

  await user.callFunction('deleteAccount', { eraseMessages: false });

  expect(await backEnd.getRecord(`messages/${messageIds[0]}`)).toMatchObject({ text: '' });
});

test('the scheduled job finishes a deletion that nobody retries', async () => {
  const { user } = await createAuthor(1);
  await interruptDeletion(user, {}, 0);

  await backEnd.functions.resumeAccountDeletions.run({});

  expect(await backEnd.getRecord(`users/${user.userId}`)).toBeNull();
  expect(await backEnd.getRecord(`deletedUsers/${user.userId}`)).toMatchObject({
    isPending: false,
  });
});

test('the scheduled job deletes an account for which the operator wrote a marker', async () => {
  const user = await backEnd.createUser();
  await backEnd.setFields(`deletedUsers/${user.userId}`, { isPending: true });

  await backEnd.functions.resumeAccountDeletions.run({});

  expect(await backEnd.getRecord(`users/${user.userId}`)).toBeNull();
  expect(await backEnd.getRecord(`deletedUsers/${user.userId}`)).toHaveProperty('expiresAt');
});
