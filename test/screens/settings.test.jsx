/** @uses-functions-emulator */
import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createFakePushService } from '../../dev/standIns/pushDevice';
import { pressButton } from '../support/buttons';
import { backEnd, openApp } from '../support/phone';
import { waitUntil } from '../support/waitUntil';

function getProfile({ userId }) {
  return backEnd.getRecord(`users/${userId}`);
}

async function enterDisplayName(displayName) {
  await pressButton(/Edit profile/);
  await userEvent.paste(await screen.findByLabelText('Display name'), displayName);
  await pressButton('Save changes');
}

test('saves a new name, which reaches the memberships', async () => {
  const user = await backEnd.createMember(await backEnd.createConvention());
  await openApp({ user, path: '/settings' });

  await enterDisplayName('Samira');

  expect(await screen.findByRole('button', { name: 'Edit profile, Samira' })).toBeOnTheScreen();
  await waitUntil(async () => {
    const [membership] = await backEnd.listRecords('memberships', { userId: user.userId });
    return membership.displayName === 'Samira';
  });
});

test('shows the error of a name that is too short at its field', async () => {
  await openApp({ user: await backEnd.createUser(), path: '/settings' });

  await enterDisplayName('S');

  expect(await screen.findByText('Use 2 to 40 characters.')).toBeOnTheScreen();
});

test('keeps the typed name when the save fails offline', async () => {
  const phone = await openApp({ user: await backEnd.createUser(), path: '/settings' });
  await screen.findByText('Settings');
  phone.setAirplaneMode(true);
  await screen.findByText(/You’re offline/);

  await enterDisplayName('Samira');

  expect(await screen.findByText('You’re offline. Connect and try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Samira');
});

test.each([
  ['My games', 'pushMyGames'],
  ['New tables', 'pushNewTables'],
  ['Reminders', 'remindersEnabled'],
])('saves the toggle "%s"', async (name, field) => {
  const user = await backEnd.createUser();
  await openApp({ user, path: '/settings' });

  fireEvent(await screen.findByRole('switch', { name }), 'valueChange', false);

  await waitUntil(async () => (await getProfile(user))[field] === false);
  expect(await screen.findByRole('switch', { name, checked: false })).toBeOnTheScreen();
});

test('offers the system settings when permission is denied', async () => {
  const pushService = createFakePushService({ permissionStatus: 'denied' });
  await openApp({ user: await backEnd.createUser(), path: '/settings', services: { pushService } });
  await screen.findByText('Notifications are off in system settings');

  await pressButton('Open system settings');

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('unblocks a person from any of the conventions of the user', async () => {
  const conventions = await Promise.all([backEnd.createConvention(), backEnd.createConvention()]);
  const blockedUsers = await Promise.all(
    ['Victor', 'Noor'].map((displayName, index) =>
      backEnd.createMember(conventions[index], { displayName }),
    ),
  );
  const user = await backEnd.createMember(conventions[0], {
    blockedUserIds: blockedUsers.map(({ userId }) => userId),
  });
  await user.callFunction('joinConvention', { joinCode: conventions[1].joinCode });
  await openApp({ user, path: '/settings/blocked' });

  await pressButton('Unblock Victor');
  await pressButton('Unblock Noor');

  expect(await screen.findByText('You haven’t blocked anyone')).toBeOnTheScreen();
  await waitUntil(async () => (await getProfile(user)).blockedUserIds.length === 0);
});
