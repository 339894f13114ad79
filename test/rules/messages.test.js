import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { serverTimestamp, Timestamp } from 'firebase/firestore';
import { ALL_ROLES, createUsersByRole, MEMBER_ROLES, NON_MEMBER_ROLES } from '../support/roles.js';
import * as client from '../support/rules.js';
import { backEnd } from '../support/server.js';

let convention;
let otherConvention;
let users;
let paths;

beforeAll(async () => {
  convention = await backEnd.createConvention();
  otherConvention = await backEnd.createConvention();
  const author = await backEnd.createMember(convention);
  users = { ...(await createUsersByRole(convention)), author };
  paths = {
    messages: `messages/${await backEnd.createMessage(convention, author)}`,
    lfgPosts: `lfgPosts/${(await backEnd.createPost(convention, author)).id}`,
  };
});

function writeMessage(user, fields, messageId = backEnd.createId()) {
  return client.setDocument(user, `messages/${messageId}`, {
    conventionId: convention.id,
    threadId: null,
    userId: (user ?? users.author).userId,
    text: 'Hello',
    sentAt: serverTimestamp(),
    updatedAt: serverTimestamp(),
    deleted: false,
    ...fields,
  });
}

describe.each(['messages', 'lfgPosts'])('%s', (collectionName) => {
  const missingPath = `${collectionName}/${backEnd.createId()}`;

  function listAsRole(role) {
    return client.listDocuments(users[role], collectionName, { conventionId: convention.id });
  }

  test.each(['author', ...MEMBER_ROLES])('lets the %s read and list', async (role) => {
    await assertSucceeds(client.getDocument(users[role], paths[collectionName]));
    await assertSucceeds(listAsRole(role));
  });

  test.each(NON_MEMBER_ROLES)('is hidden from a %s', async (role) => {
    await assertFails(client.getDocument(users[role], paths[collectionName]));
    await assertFails(listAsRole(role));
  });

  test('denies a query that names no convention', async () => {
    await assertFails(client.listDocuments(users.attendee, collectionName));
  });

  test('tells a signed-in user that a document is missing', async () => {
    const snapshot = await client.getDocument(users.attendee, missingPath);

    expect(snapshot.exists()).toBe(false);
  });

  test('does not tell a signed-out user that a document is missing', async () => {
    await assertFails(client.getDocument(null, missingPath));
  });

  test.each(['author', ...ALL_ROLES])('denies an update or deletion by the %s', async (role) => {
    const path = paths[collectionName];

    await assertFails(client.updateDocument(users[role], path, { text: 'Changed' }));
    await assertFails(client.deleteDocument(users[role], path));
  });
});

test('denies creating a post without the callable', async () => {
  const post = { conventionId: convention.id, userId: users.author.userId };

  await assertFails(client.setDocument(users.author, `lfgPosts/${backEnd.createId()}`, post));
});

describe('creating a message', () => {
  test.each([
    ['1 character', 'x'],
    ['1000 characters', 'x'.repeat(1000)],
    ['1000 accented characters', 'é'.repeat(1000)],
    ['500 emoji', '🎲'.repeat(500)],
  ])('accepts %s from a member', async (_, text) => {
    await assertSucceeds(writeMessage(users.author, { text }));
  });

  test.each(NON_MEMBER_ROLES)('denies a %s', async (role) => {
    await assertFails(writeMessage(users[role]));
  });

  test('denies another user as the author', async () => {
    await assertFails(writeMessage(users.attendee, { userId: users.author.userId }));
  });

  test.each([
    ['empty text', { text: '' }],
    ['blank text', { text: ' \n ' }],
    ['1001 characters', { text: 'x'.repeat(1001) }],
    ['501 emoji, which are 1002 UTF-16 code units', { text: '🎲'.repeat(501) }],
    ['text that is not a string', { text: 5 }],
    ['a client’s sentAt', { sentAt: Timestamp.fromMillis(0) }],
    ['a client’s updatedAt', { updatedAt: Timestamp.fromMillis(0) }],
    ['deleted set to true', { deleted: true }],
    ['an announcement flag', { isAnnouncement: true }],
    ['a thread that does not exist', { threadId: 'x'.repeat(20) }],
    ['a threadId that is not an id', { threadId: 'a/b' }],
  ])('denies %s', async (_, fields) => {
    await assertFails(writeMessage(users.author, fields));
  });

  test('denies an id that deleteMessage could not address', async () => {
    await assertFails(writeMessage(users.author, {}, 'short-id'));
  });

  test('denies a repeat', async () => {
    const messageId = backEnd.createId();
    await writeMessage(users.author, {}, messageId);

    await assertFails(writeMessage(users.author, {}, messageId));
  });

  describe.each([
    ['table', (owner) => backEnd.createTable(owner)],
    ['post', (owner) => backEnd.createPost(owner, owner.organizer)],
  ])('in the thread of a %s', (_, createThread) => {
    test('accepts the same convention', async () => {
      const thread = await createThread(convention);

      await assertSucceeds(writeMessage(users.attendee, { threadId: thread.id }));
    });

    test('denies another convention', async () => {
      const thread = await createThread(otherConvention);

      await assertFails(writeMessage(users.attendee, { threadId: thread.id }));
    });
  });
});

describe('while posting is paused', () => {
  beforeAll(() => backEnd.setPostingPaused(convention, true));
  afterAll(() => backEnd.setPostingPaused(convention, false));

  test('denies an attendee’s message', async () => {
    await assertFails(writeMessage(users.attendee));
  });

  test('accepts an organizer’s message', async () => {
    await assertSucceeds(writeMessage(users.organizer));
  });

  test('lets an attendee read', async () => {
    await assertSucceeds(client.getDocument(users.attendee, paths.messages));
  });
});
