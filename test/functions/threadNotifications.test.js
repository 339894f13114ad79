import { Query, Transaction } from 'firebase-admin/firestore';
import { backEnd, expectRefusal } from '../support/server.js';

let convention;
let owner;
let first;
let second;

beforeEach(async () => {
  convention = await backEnd.createConvention();
  [owner, first, second] = await backEnd.createMembers(convention, 3);
});

async function runTrigger(messageId) {
  const data = await backEnd.firestore.doc(`messages/${messageId}`).get();
  await backEnd.functions.notifyThread.run({ data, params: { messageId } });
}

async function sendMessage(author, thread) {
  const messageId = await backEnd.createMessage(convention, author, { threadId: thread.id });
  await runTrigger(messageId);
  return messageId;
}

async function listRecipientIds(filters) {
  const notifications = await backEnd.listRecords('notifications', filters);
  return notifications.map(({ userId }) => userId).sort();
}

async function expectRecipients(messageId, users) {
  expect(await listRecipientIds({ 'params.messageId': messageId })).toEqual(
    users.map(({ userId }) => userId).sort(),
  );
}

describe('in a post’s thread', () => {
  let post;

  beforeEach(async () => {
    post = await backEnd.createPost(convention, owner);
  });

  test('notifies the post’s author of an answer', async () => {
    const messageId = await sendMessage(first, post);

    expect(await backEnd.listRecords('notifications', { threadId: post.id })).toMatchObject([
      {
        userId: owner.userId,
        type: 'thread-message',
        params: { threadKind: 'post', title: 'Azul', messageId, actorId: first.userId },
      },
    ]);
  });

  test('notifies those who answered earlier, but not the sender', async () => {
    await sendMessage(first, post);
    await sendMessage(second, post);

    await expectRecipients(await sendMessage(second, post), [owner, first]);
  });

  test('counts each responder once, and not the author', async () => {
    for (const author of [first, first, owner, second]) await sendMessage(author, post);

    expect(await backEnd.getRecord(`lfgPosts/${post.id}`)).toMatchObject({ responderCount: 2 });
  });

  test('changes nothing when the trigger runs twice', async () => {
    const messageId = await sendMessage(first, post);

    await runTrigger(messageId);

    await expectRecipients(messageId, [owner]);
    expect(await backEnd.getRecord(`lfgPosts/${post.id}`)).toMatchObject({ responderCount: 1 });
  });

  test('skips a recipient who blocked the sender', async () => {
    await sendMessage(first, post);
    await backEnd.setFields(`users/${owner.userId}`, { blockedUserIds: [second.userId] });

    await expectRecipients(await sendMessage(second, post), [first]);
  });

  test('skips a recipient who left the convention', async () => {
    await sendMessage(first, post);
    await first.callFunction('leaveConvention', { conventionId: convention.id });

    await expectRecipients(await sendMessage(second, post), [owner]);
  });

  test('sends nothing for a message that was deleted before the trigger ran', async () => {
    const messageId = await backEnd.createMessage(convention, first, { threadId: post.id });
    await first.callFunction('deleteMessage', { messageId });

    await runTrigger(messageId);

    await expectRecipients(messageId, []);
  });

  test('reads as many documents in a long thread as in a short one', async () => {
    async function countQueriedDocuments() {
      const spies = [jest.spyOn(Transaction.prototype, 'get'), jest.spyOn(Query.prototype, 'get')];
      await sendMessage(first, post);
      const results = spies.flatMap((spy) => spy.mock.results.map(({ value }) => value));
      jest.restoreAllMocks();
      return (await Promise.all(results)).reduce((total, { size }) => total + size, 0);
    }
    await sendMessage(first, post);
    const shortThreadCount = await countQueriedDocuments();

    for (let index = 0; index < 10; index += 1) await sendMessage(first, post);

    expect(await countQueriedDocuments()).toBe(shortThreadCount);
  });

  test('opening a table closes the post and tells those who answered', async () => {
    await sendMessage(first, post);

    const table = await backEnd.createTable(convention, { host: owner, postId: post.id });

    expect(await backEnd.getRecord(`lfgPosts/${post.id}`)).toMatchObject({
      status: 'closed',
      tableId: table.id,
    });
    expect(await listRecipientIds({ type: 'post-table-opened', tableId: table.id })).toEqual([
      first.userId,
    ]);
  });

  test('refuses to open a table from another user’s post', async () => {
    const call = backEnd.createTable(convention, { host: first, postId: post.id });

    await expectRefusal(call, 'not-author');
  });
});

describe('in a table’s thread', () => {
  let table;

  beforeEach(async () => {
    table = await backEnd.createTable(convention, {
      host: owner,
      seats: 1,
      players: [first, second],
    });
  });

  test('sends the host’s message to seated and reserve players', async () => {
    await expectRecipients(await sendMessage(owner, table), [first, second]);
  });

  test('sends a player’s message to the host, and not to silent players', async () => {
    await expectRecipients(await sendMessage(first, table), [owner]);
  });

  test('treats an organizer as the host of a table that has none', async () => {
    await backEnd.setTableFields(table.id, { hostId: null });

    await expectRecipients(await sendMessage(convention.organizer, table), [first, second]);
  });
});

test('sends nothing for a message in the main channel', async () => {
  await expectRecipients(await sendMessage(first, { id: null }), []);
});
