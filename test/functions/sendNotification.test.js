import { HOUR_MS } from '../../domain/time.js';
import { addNotification } from '../../functions/notifications/addNotification.js';
import { gateway, registerDevice } from '../support/pushGateway.js';
import { backEnd } from '../support/server.js';

jest.mock('firebase-functions/logger');

async function createSeatedPlayer(profileFields) {
  const convention = await backEnd.createConvention();
  const player = await backEnd.createMember(convention, profileFields);
  const table = await backEnd.createTable(convention, { players: [player] });
  return { convention, player, table, device: await registerDevice(player) };
}

async function getNotification({ userId }, type) {
  const [notification] = await backEnd.listRecords('notifications', { userId, type });
  return notification;
}

async function cancelTable({ table, player }) {
  await table.host.callFunction('cancelTable', { tableId: table.id });
  return getNotification(player, 'table-cancelled');
}

async function addHostMessage({ convention, table, player }, messageFields) {
  const messageId = backEnd.createId();
  const message = { userId: table.host.userId, text: 'Ten minutes late', deleted: false };
  await backEnd.setFields(`messages/${messageId}`, { ...message, ...messageFields });
  const batch = backEnd.firestore.batch();
  addNotification(backEnd.firestore, batch, {
    userId: player.userId,
    conventionId: convention.id,
    type: 'thread-message',
    threadId: table.id,
    params: { threadKind: 'table', title: 'Catan', isFromHost: true, messageId },
  });
  await batch.commit();
  return getNotification(player, 'thread-message');
}

function runTrigger({ id }) {
  return backEnd.functions.sendNotification.run({ params: { notificationId: id } });
}

test('a trigger that runs twice pushes once, with the notification id as collapse id', async () => {
  const scenario = await createSeatedPlayer();
  const notification = await cancelTable(scenario);

  await runTrigger(notification);
  await runTrigger(notification);

  expect(await gateway.listPushes(scenario.device)).toMatchObject([
    { id: notification.id, title: 'Catan was cancelled' },
  ]);
});

test('the trigger asks the platform to retry it', () => {
  expect(backEnd.functions.sendNotification.__endpoint.eventTrigger.retry).toBe(true);
});

test('a failed send is delivered by the retry', async () => {
  const scenario = await createSeatedPlayer();
  const notification = await cancelTable(scenario);
  gateway.errorsByToken.set(scenario.device.token, 'ServiceUnavailable');
  await expect(runTrigger(notification)).rejects.toThrow('failed on all');

  gateway.errorsByToken.clear();
  await runTrigger(notification);

  expect(await gateway.listTitles(scenario.device)).toEqual(['Catan was cancelled']);
});

test('a failed send leaves the change and its inbox document', async () => {
  const scenario = await createSeatedPlayer();
  gateway.config.token = 'revoked-token';

  await expect(runTrigger(await cancelTable(scenario))).rejects.toThrow('status 401');

  expect(await backEnd.getRecord(`tables/${scenario.table.id}`)).toMatchObject({
    status: 'cancelled',
  });
  expect(await getNotification(scenario.player, 'table-cancelled')).toMatchObject({ readAt: null });
});

test('discards an event that is more than an hour old', async () => {
  const notification = await cancelTable(await createSeatedPlayer());
  jest.spyOn(backEnd.dependencies, 'getNow').mockReturnValue(notification.sentAt + HOUR_MS + 1);

  await runTrigger(notification);

  expect(gateway.requests).toEqual([]);
});

test('does not push a time change after the cancellation that followed it', async () => {
  const scenario = await createSeatedPlayer();
  const { convention, table, player, device } = scenario;
  const startAt = convention.getInstant('15:00');
  await table.host.callFunction('updateTable', { tableId: table.id, startAt });
  await runTrigger(await cancelTable(scenario));

  await runTrigger(await getNotification(player, 'table-changed'));

  expect(await gateway.listTitles(device)).toEqual(['Catan was cancelled']);
});

test('with "my games" off, a cancellation arrives silently so that its reminder goes', async () => {
  const scenario = await createSeatedPlayer({ pushMyGames: false });

  await runTrigger(await cancelTable(scenario));

  const [push] = await gateway.listPushes(scenario.device);
  expect(push.title).toBeUndefined();
  expect(push.data).toMatchObject({ type: 'table-cancelled', tableId: scenario.table.id });
});

test('with "my games" and reminders off, nothing is pushed', async () => {
  const scenario = await createSeatedPlayer({ pushMyGames: false, remindersEnabled: false });

  await runTrigger(await cancelTable(scenario));

  expect(gateway.requests).toEqual([]);
});

test('with "my games" off, a thread message is not pushed', async () => {
  await runTrigger(await addHostMessage(await createSeatedPlayer({ pushMyGames: false })));

  expect(gateway.requests).toEqual([]);
});

test('with "my games" off, a report is still pushed', async () => {
  const { convention, player, device } = await createSeatedPlayer({ pushMyGames: false });
  const batch = backEnd.firestore.batch();
  addNotification(backEnd.firestore, batch, {
    userId: player.userId,
    conventionId: convention.id,
    type: 'report-received',
    params: { conventionName: 'Harbor Con', targetKind: 'post' },
  });
  await batch.commit();

  await runTrigger(await getNotification(player, 'report-received'));

  expect(await gateway.listTitles(device)).toEqual(['A post was reported']);
});

test('a thread message is pushed with its author and text', async () => {
  const scenario = await createSeatedPlayer();

  await runTrigger(await addHostMessage(scenario));

  expect(await gateway.listPushes(scenario.device)).toMatchObject([
    { body: 'Maya: Ten minutes late' },
  ]);
});

test('a message that was deleted before the push is not pushed', async () => {
  await runTrigger(await addHostMessage(await createSeatedPlayer(), { text: '', deleted: true }));

  expect(gateway.requests).toEqual([]);
});

test('ignores a notification that was deleted with its account', async () => {
  await expect(runTrigger({ id: backEnd.createId() })).resolves.toBeUndefined();
});
