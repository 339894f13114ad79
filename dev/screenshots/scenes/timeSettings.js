import { pressButtons } from '../steps.js';

// A phone with a 12-hour clock, in a zone whose offset few others share.
const phoneSettings = { hourCycle: 'h12', phoneTimezone: 'Asia/Kathmandu' };

function getPath(suffix) {
  return ({ conventionPath }) => `${conventionPath}/${suffix}`;
}

function getTablePath({ conventionPath, getTableId }) {
  return `${conventionPath}/table/${getTableId('open')}`;
}

export default [
  { name: 'tables', path: getPath('tables') },
  { name: 'table', path: getTablePath },
  { name: 'sign-up', path: getTablePath, steps: pressButtons('Sign up') },
  { name: 'new-table', path: getPath('table/new') },
  { name: 'schedule', path: getPath('schedule') },
  { name: 'chat', path: getPath('chat'), isOffline: true },
  { name: 'posts', path: getPath('looking') },
  { name: 'new-post', path: getPath('post/new') },
  { name: 'inbox', path: '/inbox' },
].map((scene) => ({ ...scene, ...phoneSettings }));
