import { restartWithPartialCache } from '../partialCache.js';

function getPath({ conventionPath }) {
  return `${conventionPath}/schedule`;
}

export default [
  { name: 'content', path: getPath },
  { name: 'content-tall', path: getPath, height: 1500 },
  { name: 'long-text', path: getPath, data: 'longText' },
  { name: 'loading', path: getPath, loading: ['signups'] },
  { name: 'error', path: getPath, failing: ['signups'] },
  { name: 'offline', path: getPath, isOffline: true },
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
