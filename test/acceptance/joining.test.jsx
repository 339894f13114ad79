import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressButton } from '../support/buttons';
import { backEnd, openApp } from '../support/phone';

// Both presets can run at once in one project, in which a code is unique.
const JOIN_CODE = Platform.select({ ios: 'K7P2QX', android: 'K7P2QY' });

test('lists the convention with the attendee role after the user enters its code', async () => {
  const { id: conventionId, organizer } = await backEnd.createConvention({ name: 'Harbor Con' });
  // An earlier run against the same emulator may hold the code.
  await backEnd.firestore.doc(`joinCodes/${JOIN_CODE}`).delete();
  await organizer.callFunction('updateConvention', { conventionId, joinCode: JOIN_CODE });
  await openApp({ user: await backEnd.createUser() });

  fireEvent.changeText(await screen.findByLabelText('Join code'), JOIN_CODE);
  await pressButton('Join');
  await screen.findByRole('button', { name: 'Convention menu' });
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /Harbor Con/ })).toHaveTextContent(/Attendee/);
});
