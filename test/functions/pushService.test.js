import * as logger from 'firebase-functions/logger';
import times from 'lodash/times.js';
import { writeDocuments } from '../../dev/seed/writeDocuments.js';
import { listDevices } from '../../functions/notifications/devices.js';
import { gateway, registerDevice } from '../support/pushGateway.js';
import { backEnd } from '../support/server.js';

jest.mock('firebase-functions/logger');

const PAYLOAD = {
  id: 'notification-1',
  type: 'promoted',
  conventionId: 'con',
  tableId: 'catan',
  params: {
    gameTitle: 'Catan',
    startAt: Date.parse('2027-03-13T14:00+02:00'),
    durationMin: 90,
    roomName: 'Library',
    timezone: 'Europe/Helsinki',
  },
};
const TITLE = 'You got a seat at Catan';
const BODY = 'Sat 13 March, 14:00–15:30 · Library';
const DATA = { type: 'promoted', tableId: 'catan', path: '/conventions/con/table/catan' };

let user;

beforeEach(async () => {
  user = await backEnd.createUser();
});

function sendPush(fields) {
  return backEnd.dependencies.pushService.send(user.userId, { ...PAYLOAD, ...fields });
}

function listUserDevices() {
  return listDevices(backEnd.firestore, [user.userId]);
}

test('posts an APNs alert with a collapse id for an iOS device', async () => {
  const { token } = await registerDevice(user, { platform: 'ios' });

  await sendPush();

  expect(gateway.requests.flat()).toEqual([
    {
      notif_id: expect.any(String),
      platform: 1,
      tokens: [token],
      topic: gateway.config.iosBundleId,
      push_type: 'alert',
      priority: 'high',
      collapse_id: PAYLOAD.id,
      content_available: true,
      sound: 'default',
      title: TITLE,
      message: BODY,
      data: { body: DATA },
    },
  ]);
});

test('posts a data-only message with a tag and no topic for an Android device', async () => {
  const { token } = await registerDevice(user, { platform: 'android' });

  await sendPush();

  expect(gateway.requests.flat()).toEqual([
    {
      notif_id: expect.any(String),
      platform: 2,
      tokens: [token],
      priority: 'high',
      data: { title: TITLE, message: BODY, channelId: 'my-games', tag: PAYLOAD.id, body: DATA },
    },
  ]);
});

test.each(['ios', 'android'])('a silent push to %s has data and no text', async (platform) => {
  const device = await registerDevice(user, { platform });

  await sendPush({ isSilent: true });

  const [{ title, body, data }] = await gateway.listPushes(device);
  expect({ title, body, data }).toEqual({ data: DATA });
});

test('each of a user’s devices gets the text in its own clock format', async () => {
  const phone = await registerDevice(user, { uses24HourClock: true });
  const tablet = await registerDevice(user, { uses24HourClock: false, platform: 'android' });

  await sendPush();

  expect(await gateway.listPushes(phone)).toMatchObject([{ body: BODY }]);
  expect(await gateway.listPushes(tablet)).toMatchObject([
    { body: expect.stringContaining('2:00 PM') },
  ]);
});

test('sends to 2,000 members in 20 requests of 100', async () => {
  const userIds = times(2000, backEnd.createId);
  const device = { platform: 'android', uses24HourClock: true, timezone: null };
  await writeDocuments(
    backEnd.firestore,
    userIds.map((userId) => [
      `deviceTokens/${userId}`,
      { userId, devices: [{ ...device, token: userId }] },
    ]),
  );

  await backEnd.dependencies.pushService.sendToMany(userIds, PAYLOAD);

  expect(gateway.requests.map((entries) => entries.length)).toEqual(times(20, () => 100));
  expect(
    gateway.requests
      .flat()
      .flatMap(({ tokens }) => tokens)
      .sort(),
  ).toEqual(userIds.sort());
});

test.each([
  'Unregistered',
  'BadDeviceToken',
  'NotRegistered',
  'Requested entity was not found.',
  'The registration token is not a valid FCM registration token',
])('drops a token that fails with "%s" inside a 200', async (error) => {
  const deadDevice = await registerDevice(user);
  const liveDevice = await registerDevice(user);
  gateway.errorsByToken.set(deadDevice.token, error);

  await sendPush();

  expect(await listUserDevices()).toMatchObject([{ token: liveDevice.token }]);
});

test('keeps the token and rejects when the only device fails for another reason', async () => {
  const { token } = await registerDevice(user);
  gateway.errorsByToken.set(token, 'ServiceUnavailable');

  await expect(sendPush()).rejects.toThrow('failed on all 1 devices');
  expect(await listUserDevices()).toHaveLength(1);
});

test('repeats a push only for the device that failed', async () => {
  const failingDevice = await registerDevice(user);
  await registerDevice(user);
  gateway.errorsByToken.set(failingDevice.token, 'ServiceUnavailable');

  await sendPush();

  expect(gateway.requests).toHaveLength(2);
  expect(gateway.requests[1]).toMatchObject([{ tokens: [failingDevice.token] }]);
});

test('rejects when the gateway refuses the bearer token', async () => {
  await registerDevice(user);
  gateway.config.token = 'revoked-token';

  await expect(sendPush()).rejects.toThrow('status 401');
});

test('logs that device push is off when there is no gateway address', async () => {
  await registerDevice(user);
  gateway.config = { url: null };

  await sendPush();

  expect(logger.info).toHaveBeenCalledWith(expect.stringContaining('PUSH_GATEWAY_URL'));
});
