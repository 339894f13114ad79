import { act, screen } from '@testing-library/react-native';
import times from 'lodash/times';
import { createFakePushService } from '../../dev/standIns/pushDevice';
import { INBOX_LENGTH } from '../../firebase/notificationQueries';
import { pressButton } from '../support/buttons';
import { backEnd, openApp } from '../support/phone';
import { waitUntil } from '../support/waitUntil';

/** Arranges a player whose table, Catan, has moved to the Library. */
async function createNotifiedPlayer() {
  const convention = await backEnd.createConvention();
  const user = await backEnd.createMember(convention);
  const table = await backEnd.createTable(convention, { players: [user] });
  await table.host.callFunction('updateTable', {
    tableId: table.id,
    roomId: convention.rooms[1].id,
  });
  const [{ id }] = await backEnd.listRecords('notifications', { userId: user.userId });
  const conventionPath = `/conventions/${convention.id}`;
  const push = {
    id,
    title: 'Catan moved to Library',
    body: '14:00–15:30 · Library',
    data: { type: 'table-changed', tableId: table.id, path: `${conventionPath}/table/${table.id}` },
  };
  return { user, conventionPath, push };
}

test('the inbox holds an event although push is denied', async () => {
  const { user } = await createNotifiedPlayer();
  const pushService = createFakePushService({ permissionStatus: 'denied' });

  await openApp({ user, path: '/inbox', services: { pushService } });

  expect(await screen.findByText('Catan moved to Library')).toBeOnTheScreen();
});

test('reading the inbox clears the unread count of the bell', async () => {
  const { user, conventionPath } = await createNotifiedPlayer();
  await openApp({ user, path: `${conventionPath}/tables` });

  await pressButton('Inbox, 1 unread');
  await screen.findByRole('button', { name: /^New\. Catan moved to Library/ });
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Inbox' })).toBeOnTheScreen();
});

test('a full inbox says that it shows only the latest notifications', async () => {
  const { user, push } = await createNotifiedPlayer();
  const { id, ...fields } = await backEnd.getRecord(`notifications/${push.id}`);
  await Promise.all(
    times(INBOX_LENGTH, (index) =>
      backEnd.setFields(`notifications/${id}-${index}`, { ...fields, readAt: fields.sentAt }),
    ),
  );

  await openApp({ user, path: '/inbox' });

  expect(
    await screen.findByText('The inbox shows your latest 100 notifications.'),
  ).toBeOnTheScreen();
});

test('an inbox with few notifications names no limit', async () => {
  const { user } = await createNotifiedPlayer();

  await openApp({ user, path: '/inbox' });

  await screen.findByText('Catan moved to Library');
  expect(screen.queryByText(/The inbox shows/)).not.toBeOnTheScreen();
});

test('an inbox row opens its table', async () => {
  const { user } = await createNotifiedPlayer();
  await openApp({ user, path: '/inbox' });

  await pressButton(/Catan moved to Library/);

  expect(await screen.findByText('You have a seat.')).toBeOnTheScreen();
});

describe('a tap that starts the app', () => {
  let push;

  beforeEach(async () => {
    const player = await createNotifiedPlayer();
    push = player.push;
    const pushService = createFakePushService({ launchNotification: push });
    await openApp({ user: player.user, services: { pushService } });
  });

  test('opens the table above its convention', async () => {
    await screen.findByText('You have a seat.');

    await pressButton('Back');

    expect(await screen.findByRole('tab', { name: /Tables/ })).toBeOnTheScreen();
  });

  test('marks the notification read', async () => {
    const getReadAt = async () => (await backEnd.getRecord(`notifications/${push.id}`)).readAt;

    await waitUntil(getReadAt);

    expect(await getReadAt()).toEqual(expect.any(Number));
  });
});

test('a push that is delivered again shows no second banner', async () => {
  const { user, conventionPath, push } = await createNotifiedPlayer();
  const { services } = await openApp({ user, path: `${conventionPath}/tables` });
  await screen.findByRole('button', { name: /^Inbox/ });

  act(() => services.pushService.receiveNotification(push));
  await pressButton('Dismiss');

  act(() => services.pushService.receiveNotification(push));

  expect(screen.queryByText(push.title)).not.toBeOnTheScreen();
});

test('an announcement opens the chat from another screen of the convention', async () => {
  const { user, conventionPath, push } = await createNotifiedPlayer();
  const { services } = await openApp({ user, path: push.data.path });
  await screen.findByText('You have a seat.');
  const data = { type: 'announcement', path: `${conventionPath}/chat` };

  act(() => services.pushService.openNotification({ id: 'announcement', data }));

  expect(await screen.findByLabelText('Message everyone')).toBeOnTheScreen();
});

test('opening a thread marks its messages read and no other notification', async () => {
  const { user, conventionPath, push } = await createNotifiedPlayer();
  const { conventionId, tableId, sentAt } = await backEnd.getRecord(`notifications/${push.id}`);
  const notificationPath = `notifications/${backEnd.createId()}`;
  await backEnd.setFields(notificationPath, {
    userId: user.userId,
    conventionId,
    type: 'thread-message',
    threadId: tableId,
    params: { threadKind: 'table', title: 'Catan' },
    sentAt,
    readAt: null,
  });

  await openApp({ user, path: `${conventionPath}/thread/${tableId}` });

  await waitUntil(async () => (await backEnd.getRecord(notificationPath)).readAt);
  expect(await backEnd.getRecord(`notifications/${push.id}`)).toMatchObject({ readAt: null });
});
