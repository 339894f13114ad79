import { screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { backEnd, openApp } from '../support/phone';
import { waitUntil } from '../support/waitUntil';

/** Opens the Tables tab for a player with a seat at Catan, and waits until its rows show. */
async function openSeatedPlayersApp(tableFields) {
  const convention = await backEnd.createConvention();
  const user = await backEnd.createMember(convention);
  const table = await backEnd.createTable(convention, { players: [user], ...tableFields });
  const conventionPath = `/conventions/${convention.id}`;
  const phone = await openApp({ user, path: `${conventionPath}/tables` });
  await screen.findByText('You’re in');
  return { convention, conventionPath, table, user, phone };
}

async function hasStoredKey(phone, text) {
  return (await phone.storage.getAllKeys()).some((key) => key.includes(text));
}

async function restartApp(phone, networkMode, path) {
  await phone.closeApp();
  phone.setNetworkMode(networkMode);
  await phone.openApp({ path });
}

test('reopens in the last convention from the cache while no request is answered', async () => {
  const { phone } = await openSeatedPlayersApp();

  await restartApp(phone, 'stalled');

  expect(await screen.findByText('Catan')).toBeOnTheScreen();
});

test('shows the banner on Wi-Fi that reaches nothing', async () => {
  const { phone } = await openSeatedPlayersApp();

  await restartApp(phone, 'stalled');

  expect(await screen.findByText(/Last updated \d\d:\d\d/)).toBeOnTheScreen();
});

test('shows the banner when Wi-Fi stops reaching anything while the app is open', async () => {
  const { phone } = await openSeatedPlayersApp();

  phone.setNetworkMode('stalled');

  const waitOptions = { timeout: 80_000, interval: 1000 };
  expect(await screen.findByText(/You’re offline/, {}, waitOptions)).toBeOnTheScreen();
});

test('keeps the cached tables when Firestore emits its empty offline snapshot', async () => {
  const { phone } = await openSeatedPlayersApp();
  await restartApp(phone, 'offline');
  await screen.findByText(/You’re offline/);

  await restartApp(phone, 'offline');

  expect(await screen.findByText('Catan')).toBeOnTheScreen();
});

test('shows the game and host of an own table offline although it was never opened', async () => {
  const gameBggId = 90_000_001;
  await backEnd.setFields(`games/${gameBggId}`, {
    bggId: gameBggId,
    title: 'Catan',
    description: 'Trade wood for sheep.',
    fetchedAt: Date.now(),
  });
  const { conventionPath, table, phone } = await openSeatedPlayersApp({ gameBggId });
  await waitUntil(() => hasStoredKey(phone, `games/${gameBggId}`));
  await waitUntil(() => hasStoredKey(phone, `members/${table.hostId}`));

  await restartApp(phone, 'offline', `${conventionPath}/table/${table.id}`);

  expect(await screen.findByText('Trade wood for sheep.')).toBeOnTheScreen();
  expect(screen.getByText(/Hosted by Maya/)).toBeOnTheScreen();
});

test('says that a convention which was never opened is not downloaded', async () => {
  const convention = await backEnd.createConvention();
  const phone = await openApp({ user: convention.organizer });
  await screen.findByText('Harbor Con');

  await restartApp(phone, 'offline', `/conventions/${convention.id}/tables`);

  expect(await screen.findByText('Not downloaded yet')).toBeOnTheScreen();
});

test('says that a table which was opened during an outage is not downloaded', async () => {
  const { convention, conventionPath, phone } = await openSeatedPlayersApp();
  phone.setAirplaneMode(true);
  await screen.findByText(/You’re offline/);
  const table = await backEnd.createTable(convention, { gameTitle: 'Azul' });

  router.push(`${conventionPath}/table/${table.id}`);

  expect(await screen.findByText('Not downloaded yet')).toBeOnTheScreen();
});

test('shows a table that was opened during an outage once the connection returns', async () => {
  const { convention, phone } = await openSeatedPlayersApp();
  phone.setAirplaneMode(true);
  await screen.findByText(/You’re offline/);
  await backEnd.createTable(convention, { gameTitle: 'Azul' });

  phone.setAirplaneMode(false);

  expect(await screen.findByText('Azul')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText(/You’re offline/)).toBeNull());
});

test('drops the cached convention of a removed member', async () => {
  const { convention, user, phone } = await openSeatedPlayersApp();
  await waitUntil(() => hasStoredKey(phone, `${convention.id}/tables/`));

  await convention.organizer.callFunction('removeMember', {
    conventionId: convention.id,
    userId: user.userId,
  });
  await screen.findByText('You’re not in this convention');
  await phone.closeApp();

  await waitFor(async () => expect(await hasStoredKey(phone, convention.id)).toBe(false));
});

test('shows another account on the same phone nothing of the first', async () => {
  const { convention, phone } = await openSeatedPlayersApp();
  await waitUntil(() => hasStoredKey(phone, convention.id));
  router.dismissTo('/conventions');

  await phone.signIn(await backEnd.createUser({ displayName: 'Tomasz' }));

  expect(await screen.findByText('Join with a code or create a convention.')).toBeOnTheScreen();
  expect(await hasStoredKey(phone, convention.id)).toBe(false);
});

test('starts with a corrupt cache and reloads it', async () => {
  const { conventionPath, phone } = await openSeatedPlayersApp();
  await waitUntil(() => hasStoredKey(phone, '/tables/manifest'));
  await phone.closeApp();
  const cacheKeys = (await phone.storage.getAllKeys()).filter((key) => key.startsWith('cache/v1'));
  await phone.storage.multiSet(cacheKeys.map((key) => [key, '{"value":[']));

  await phone.openApp({ path: `${conventionPath}/tables` });

  expect(await screen.findByText('Catan')).toBeOnTheScreen();
});
