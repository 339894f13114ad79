const getListPath = ({ conventionPath }) => `${conventionPath}/looking`;
const getFormPath = ({ conventionPath }) => `${conventionPath}/post/new`;

function createThreadPath(postKey) {
  return ({ conventionPath, getPostId }) => `${conventionPath}/thread/${getPostId(postKey)}`;
}

async function createPost(page) {
  await page.getByRole('button', { name: 'New post' }).click();
  await page.getByLabel('Game (optional)').fill('Cascadia');
  await page.getByRole('button', { name: 'Post', exact: true }).click();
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
    steps: (page) => page.getByRole('button', { name: 'Options for Spirit Island' }).click(),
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
    steps: (page) => page.getByRole('button', { name: 'I’m in' }).first().click(),
  },
  { name: 'thread-own', path: createThreadPath('own') },
  { name: 'thread-long-text', path: createThreadPath('own'), data: 'longText' },
  { name: 'thread-closed', path: createThreadPath('expired') },
];
