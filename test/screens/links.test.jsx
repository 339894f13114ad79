import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { pressButton } from '../support/buttons';
import { backEnd, openApp } from '../support/phone';

test('explains a link that matches no screen', async () => {
  const user = await backEnd.createUser();

  await openApp({ user, path: '/no/such/screen' });

  expect(await screen.findByText('This link doesn’t lead anywhere')).toBeOnTheScreen();
});

test.each(['/no/such/screen', '/conventions/short-id/tables'])(
  'leads from the unknown link %s to the conventions',
  async (path) => {
    await openApp({ user: await backEnd.createUser(), path });

    await pressButton('Go to Tablecall');

    expect(await screen.findByText('Join with a code or create a convention.')).toBeOnTheScreen();
  },
);

test('tells a non-member who opens a convention link that they are not in it', async () => {
  const convention = await backEnd.createConvention();
  const user = await backEnd.createUser();

  await openApp({ user, path: `/conventions/${convention.id}/tables` });

  expect(await screen.findByText('You’re not in this convention')).toBeOnTheScreen();
});

test('leads a non-member from a convention link to their own conventions', async () => {
  const convention = await backEnd.createConvention();
  await openApp({ user: await backEnd.createUser(), path: `/conventions/${convention.id}/tables` });

  await pressButton('See your conventions');

  expect(await screen.findByText('Join with a code or create a convention.')).toBeOnTheScreen();
});

test('announces a lost membership to a screen reader', async () => {
  const convention = await backEnd.createConvention();
  const user = await backEnd.createMember(convention);
  await openApp({ user, path: `/conventions/${convention.id}/tables` });
  await screen.findByRole('tab', { name: /Tables/ });
  AccessibilityInfo.announceForAccessibility.mockClear();

  await convention.organizer.callFunction('removeMember', {
    conventionId: convention.id,
    userId: user.userId,
  });

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'You’re not in this convention',
    ),
  );
});

test('opens the convention whose code a non-member enters on another convention’s link', async () => {
  const linkedConvention = await backEnd.createConvention();
  const joinedConvention = await backEnd.createConvention({ name: 'Meeple Days' });
  await backEnd.createTable(joinedConvention, { gameTitle: 'Azul' });
  const user = await backEnd.createUser();
  await openApp({ user, path: `/conventions/${linkedConvention.id}/tables` });
  await screen.findByText('You’re not in this convention');

  fireEvent.changeText(screen.getByLabelText('Join code'), joinedConvention.joinCode);
  await pressButton('Join');

  expect(await screen.findByText('Azul')).toBeOnTheScreen();
});
