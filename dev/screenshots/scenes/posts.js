import { pressButton, pressButtons } from '../steps.js';

const getListPath = ({ conventionPath }) => `${conventionPath}/looking`;
const getFormPath = ({ conventionPath }) => `${conventionPath}/post/new`;
const getEditPath = ({ conventionPath, getPostId }) => `${conventionPath}/post/${getPostId('own')}`;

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

function addProfanity({ lfgPosts }, { getPostId }) {
  const post = lfgPosts.find(({ id }) => id === getPostId('anyGame'));
  post.note = 'Something light, with no bullshit.';
}

function linkTable({ lfgPosts }, { getPostId, getTableId }) {
  const post = lfgPosts.find(({ id }) => id === getPostId('answered'));
  Object.assign(post, { status: 'closed', tableId: getTableId('open') });
}

function reverseWindow({ lfgPosts }, { getPostId }) {
  const post = lfgPosts.find(({ id }) => id === getPostId('own'));
  Object.assign(post, { fromAt: post.toAt, toAt: post.fromAt });
}

function endConvention({ conventions: [convention] }) {
  convention.endDate = convention.startDate;
}

export default [
  { name: 'list', path: getListPath },
  { name: 'list-long-text', path: getListPath, data: 'longText' },
  { name: 'list-masked', path: getListPath, editRecords: addProfanity },
  { name: 'list-empty', path: getListPath, data: 'empty' },
  { name: 'list-ended', path: getListPath, data: 'empty', editRecords: endConvention },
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
  { name: 'menu-other-author', path: getListPath, steps: pressButtons('Options for Any game') },
  {
    name: 'close-confirm',
    path: getListPath,
    steps: pressButtons('Options for Spirit Island', 'Close post'),
  },
  { name: 'form', path: getFormPath },
  { name: 'form-at-limit', path: getFormPath, editRecords: reachPostLimit },
  { name: 'form-edit-long-text', path: getEditPath, data: 'longText' },
  {
    name: 'form-invalid',
    path: getEditPath,
    editRecords: reverseWindow,
    steps: pressButtons('Save changes'),
  },
  { name: 'form-not-found', path: ({ conventionPath }) => `${conventionPath}/post/unknown` },
  {
    name: 'thread-answering',
    path: getListPath,
    steps: pressButtons('I’m in'),
  },
  { name: 'thread-own', path: createThreadPath('own') },
  { name: 'thread-long-text', path: createThreadPath('own'), data: 'longText' },
  { name: 'thread-table-opened', path: createThreadPath('answered'), editRecords: linkTable },
  { name: 'thread-closed', path: createThreadPath('expired') },
];
