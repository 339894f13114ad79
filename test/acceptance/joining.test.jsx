import { fireEvent, screen } from '@testing-library/react-native';
import { backEnd, openApp } from '../support/phone';
import { pressButton } from '../support/buttons';

test('lists the convention with the attendee role after the user enters its code', async () => {
  const { id: conventionId, organizer } = await backEnd.createConvention({ name: 'Harbor Con' });
  // An earlier run against the same emulator may hold the code.
  await backEnd.firestore.doc('joinCodes/K7P2QX').delete();
  await organizer.callFunction('updateConvention', { conventionId, joinCode: 'K7P2QX' });
  await openApp({ user: await backEnd.createUser() });

  fireEvent.changeText(await screen.findByLabelText('Join code'), 'K7P2QX');
  await pressButton('Join');
  await screen.findByRole('button', { name: 'Convention menu' });
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /Harbor Con/ })).toHaveTextContent(/Attendee/);
});
