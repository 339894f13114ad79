import { fireEvent, screen } from '@testing-library/react-native';
import { callFunction } from '../../firebase/callFunction';
import { backEnd, connectSecondDevice } from '../support/phone';
import { openTableDetail, pressEnabledButton } from '../support/tableScreens';

test('of two devices that ask for the last seat at once, one is seated and one is in reserve', async () => {
  const convention = await backEnd.createConvention();
  const table = await backEnd.createTable(convention, { seats: 1 });
  const [user, otherUser] = await backEnd.createMembers(convention, 2);
  const { functions } = await connectSecondDevice(otherUser);
  await openTableDetail(user, table);
  await pressEnabledButton('Sign up');
  const confirmButton = await screen.findByRole('button', { name: 'Take the seat' });

  fireEvent.press(confirmButton);
  const otherResult = await callFunction(functions, 'signUpForTable', { tableId: table.id });

  const expectedText = otherResult.kind === 'seated' ? 'You’re #1 in reserve.' : 'You have a seat.';
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  const signups = await backEnd.listRecords('signups', { tableId: table.id });
  expect(signups.map(({ kind }) => kind).sort()).toEqual(['reserve', 'seated']);
});
