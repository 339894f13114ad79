import { restartWithPartialCache } from '../partialCache.js';
import { pressButton, pressButtons } from '../steps.js';

function getPath({ conventionPath }) {
  return `${conventionPath}/tables`;
}

function searchMonopoly(page) {
  return page.getByPlaceholder('Search games').fill('Monopoly');
}

export default [
  { name: 'by-room', path: getPath },
  { name: 'by-room-tall', path: getPath, height: 1900 },
  {
    name: 'by-time',
    path: getPath,
    steps: (page) => page.getByRole('radio', { name: 'By time' }).click(),
  },
  { name: 'long-text', path: getPath, data: 'longText' },
  { name: 'loading', path: getPath, loading: ['tables'] },
  { name: 'error', path: getPath, failing: ['tables'] },
  { name: 'offline', path: getPath, isOffline: true },
  { name: 'not-downloaded', path: getPath, loading: ['tables'], isOffline: true },
  { name: 'partial-cache', path: getPath, steps: restartWithPartialCache },
  { name: 'empty', path: getPath, data: 'empty' },
  { name: 'no-results', path: getPath, steps: searchMonopoly },
  {
    name: 'filter-sheet',
    path: getPath,
    steps: pressButtons('Filters', '1+'),
  },
  {
    name: 'filter-sheet-no-results',
    path: getPath,
    async steps(page) {
      await searchMonopoly(page);
      await pressButton(page, /^Filters/);
    },
  },
  {
    name: 'other-days',
    path: getPath,
    steps: (page) => page.getByPlaceholder('Search games').fill('Dixit'),
  },
  {
    name: 'nothing-coming-up',
    path: getPath,
    editRecords(records, { getTableId }) {
      const tableIds = ['finished', 'tomorrow'].map(getTableId);
      records.tables = records.tables.filter(({ id }) => tableIds.includes(id));
    },
  },
  {
    name: 'finished-shown',
    path: getPath,
    async steps(page) {
      await page.getByPlaceholder('Search games').fill('Ticket');
      await pressButton(page, 'finished or cancelled');
    },
  },
];
