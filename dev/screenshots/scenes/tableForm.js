import { FieldValue } from 'firebase-admin/firestore';
import { LIMITS } from '../../../domain/limits.js';
import { BGG_CATALOGUE } from '../../standIns/bggCatalogue.js';
import { pressButton, pressButtons } from '../steps.js';

const CATAN_GAMES = BGG_CATALOGUE.filter(({ title }) => title.includes('Catan'));
const LONG_TITLE = 'Catan'.padEnd(LIMITS.nameLength, ' and the Anniversary Edition');
const newTableScene = { path: ({ conventionPath }) => `${conventionPath}/table/new` };

function getCopyPath({ conventionPath, getTableId }) {
  return `${conventionPath}/table/new?copyTableId=${getTableId('hosted')}`;
}

function getEditPath(tableKey) {
  return ({ conventionPath, getTableId }) => `${conventionPath}/table/${getTableId(tableKey)}/edit`;
}

function searchFor(text) {
  return async (page) => {
    await pressButton(page, 'Choose a game');
    await page.getByPlaceholder('Game name').fill(text);
  };
}

export default [
  { name: 'empty', ...newTableScene },
  { name: 'filled', login: 'organizer', path: getCopyPath },
  {
    name: 'invalid',
    ...newTableScene,
    steps: pressButtons('Open table'),
  },
  {
    name: 'signup-closed',
    ...newTableScene,
    height: 1000,
    editRecords(records, { now }) {
      records.conventions[0].signupClosesAt = now - 3_600_000;
    },
  },
  { name: 'discard', ...newTableScene, steps: pressButtons('Decrease Seats', 'Close') },
  { name: 'long-text', login: 'host', path: getEditPath('hosted'), data: 'longText' },
  { name: 'loading', path: getCopyPath, loading: ['tables'] },
  { name: 'error', path: getCopyPath, failing: ['tables'] },
  { name: 'offline', path: getCopyPath, isOffline: true },
  {
    name: 'save-refused',
    path: getCopyPath,
    refusals: { createTable: { reason: 'host-table-limit-reached' } },
    steps: pressButtons('Open table'),
  },
  {
    name: 'convention-ended',
    ...newTableScene,
    editRecords({ conventions: [convention] }) {
      convention.endDate = convention.startDate;
    },
  },
  { name: 'edit-missing', login: 'host', path: getEditPath('deleted') },
  { name: 'edit-refused', login: 'host', path: getEditPath('finished') },
  {
    name: 'edit-seat-moves',
    height: 1200,
    login: 'host',
    path: getEditPath('hostedFull'),
    steps: pressButtons('Decrease Seats', 'Decrease Seats'),
  },
  {
    name: 'edit-confirm',
    login: 'host',
    path: getEditPath('hostedFull'),
    steps: pressButtons('Decrease Seats', 'Save'),
  },
  {
    name: 'edit-saved-without-reply',
    login: 'host',
    path: getEditPath('hosted'),
    refusals: { updateTable: { reason: 'timeout' } },
    async steps(page, { firestore, getTableId }) {
      await pressButtons('Increase Seats', 'Save')(page);
      await firestore
        .doc(`tables/${getTableId('hosted')}`)
        .update({ seats: FieldValue.increment(1), updatedAt: FieldValue.serverTimestamp() });
      await page.getByText('The table was saved after all').waitFor();
    },
  },
  { name: 'search-idle', ...newTableScene, steps: searchFor('') },
  { name: 'search-loading', ...newTableScene, loading: ['searchGames'], steps: searchFor('Catan') },
  {
    name: 'search-results',
    ...newTableScene,
    results: { searchGames: { games: CATAN_GAMES } },
    steps: searchFor('Catan'),
  },
  {
    name: 'search-long-text',
    ...newTableScene,
    results: { searchGames: { games: [{ ...CATAN_GAMES[0], title: LONG_TITLE }] } },
    steps: searchFor(LONG_TITLE),
  },
  { name: 'search-offline', ...newTableScene, isOffline: true, steps: searchFor('Catan') },
  {
    name: 'search-no-results',
    ...newTableScene,
    results: { searchGames: { games: [] } },
    steps: searchFor('Lighthouse prototype'),
  },
  {
    name: 'search-outage',
    ...newTableScene,
    refusals: { searchGames: { reason: 'game-data-unavailable' } },
    steps: searchFor('Catan'),
  },
];
