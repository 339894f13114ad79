import { restartWithPartialCache } from '../partialCache.js';
import { pressButtons } from '../steps.js';

function getPath({ conventionPath }) {
  return `${conventionPath}/schedule`;
}

export default [
  { name: 'content', path: getPath },
  { name: 'content-tall', path: getPath, height: 1500 },
  { name: 'earlier-shown', path: getPath, steps: pressButtons('earlier game') },
  // A browser has no file system, so the export fails.
  { name: 'export-failed', path: getPath, height: 1700, steps: pressButtons('Export to calendar') },
  { name: 'long-text', path: getPath, data: 'longText' },
  { name: 'loading', path: getPath, loading: ['signups'] },
  { name: 'error', path: getPath, failing: ['signups'] },
  { name: 'offline', path: getPath, isOffline: true },
  { name: 'not-downloaded', path: getPath, loading: ['signups'], isOffline: true },
  { name: 'partial-cache', path: getPath, height: 1000, steps: restartWithPartialCache },
  { name: 'empty', path: getPath, data: 'empty' },
  {
    name: 'gap-tables',
    path: getPath,
    steps: (page) =>
      page
        .getByRole('button', { name: /\d tables? fit/ })
        .first()
        .click(),
  },
];
