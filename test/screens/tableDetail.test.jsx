import { screen } from '@testing-library/react-native';
import { pressButton } from '../support/buttons';
import { backEnd } from '../support/phone';
import { openTableDetail } from '../support/tableScreens';

let table;
let user;

beforeEach(async () => {
  const convention = await backEnd.createConvention();
  user = await backEnd.createMember(convention);
  table = await backEnd.createTable(convention);
});

test('Table chat opens the table’s thread', async () => {
  await openTableDetail(user, table);

  await pressButton(/Table chat/);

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
