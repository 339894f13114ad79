import times from 'lodash/times.js';
import { getMembershipId } from '../../../domain/ids.js';
import { LIMITS } from '../../../domain/limits.js';
import { MINUTE_MS } from '../../../domain/time.js';
import { pressButton, pressButtons } from '../steps.js';

const getChatPath = ({ conventionPath }) => `${conventionPath}/chat`;
const getTableThreadPath = ({ conventionPath, getTableId }) =>
  `${conventionPath}/thread/${getTableId('seated')}`;
const getAnnouncementPath = ({ conventionPath }) => `${conventionPath}/admin/announcement`;

async function sendMessage(page, text) {
  await page.getByLabel('Message everyone').fill(text);
  await pressButton(page, 'Send');
}

function addOlderMessages({ messages }, { now }) {
  const [template] = messages;
  times(120, (index) => {
    const sentAt = now - (2000 + index * 3) * MINUTE_MS;
    const text = `Earlier message ${index + 1}`;
    messages.push({ ...template, id: `${template.id}${index}`, text, sentAt, updatedAt: sentAt });
  });
}

async function scrollUp(page) {
  await page.getByTestId('message-list').hover();
  await page.mouse.wheel(0, -900);
  await page.getByLabel('Jump to newest').waitFor();
}

// The request for the next page fails, because the message that is its cursor no longer exists.
async function failOlderPage(page, { firestore }) {
  await scrollUp(page);
  await firestore.recursiveDelete(firestore.collection('messages'));
  await page.mouse.wheel(0, -100_000);
  await page.getByText('Couldn’t load earlier messages').waitFor();
}

function addProfanity({ messages }, { getMessageId }) {
  const message = messages.find(({ id }) => id === getMessageId('latest'));
  message.text = 'Yes, but the queue is bullshit.';
}

function pausePosting({ conventions }) {
  for (const convention of conventions) convention.postingPaused = true;
}

const MESSAGE_MENU_SCENES = [
  ['message-menu', []],
  ['message-report', ['Report message']],
  ['message-report-invalid', ['Report message', 'Send report']],
  ['message-report-sent', ['Report message', 'Spam', 'Send report']],
  ['message-report-author', ['Report Priya']],
  ['message-block', ['Block']],
  ['message-delete', ['Delete']],
].map(([name, buttonNames]) => ({
  name,
  login: 'organizer',
  path: getChatPath,
  steps: pressButtons(/demo tables/, ...buttonNames),
}));

export default [
  { name: 'channel', path: getChatPath },
  { name: 'channel-long-text', path: getChatPath, data: 'longText' },
  { name: 'channel-masked', path: getChatPath, editRecords: addProfanity },
  { name: 'channel-paused', path: getChatPath, editRecords: pausePosting },
  { name: 'channel-empty', path: getChatPath, data: 'empty' },
  { name: 'channel-loading', path: getChatPath, loading: ['messages'] },
  { name: 'channel-error', path: getChatPath, failing: ['messages'] },
  { name: 'channel-not-downloaded', path: getChatPath, loading: ['messages'], isOffline: true },
  {
    name: 'channel-pending',
    path: getChatPath,
    isOffline: true,
    steps: (page) => sendMessage(page, 'Anyone up for Azul after lunch?'),
  },
  {
    name: 'channel-refused',
    path: getChatPath,
    async steps(page, { firestore, conventionId }) {
      await page.route(/:commit/, async (route) => {
        await firestore.doc(`conventions/${conventionId}`).update({ postingPaused: true });
        await route.continue();
      });
      await sendMessage(page, 'Anyone up for Azul after lunch?');
      await page.getByText('Not sent').waitFor();
    },
  },
  {
    name: 'channel-scrolled-up',
    path: getChatPath,
    editRecords: addOlderMessages,
    steps: scrollUp,
  },
  {
    name: 'channel-older-page-error',
    path: getChatPath,
    editRecords: addOlderMessages,
    steps: failOlderPage,
  },
  {
    name: 'channel-draft-too-long',
    path: getChatPath,
    steps: (page) =>
      page.getByLabel('Message everyone').fill(''.padEnd(LIMITS.messageLength + 12, 'Meeples! ')),
  },
  {
    name: 'orphaned-items',
    path: getChatPath,
    isOffline: true,
    async steps(page, { firestore, conventionId, getUserId }) {
      await sendMessage(page, 'Anyone up for Azul after lunch?');
      const membershipId = getMembershipId(conventionId, getUserId('sam'));
      await firestore.doc(`memberships/${membershipId}`).update({ status: 'removed' });
      await page.context().setOffline(false);
      await page.goto('/conventions');
      await page.getByText('Not sent').waitFor();
    },
  },
  ...MESSAGE_MENU_SCENES,
  {
    name: 'message-menu-long-text',
    path: getChatPath,
    data: 'longText',
    steps: pressButtons(/demo tables/),
  },
  {
    name: 'message-report-error',
    path: getChatPath,
    refusals: { createReport: { reason: 'report-limit-reached' } },
    steps: pressButtons(/demo tables/, 'Report message', 'Spam', 'Send report'),
  },
  {
    name: 'announcement-sheet',
    login: 'organizer',
    path: getChatPath,
    steps: pressButtons(/^Pinned announcement/),
  },
  {
    name: 'announcement-sheet-long-text',
    path: getChatPath,
    data: 'longText',
    steps: pressButtons(/^Pinned announcement/),
  },
  { name: 'announcement-form', login: 'organizer', path: getAnnouncementPath },
  {
    name: 'announcement-form-invalid',
    login: 'organizer',
    path: getAnnouncementPath,
    steps: pressButtons('Send to everyone'),
  },
  { name: 'thread', path: getTableThreadPath },
  { name: 'thread-long-text', path: getTableThreadPath, data: 'longText' },
  { name: 'thread-loading', path: getTableThreadPath, loading: ['messages'] },
  { name: 'thread-error', path: getTableThreadPath, failing: ['messages'] },
  { name: 'thread-offline', path: getTableThreadPath, isOffline: true },
  {
    name: 'thread-empty',
    path: ({ conventionPath, getTableId }) => `${conventionPath}/thread/${getTableId('open')}`,
  },
  { name: 'thread-not-found', path: ({ conventionPath }) => `${conventionPath}/thread/unknown` },
];
