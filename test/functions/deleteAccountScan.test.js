import uniq from 'lodash/uniq.js';
import { findDocumentPaths } from '../support/findDocumentPaths.js';
import { backEnd } from '../support/server.js';

const { createConvention, createMember, createMessage, createPost, createTable } = backEnd;

/** Writes a message, runs its trigger and returns its id. */
async function sendThreadMessage(convention, author, threadId) {
  const messageId = await createMessage(convention, author, { threadId });
  const data = await backEnd.firestore.doc(`messages/${messageId}`).get();
  await backEnd.functions.notifyThread.run({ data, params: { messageId } });
  return messageId;
}

async function addTableActivity(convention, user, friend) {
  await createTable(convention, { host: user, hostPlays: true, players: [friend] });
  const finishedTable = await createTable(convention, { host: user, players: [friend] });
  await backEnd.setTableFields(finishedTable.id, { status: 'finished' });

  const joinTable = () => createTable(convention, { host: friend, players: [user] });
  await joinTable();
  await friend.callFunction('cancelTable', { tableId: (await joinTable()).id });
  const { id: tableId } = await joinTable();
  await friend.callFunction('removePlayer', {
    tableId,
    signupId: (await backEnd.getSignup(tableId, user.userId)).id,
  });
}

async function addChatActivity(convention, user, friend) {
  const conventionId = convention.id;
  await createPost(convention, user);
  const { id: postId } = await createPost(convention, friend);
  const messageId = await sendThreadMessage(convention, user, postId);

  await user.callFunction('createAnnouncement', {
    conventionId,
    messageId: backEnd.createId(),
    text: 'Welcome',
  });
  await user.callFunction('createReport', {
    conventionId,
    targetKind: 'post',
    targetId: postId,
    category: 'spam',
  });
  await friend.callFunction('createReport', {
    conventionId,
    targetKind: 'message',
    targetId: messageId,
    category: 'spam',
  });
  await friend.callFunction('createReport', {
    conventionId,
    targetKind: 'member',
    targetId: user.userId,
    category: 'harassment',
  });
  await backEnd.setFields(`users/${friend.userId}`, { blockedUserIds: [user.userId] });
}

async function addOrganizerActivity(convention, user, friend) {
  const target = { conventionId: convention.id, importId: backEnd.createId() };
  const row = {
    gameTitle: 'Azul',
    roomName: 'Library',
    startAt: convention.getInstant('18:00'),
    durationMin: 60,
    seats: 4,
    occurrenceIndex: 0,
  };
  await user.callFunction('importTables', { ...target, rows: [row], fileName: 'programme.csv' });
  await user.callFunction('finishImport', target);

  const { id: tableId } = await createTable(convention, { host: user, gameBggId: 13 });
  await user.callFunction('seatWalkIn', { tableId, guestId: backEnd.createId(), guestName: 'Ada' });
  await user.callFunction('updateTable', { tableId, note: 'Bring a pencil' });
  await user.callFunction('transferTable', { tableId, hostId: friend.userId });

  const { id: postId } = await createPost(convention, user);
  await sendThreadMessage(convention, friend, postId);
  await createTable(convention, { host: user, postId });
}

async function addDeletedConvention(user) {
  const name = 'Meeple Days';
  const { id: conventionId } = await createConvention({ organizer: user, name });
  await user.callFunction('deleteConvention', { conventionId, name });
}

async function addFormerMemberships(user) {
  const [leftConvention, removedConvention] = await Promise.all([
    createConvention(),
    createConvention(),
  ]);
  await user.callFunction('joinConvention', { joinCode: leftConvention.joinCode });
  await user.callFunction('leaveConvention', { conventionId: leftConvention.id });
  await user.callFunction('joinConvention', { joinCode: removedConvention.joinCode });
  await removedConvention.organizer.callFunction('removeMember', {
    conventionId: removedConvention.id,
    userId: user.userId,
  });
}

test('leaves the uid, name and contact note in no document except a marker that expires', async () => {
  const profile = { displayName: 'Quillon Vex', contactNote: 'Wears a teal hat' };
  const user = await backEnd.createUser(profile);
  const convention = await createConvention({ organizer: user });
  const friend = await createMember(convention);
  await addTableActivity(convention, user, friend);
  await addChatActivity(convention, user, friend);
  await addOrganizerActivity(convention, user, friend);
  await addFormerMemberships(user);
  await addDeletedConvention(user);
  await user.callFunction('registerDevice', {
    token: backEnd.createId(),
    platform: 'ios',
    uses24HourClock: true,
  });
  const personalTexts = [user.userId, user.email, profile.displayName, profile.contactNote];
  const pathsBefore = await findDocumentPaths(backEnd, personalTexts);

  await user.callFunction('deleteAccount');

  expect(uniq(pathsBefore.map((path) => path.split('/')[0]))).toEqual(
    expect.arrayContaining([
      'broadcasts',
      'conventions',
      'deletedConventions',
      'deviceTokens',
      'lfgPosts',
      'memberships',
      'messages',
      'notifications',
      'rateLimits',
      'reminderRefreshes',
      'reports',
      'signups',
      'tables',
      'threadParticipants',
      'users',
    ]),
  );
  const markerPath = `deletedUsers/${user.userId}`;
  expect(await findDocumentPaths(backEnd, personalTexts)).toEqual([markerPath]);
  expect((await backEnd.getRecord(markerPath)).expiresAt).toBeGreaterThan(Date.now());
});
