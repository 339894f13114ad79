import { restartWithPartialCache } from '../partialCache.js';
import { pressButtons } from '../steps.js';

function getPath({ conventionPath }) {
  return `${conventionPath}/tables`;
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
  {
    name: 'no-results',
    path: getPath,
    steps: (page) => page.getByPlaceholder('Search games').fill('Monopoly'),
  },
  {
    name: 'filter-sheet',
    path: getPath,
    steps: pressButtons('Filters', '1+'),
  },
];
