import { LIMITS } from '../../domain/limits.js';
import { listDevices } from '../../functions/notifications/devices.js';
import { registerDevice } from '../support/pushGateway.js';
import { backEnd, expectRefusal } from '../support/server.js';

async function listTokens({ userId }) {
  const devices = await listDevices(backEnd.firestore, [userId]);
  return devices.map(({ token }) => token);
}

test.each(['registerDevice', 'unregisterDevice', 'listUpcomingGames'])(
  '%s refuses a signed-out caller',
  (name) => expectRefusal(backEnd.callFunction(null, name, {}), 'signed-out'),
);

test.each([
  ['token', ''],
  ['token', 'a/b'],
  ['token', 'a'.repeat(4097)],
  ['platform', 'web'],
  ['uses24HourClock', 'yes'],
])('registerDevice names an invalid %s', async (field, value) => {
  const user = await backEnd.createUser();

  await expectRefusal(registerDevice(user, { [field]: value }), 'invalid-field', { field });
});

test('a deleted account cannot register a device', async () => {
  const user = await backEnd.createUser();
  await backEnd.setFields(`deletedUsers/${user.userId}`, { expiresAt: Date.now() });

  await expectRefusal(registerDevice(user), 'account-deleted');
});

test('a repeated registration stores one device', async () => {
  const user = await backEnd.createUser();
  const device = await registerDevice(user);

  await registerDevice(user, device);

  expect(await listTokens(user)).toEqual([device.token]);
});

test('a token belongs to the account that registered it last', async () => {
  const [firstUser, secondUser] = await Promise.all([backEnd.createUser(), backEnd.createUser()]);
  const device = await registerDevice(firstUser);

  await registerDevice(secondUser, device);

  expect(await listTokens(firstUser)).toEqual([]);
  expect(await listTokens(secondUser)).toEqual([device.token]);
});

test('a device past the limit replaces the least recently registered one', async () => {
  const user = await backEnd.createUser();
  const oldestDevice = await registerDevice(user);

  for (let index = 0; index < LIMITS.deviceCount; index += 1) await registerDevice(user);

  const tokens = await listTokens(user);
  expect(tokens).toHaveLength(LIMITS.deviceCount);
  expect(tokens).not.toContain(oldestDevice.token);
});

test('unregistering removes only that device, and can be repeated', async () => {
  const user = await backEnd.createUser();
  const phone = await registerDevice(user);
  const tablet = await registerDevice(user);

  await user.callFunction('unregisterDevice', { token: phone.token });
  await user.callFunction('unregisterDevice', { token: phone.token });

  expect(await listTokens(user)).toEqual([tablet.token]);
});

test('a user cannot unregister the token of another account', async () => {
  const [owner, otherUser] = await Promise.all([backEnd.createUser(), backEnd.createUser()]);
  const { token } = await registerDevice(owner);

  await otherUser.callFunction('unregisterDevice', { token });

  expect(await listTokens(owner)).toEqual([token]);
});
