import { screen, within } from '@testing-library/react-native';
import { setBggMode } from '../support/bggMode';
import { pressButton } from '../support/buttons';
import { selectOption } from '../support/fields';
import { backEnd, openApp } from '../support/phone';
import { searchGame } from '../support/tableScreens';
import { waitUntil } from '../support/waitUntil';

// No other test uses this game, so the outage can be limited to it.
const HANABI_ID = 98778;
const REQUEST_PATH = `gameRequests/${HANABI_ID}`;

async function runRetryJob() {
  await waitUntil(async () => (await backEnd.getRecord(REQUEST_PATH))?.failureCount > 0);
  await setBggMode('normal', { bggId: HANABI_ID });
  await backEnd.setFields(REQUEST_PATH, { dueAt: Date.now() });
  // A run does nothing while the failed worker still holds the lease.
  await waitUntil(async () => {
    await backEnd.functions.retryGameRequests.run();
    return (await backEnd.getRecord(REQUEST_PATH)) === null;
  });
}

test('a table saved during an outage shows the placeholder, and its details fill in later', async () => {
  await backEnd.firestore.doc(`games/${HANABI_ID}`).delete();
  await backEnd.firestore.doc(REQUEST_PATH).delete();
  await setBggMode('down', { bggId: HANABI_ID });
  const convention = await backEnd.createConvention();
  const host = await backEnd.createMember(convention);
  await openApp({ user: host, path: `/conventions/${convention.id}/tables` });

  await pressButton('New table');
  await searchGame('Hanabi');
  await pressButton('Hanabi, 2010');
  await screen.findByText('Cover and details will follow');
  await selectOption('Room', 'Room A');
  await pressButton(/^Open table/);
  const hero = within(await screen.findByTestId('table-hero'));
  expect(hero.getByTestId('cover-placeholder')).toBeOnTheScreen();

  await runRetryJob();

  expect(await hero.findByText('Weight 1.7 / 5')).toBeOnTheScreen();
  expect(await screen.findByText(/firework display/)).toBeOnTheScreen();
  await pressButton('Back');
  expect(
    within(await screen.findByTestId('table-row')).getByTestId('cover-image'),
  ).toBeOnTheScreen();
});
