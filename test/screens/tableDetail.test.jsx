import { screen } from '@testing-library/react-native';
import { pressButton } from '../support/buttons';
import { backEnd } from '../support/phone';
import { openTableDetail } from '../support/tableScreens';
import { waitUntil } from '../support/waitUntil';

let table;
let user;

beforeEach(async () => {
  const convention = await backEnd.createConvention();
  user = await backEnd.createMember(convention);
  table = await backEnd.createTable(convention);
});

test('opens the table’s thread', async () => {
  await openTableDetail(user, table);

  await pressButton(/Table thread/);

  expect(await screen.findByPlaceholderText('Message the table')).toBeOnTheScreen();
});

test('a member reports the table', async () => {
  await openTableDetail(user, table);

  await pressButton('Report this table');
  await pressButton('Spam');
  await pressButton('Send report');

  await screen.findByText('Report sent');
  expect(await backEnd.listRecords('reports', { userId: user.userId })).toMatchObject([
    { targetKind: 'table', targetId: table.id, category: 'spam' },
  ]);
});

test('a member reports the host from the player list', async () => {
  await openTableDetail(user, table);

  await pressButton(/Maya/);
  await pressButton('Report');
  await pressButton('Spam');
  await pressButton('Send report');

  await screen.findByText('Report sent');
  expect(await backEnd.listRecords('reports', { userId: user.userId })).toMatchObject([
    { targetKind: 'member', targetId: table.host.userId },
  ]);
});

test('a member blocks the host from the player list', async () => {
  await openTableDetail(user, table);
  await pressButton(/Maya/);
  await pressButton('Block');
  await screen.findByText('Block Maya?');

  await pressButton('Block');

  const blockedUserId = await waitUntil(
    async () => (await backEnd.getRecord(`users/${user.userId}`)).blockedUserIds[0],
  );
  expect(blockedUserId).toBe(table.host.userId);
});

test('an open table that is withdrawn says that it is gone', async () => {
  await openTableDetail(user, table);
  await screen.findByTestId('table-hero');

  await backEnd.setTableFields(table.id, { withdrawn: true });

  expect(await screen.findByText('This table isn’t here')).toBeOnTheScreen();
});
