import { backEnd } from '../support/server.js';

/** Renames `user` and returns the trigger's event. */
async function renameUser({ userId }, displayName) {
  const reference = backEnd.firestore.doc(`users/${userId}`);
  const before = await reference.get();
  await reference.update({ displayName });
  return { params: { userId }, data: { before, after: await reference.get() } };
}

function listMemberships({ userId }) {
  return backEnd.listRecords('memberships', { userId });
}

test('copies a new name and its search form to every membership', async () => {
  const user = await backEnd.createMember(await backEnd.createConvention());
  await backEnd.createConvention({ organizer: user });

  await backEnd.functions.copyDisplayName.run(await renameUser(user, 'Zoë Ångström'));

  const names = {
    displayName: 'Zoë Ångström',
    searchName: 'zoe angstrom',
    searchPrefixes: expect.arrayContaining(['zoe', 'angstrom']),
  };
  expect(await listMemberships(user)).toMatchObject([names, names]);
});

test('keeps the latest name when the events arrive in reverse order', async () => {
  const user = await backEnd.createMember(await backEnd.createConvention());
  const firstEvent = await renameUser(user, 'First');
  const secondEvent = await renameUser(user, 'Second');

  await backEnd.functions.copyDisplayName.run(secondEvent);
  await backEnd.functions.copyDisplayName.run(firstEvent);

  expect(await listMemberships(user)).toMatchObject([{ displayName: 'Second' }]);
});

test('writes nothing when the event arrives after the account is deleted', async () => {
  const user = await backEnd.createMember(await backEnd.createConvention());
  const event = await renameUser(user, 'Renamed');
  await user.callFunction('deleteAccount');

  await backEnd.functions.copyDisplayName.run(event);

  expect(await listMemberships(user)).toEqual([]);
});
