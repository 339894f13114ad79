import { listCallableRequests } from '../../dev/benchmark/callables/requests.js';
import { findDocumentPaths } from '../support/findDocumentPaths.js';
import { backEnd } from '../support/server.js';

const ACCESS_REFUSAL_REASONS = ['not-member', 'account-deleted'];

// No other request depends on these, and they would call the BoardGameGeek stand-in.
const LOOKUP_CALLABLES = ['searchGames', 'getGameDetails'];

async function createDeletedOrganizer(convention) {
  const user = await backEnd.createMember(convention);
  await convention.organizer.callFunction('setMemberRole', {
    conventionId: convention.id,
    userId: user.userId,
    role: 'organizer',
  });
  await user.callFunction('deleteAccount');
  return user;
}

async function listSignedInRequests(convention) {
  const members = await backEnd.createMembers(convention, 3);
  const table = await backEnd.createTable(convention);
  const requests = listCallableRequests({
    convention,
    conventionId: convention.id,
    organizerId: convention.organizer.userId,
    userIds: members.map(({ userId }) => userId),
    tableIds: [table.id],
    roomIds: convention.rooms.map(({ id }) => id),
  });
  return requests.filter(({ callerId }) => callerId !== null);
}

test('only the callables that remove the data of a deleted user accept their token', async () => {
  const convention = await backEnd.createConvention({ roomNames: ['Room 1', 'Room 2'] });
  const deletedUser = await createDeletedOrganizer(convention);
  const unrefusedCalls = [];

  for (const { callerId, name, data } of await listSignedInRequests(convention)) {
    const outcome = await deletedUser.callFunction(name, data).then(
      () => 'accepted',
      (error) => error.details?.reason ?? error.message,
    );
    if (!ACCESS_REFUSAL_REASONS.includes(outcome)) unrefusedCalls.push({ name, outcome });
    // The rightful caller's request arranges the state for the next one.
    if (!LOOKUP_CALLABLES.includes(name)) await backEnd.callFunction(callerId, name, data);
  }

  expect(unrefusedCalls).toEqual([
    { name: 'unregisterDevice', outcome: 'accepted' },
    { name: 'deleteAccount', outcome: 'accepted' },
  ]);
  expect(await findDocumentPaths(backEnd, [deletedUser.userId])).toEqual([
    `deletedUsers/${deletedUser.userId}`,
  ]);
});
