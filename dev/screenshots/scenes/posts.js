import { pressButton, pressButtons } from '../steps.js';

const getListPath = ({ conventionPath }) => `${conventionPath}/looking`;
const getFormPath = ({ conventionPath }) => `${conventionPath}/post/new`;

function createThreadPath(postKey) {
  return ({ conventionPath, getPostId }) => `${conventionPath}/thread/${getPostId(postKey)}`;
}

async function createPost(page) {
  await pressButton(page, 'New post');
  await page.getByLabel('Game (optional)').fill('Cascadia');
  await pressButton(page, /^Post$/);
}

function reachPostLimit({ lfgPosts }, { getUserId }) {
  for (const post of lfgPosts) post.userId = getUserId('sam');
}

export default [
  { name: 'list', path: getListPath },
  { name: 'list-long-text', path: getListPath, data: 'longText' },
  { name: 'list-empty', path: getListPath, data: 'empty' },
  { name: 'list-loading', path: getListPath, loading: ['lfgPosts'] },
  { name: 'list-error', path: getListPath, failing: ['lfgPosts'] },
  { name: 'list-not-downloaded', path: getListPath, loading: ['lfgPosts'], isOffline: true },
  { name: 'list-pending', path: getListPath, isOffline: true, steps: createPost },
  {
    name: 'list-refused',
    path: getListPath,
    refusals: { createLfgPost: { reason: 'post-limit-reached' } },
    steps: createPost,
  },
  {
    name: 'menu',
    path: getListPath,
    steps: pressButtons('Options for Spirit Island'),
  },
  {
    name: 'close-confirm',
    path: getListPath,
    steps: pressButtons('Options for Spirit Island', 'Close post'),
  },
  { name: 'form', path: getFormPath },
  { name: 'form-at-limit', path: getFormPath, editRecords: reachPostLimit },
  {
    name: 'form-edit-long-text',
    data: 'longText',
    path: ({ conventionPath, getPostId }) => `${conventionPath}/post/${getPostId('own')}`,
  },
  {
    name: 'thread-answering',
    path: getListPath,
    steps: pressButtons('I’m in'),
  },
  { name: 'thread-own', path: createThreadPath('own') },
  { name: 'thread-long-text', path: createThreadPath('own'), data: 'longText' },
  { name: 'thread-closed', path: createThreadPath('expired') },
];
