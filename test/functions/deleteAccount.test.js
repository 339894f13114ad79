import { getMembershipId } from '../../domain/ids.js';
import { backEnd, expectRefusal } from '../support/server.js';

const { createConvention, createMember, createMembers, createTable, getRecord, listRecords } =
  backEnd;

function getMembership(convention, { userId }) {
  return getRecord(`memberships/${getMembershipId(convention.id, userId)}`);
}

test('refuses a signed-out caller', async () => {
  await expectRefusal(backEnd.callFunction(null, 'deleteAccount'), 'signed-out');
});

test('names an invalid eraseMessages', async () => {
  const user = await backEnd.createUser();

  const call = user.callFunction('deleteAccount', { eraseMessages: 'yes' });

  await expectRefusal(call, 'invalid-field', { field: 'eraseMessages' });
});

test.each([true, false])('deletes the Auth user when hasProfile is %s', async (hasProfile) => {
  const user = await backEnd.createUser({ hasProfile });

  await user.callFunction('deleteAccount');

  await expect(backEnd.dependencies.auth.getUser(user.userId)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});

test('succeeds when repeated', async () => {
  const user = await backEnd.createUser();
  await user.callFunction('deleteAccount');

  await expect(user.callFunction('deleteAccount')).resolves.toBeUndefined();
});

test('succeeds when a concurrent deletion removes the Auth user first', async () => {
  const user = await backEnd.createUser();
  const { auth } = backEnd.dependencies;
  const staleResult = await auth.getUsers([{ uid: user.userId }]);
  await auth.deleteUser(user.userId);
  jest.spyOn(auth, 'getUsers').mockResolvedValue(staleResult);

  await expect(user.callFunction('deleteAccount')).resolves.toBeUndefined();
});

describe('for a member', () => {
  let convention;
  let user;

  beforeAll(async () => {
    convention = await createConvention();
  });
  beforeEach(async () => {
    user = await createMember(convention);
  });

  test('gives their seat to the first reserve, who is told', async () => {
    const reserve = await createMember(convention);
    const table = await createTable(convention, { seats: 1, players: [user, reserve] });

    await user.callFunction('deleteAccount');

    expect(await listRecords('signups', { tableId: table.id })).toMatchObject([
      { userId: reserve.userId, kind: 'seated' },
    ]);
    expect(await listRecords('notifications', { userId: reserve.userId })).toMatchObject([
      { type: 'promoted' },
    ]);
  });

  test('cancels the table that they host and tells its players', async () => {
    const player = await createMember(convention);
    const table = await createTable(convention, { host: user, players: [player] });

    await user.callFunction('deleteAccount');

    expect(await getRecord(`tables/${table.id}`)).toMatchObject({ status: 'cancelled' });
    expect(await listRecords('notifications', { userId: player.userId })).toMatchObject([
      { type: 'table-cancelled' },
    ]);
  });

  test('leaves their finished table finished', async () => {
    const table = await createTable(convention, { host: user });
    await backEnd.setTableFields(table.id, { status: 'finished' });

    await user.callFunction('deleteAccount');

    expect(await getRecord(`tables/${table.id}`)).toMatchObject({
      status: 'finished',
      hostId: null,
    });
  });

  test('removes their posts', async () => {
    const { id: postId } = await backEnd.createPost(convention, user);

    await user.callFunction('deleteAccount');

    expect(await getRecord(`lfgPosts/${postId}`)).toBeNull();
  });

  test.each([
    { eraseMessages: false, expected: { userId: null, text: 'Hello', deleted: false } },
    { eraseMessages: true, expected: { userId: null, text: '', deleted: true } },
  ])(
    'anonymizes their messages with eraseMessages $eraseMessages',
    async ({ eraseMessages, expected }) => {
      const messageId = await backEnd.createMessage(convention, user);

      await user.callFunction('deleteAccount', { eraseMessages });

      const message = await getRecord(`messages/${messageId}`);
      expect(message).toMatchObject(expected);
      expect(message.updatedAt).toBeGreaterThan(message.sentAt);
    },
  );
});

describe('for an organizer', () => {
  test('makes the member who joined first the organizer when no other exists', async () => {
    const convention = await createConvention();
    const firstMember = await createMember(convention);
    await createMember(convention);

    await convention.organizer.callFunction('deleteAccount');

    expect(await getMembership(convention, firstMember)).toMatchObject({ role: 'organizer' });
    expect(await getRecord(`conventions/${convention.id}`)).toMatchObject({
      organizerIds: [firstMember.userId],
    });
  });

  test('promotes nobody when another organizer exists', async () => {
    const convention = await createConvention();
    await createMember(convention);
    const { userId } = await createMember(convention);
    await convention.organizer.callFunction('setMemberRole', {
      conventionId: convention.id,
      userId,
      role: 'organizer',
    });

    await convention.organizer.callFunction('deleteAccount');

    expect(await getRecord(`conventions/${convention.id}`)).toMatchObject({
      organizerIds: [userId],
    });
  });

  test('keeps an organizer when both organizers delete their accounts at once', async () => {
    const convention = await createConvention();
    const [coOrganizer, attendee] = await createMembers(convention, 2);
    await convention.organizer.callFunction('setMemberRole', {
      conventionId: convention.id,
      userId: coOrganizer.userId,
      role: 'organizer',
    });

    await Promise.all(
      [convention.organizer, coOrganizer].map((user) => user.callFunction('deleteAccount')),
    );

    expect(await getRecord(`conventions/${convention.id}`)).toMatchObject({
      organizerIds: [attendee.userId],
    });
  });

  test('deletes a convention that has no other member', async () => {
    const convention = await createConvention();

    await convention.organizer.callFunction('deleteAccount');

    expect(await getRecord(`conventions/${convention.id}`)).toBeNull();
    expect(await listRecords('rooms', { conventionId: convention.id })).toEqual([]);
  });
});
