import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
  where,
} from 'firebase/firestore';
import { getClientFirestore } from '../support/rules.js';
import { backEnd } from '../support/server.js';

let convention;
let otherConvention;
let users;
let paths;

beforeAll(async () => {
  convention = await backEnd.createConvention();
  otherConvention = await backEnd.createConvention();
  const [author, member, formerMember] = await backEnd.createMembers(convention, 3);
  await formerMember.callFunction('leaveConvention', { conventionId: convention.id });
  users = {
    author,
    member,
    formerMember,
    organizer: convention.organizer,
    nonMember: otherConvention.organizer,
    signedOut: null,
  };
  paths = {
    messages: `messages/${await backEnd.createMessage(convention, author)}`,
    lfgPosts: `lfgPosts/${(await backEnd.createPost(convention, author)).id}`,
  };
});

function writeMessage(user, fields, messageId = backEnd.createId()) {
  return setDoc(doc(getClientFirestore(user), 'messages', messageId), {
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
  const getReference = (user) => doc(getClientFirestore(user), paths[collectionName]);
  const listDocuments = (user, ...constraints) =>
    getDocs(query(collection(getClientFirestore(user), collectionName), ...constraints));

  test.each(['author', 'member'])('lets the %s read and list', async (userName) => {
    await assertSucceeds(getDoc(getReference(users[userName])));
    await assertSucceeds(
      listDocuments(users[userName], where('conventionId', '==', convention.id)),
    );
  });

  test.each(['nonMember', 'formerMember', 'signedOut'])('is hidden from %s', async (userName) => {
    await assertFails(getDoc(getReference(users[userName])));
    await assertFails(listDocuments(users[userName], where('conventionId', '==', convention.id)));
  });

  test('denies a query that names no convention', async () => {
    await assertFails(listDocuments(users.member));
  });

  test('tells a signed-in user that a document is missing', async () => {
    const reference = doc(getClientFirestore(users.member), collectionName, backEnd.createId());

    expect((await getDoc(reference)).exists()).toBe(false);
  });

  test('does not tell a signed-out user that a document is missing', async () => {
    await assertFails(getDoc(doc(getClientFirestore(null), collectionName, backEnd.createId())));
  });

  test.each(['author', 'member', 'organizer', 'nonMember', 'signedOut'])(
    'denies an update or deletion by the %s',
    async (userName) => {
      await assertFails(updateDoc(getReference(users[userName]), { text: 'Changed' }));
      await assertFails(deleteDoc(getReference(users[userName])));
    },
  );
});

test('denies creating a post without the callable', async () => {
  const reference = doc(getClientFirestore(users.author), 'lfgPosts', backEnd.createId());

  await assertFails(
    setDoc(reference, { conventionId: convention.id, userId: users.author.userId }),
  );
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

  test.each(['nonMember', 'formerMember', 'signedOut'])('denies %s', async (userName) => {
    await assertFails(writeMessage(users[userName]));
  });

  test('denies another user as the author', async () => {
    await assertFails(writeMessage(users.member, { userId: users.author.userId }));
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

      await assertSucceeds(writeMessage(users.member, { threadId: thread.id }));
    });

    test('denies another convention', async () => {
      const thread = await createThread(otherConvention);

      await assertFails(writeMessage(users.member, { threadId: thread.id }));
    });
  });
});

describe('while posting is paused', () => {
  beforeAll(() => backEnd.setPostingPaused(convention, true));
  afterAll(() => backEnd.setPostingPaused(convention, false));

  test('denies an attendee’s message', async () => {
    await assertFails(writeMessage(users.member));
  });

  test('accepts an organizer’s message', async () => {
    await assertSucceeds(writeMessage(users.organizer));
  });

  test('lets an attendee read', async () => {
    await assertSucceeds(getDoc(doc(getClientFirestore(users.member), paths.messages)));
  });
});
