import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../support/buttons';
import { backEnd, openApp } from '../support/phone';

test('shows the empty message to an account with no conventions', async () => {
  await openApp({ user: await backEnd.createUser() });

  expect(await screen.findByText('Join with a code or create a convention.')).toBeOnTheScreen();
});

test('makes the user the organizer of the convention that they create', async () => {
  await openApp({ user: await backEnd.createUser() });

  await pressButton('Create a convention');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Harbor Con');
  await pressButton('Create convention');
  await screen.findByRole('button', { name: 'Convention menu' });
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /Harbor Con/ })).toHaveTextContent(/Organizer/);
});
