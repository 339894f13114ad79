import { screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { setBggMode } from '../support/bggMode';
import { pressButton } from '../support/buttons';
import { selectOption } from '../support/fields';
import { backEnd, openApp } from '../support/phone';
import { searchGame } from '../support/tableScreens';
import { waitUntil } from '../support/waitUntil';

// No other test or preset uses the game, so the outage can be limited to it.
const GAME = Platform.select({
  ios: { bggId: 98778, title: 'Hanabi', year: 2010, weight: 1.7, description: /firework display/ },
  android: { bggId: 163412, title: 'Patchwork', year: 2014, weight: 1.6, description: /quilt/ },
});
const REQUEST_PATH = `gameRequests/${GAME.bggId}`;

async function endOutage() {
  await waitUntil(async () => (await backEnd.getRecord(REQUEST_PATH))?.failureCount > 0);
  await setBggMode('normal', { bggId: GAME.bggId });
  // A run does nothing while another worker holds the lease, and fails in a batch with a game that
  // is still down.
  await waitUntil(async () => {
    await backEnd.setFields(REQUEST_PATH, { dueAt: Date.now() });
    await backEnd.functions.retryGameRequests.run();
    return (await backEnd.getRecord(REQUEST_PATH)) === null;
  });
}

test('a table saved during an outage shows the placeholder, and its details fill in later', async () => {
  await backEnd.firestore.doc(`games/${GAME.bggId}`).delete();
  await backEnd.firestore.doc(REQUEST_PATH).delete();
  await setBggMode('down', { bggId: GAME.bggId });
  const convention = await backEnd.createConvention();
  const host = await backEnd.createMember(convention);
  await openApp({ user: host, path: `/conventions/${convention.id}/tables` });

  await pressButton('New table');
  await searchGame(GAME.title);
  await pressButton(`${GAME.title}, ${GAME.year}`);
  await screen.findByText('Cover and details will follow');
  await selectOption('Room', 'Room A');
  await pressButton(/^Open table/);
  const hero = within(await screen.findByTestId('table-hero'));
  expect(hero.getByTestId('cover-placeholder')).toBeOnTheScreen();
  expect(await screen.findByText(/^The details will appear here/)).toBeOnTheScreen();

  await endOutage();

  expect(await hero.findByText(`Weight ${GAME.weight} / 5`)).toBeOnTheScreen();
  expect(await screen.findByText(GAME.description)).toBeOnTheScreen();
  await pressButton('Back');
  expect(
    within(await screen.findByTestId('table-row')).getByTestId('cover-image'),
  ).toBeOnTheScreen();
});
