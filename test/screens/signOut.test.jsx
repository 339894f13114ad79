import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createFakePushService } from '../../dev/standIns/pushDevice';
import { getPushGatewayUrl } from '../../dev/standIns/pushConfig';
import { pressButton } from '../support/buttons';
import { backEnd, openApp } from '../support/phone';
import { SIGN_IN_LABEL } from '../support/signInScreen';
import { waitUntil } from '../support/waitUntil';

async function listStoredEntries({ storage }, text) {
  const entries = await storage.multiGet(await storage.getAllKeys());
  return entries.filter((entry) => entry.join().includes(text));
}

async function expectSignedOutWithoutData(phone, user) {
  expect(await screen.findByRole('button', { name: SIGN_IN_LABEL })).toBeOnTheScreen();
  await waitUntil(async () => (await listStoredEntries(phone, user.userId)).length === 0);
}

async function openDeletionConfirmation() {
  await screen.findByRole('button', { name: 'Delete my account', disabled: false });
  await pressButton('Delete my account');
}

test('sign-out removes the device token and the reminders', async () => {
  const convention = await backEnd.createConvention();
  const user = await backEnd.createMember(convention);
  await backEnd.createTable(convention, { players: [user] });
  const pushService = createFakePushService({
    permissionStatus: 'granted',
    gatewayUrl: getPushGatewayUrl(),
  });
  const phone = await openApp({ user, path: '/settings', services: { pushService } });
  const listTokens = () => backEnd.listRecords('deviceTokens', { userId: user.userId });
  await waitUntil(
    async () => pushService.state.reminders.length > 0 && (await listTokens()).length > 0,
  );

  await pressButton('Sign out');

  await expectSignedOutWithoutData(phone, user);
  expect(pushService.state.reminders).toEqual([]);
  await waitUntil(async () => (await listTokens()).length === 0);
});

test('sign-out asks first about an unsent message, and works offline', async () => {
  const convention = await backEnd.createConvention();
  const user = await backEnd.createMember(convention);
  const phone = await openApp({ user, path: `/conventions/${convention.id}/chat` });
  const composer = await screen.findByLabelText('Message everyone');
  phone.setAirplaneMode(true);
  await userEvent.paste(composer, 'Anyone for Azul?');
  await pressButton('Send');
  await screen.findByText('Pending');
  router.push('/settings');

  await pressButton('Sign out');
  await screen.findByText(/You have 1 unsent message or post/);
  await pressButton('Sign out anyway');

  await expectSignedOutWithoutData(phone, user);
});

test('account deletion hands the convention to the chosen successor and clears the phone', async () => {
  const convention = await backEnd.createConvention();
  await backEnd.createMember(convention, { displayName: 'Priya' });
  const successor = await backEnd.createMember(convention, { displayName: 'Tomasz' });
  const user = convention.organizer;
  const phone = await openApp({ user, path: '/settings/delete-account' });

  await pressButton('Who takes over?');
  await pressButton(/Tomasz/);
  await pressButton('Delete my account');
  await pressButton('Delete for good');

  await expectSignedOutWithoutData(phone, user);
  expect(await backEnd.getRecord(`users/${user.userId}`)).toBeNull();
  expect(await backEnd.getRecord(`conventions/${convention.id}`)).toMatchObject({
    organizerIds: [successor.userId],
  });
});

test('account deletion erases the messages when the confirmation asks for it', async () => {
  const user = await backEnd.createUser();
  const phone = await openApp({ user, path: '/settings/delete-account' });
  await openDeletionConfirmation();
  const eraseSwitch = await screen.findByRole('switch', { name: 'Erase my messages too' });

  fireEvent(eraseSwitch, 'valueChange', true);
  await pressButton('Delete for good');

  await expectSignedOutWithoutData(phone, user);
  expect(await backEnd.getRecord(`deletedUsers/${user.userId}`)).toMatchObject({
    eraseMessages: true,
  });
});

test('account deletion finishes on a retry after the connection failed', async () => {
  const user = await backEnd.createUser();
  const phone = await openApp({ user, path: '/settings/delete-account' });
  await openDeletionConfirmation();
  phone.proxies.functions.setMode('offline');
  await pressButton('Delete for good');
  await screen.findByText(/Try again to finish it/);
  phone.proxies.functions.setMode('online');

  await pressButton('Delete for good');

  await expectSignedOutWithoutData(phone, user);
});

test('a deletion from another phone signs this one out and clears it', async () => {
  const user = await backEnd.createUser();
  const phone = await openApp({ user, path: '/settings' });
  await screen.findByText('Settings');

  await user.callFunction('deleteAccount');

  await expectSignedOutWithoutData(phone, user);
});
