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

export default [
  { name: 'channel', path: getChatPath },
  { name: 'channel-long-text', path: getChatPath, data: 'longText' },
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
    async steps(page) {
      await page.getByTestId('message-list').hover();
      await page.mouse.wheel(0, -900);
      await page.getByLabel('Jump to newest').waitFor();
    },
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
  {
    name: 'message-menu',
    login: 'organizer',
    path: getChatPath,
    steps: pressButtons(/demo tables/),
  },
  ...['Report', 'Block', 'Delete'].map((action) => ({
    name: `message-${action.toLowerCase()}`,
    login: 'organizer',
    path: getChatPath,
    steps: pressButtons(/demo tables/, action),
  })),
  {
    name: 'announcement-sheet',
    login: 'organizer',
    path: getChatPath,
    steps: pressButtons(/^Pinned announcement/),
  },
  { name: 'announcement-form', login: 'organizer', path: getAnnouncementPath },
  { name: 'thread', path: getTableThreadPath },
  {
    name: 'thread-empty',
    path: ({ conventionPath, getTableId }) => `${conventionPath}/thread/${getTableId('open')}`,
  },
  { name: 'thread-not-found', path: ({ conventionPath }) => `${conventionPath}/thread/unknown` },
];
