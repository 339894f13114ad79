import times from 'lodash/times.js';

const GRANTED = { permissionStatus: 'granted' };

function createBannerSteps(title, body) {
  const notification = { id: 'banner', title, body, data: { type: 'promoted', path: '/inbox' } };
  return (page) =>
    page.evaluate(
      (push) => globalThis.services.pushService.receiveNotification(push),
      notification,
    );
}

function createWaitSteps(expectedText) {
  return (page) => page.getByText(expectedText).last().waitFor();
}

function fillInbox(records, { getUserId }) {
  const notification = records.notifications.find(({ userId }) => userId === getUserId('sam'));
  records.notifications = times(120, (index) => ({
    ...notification,
    id: `${notification.id}-${index}`,
    readAt: notification.sentAt,
  }));
}

async function scrollToInboxEnd(page) {
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, 100_000);
}

export default [
  {
    name: 'inbox',
    path: '/inbox',
    pushOptions: GRANTED,
    results: { listUpcomingGames: { games: [] } },
  },
  {
    name: 'inbox-long-text',
    path: '/inbox',
    data: 'longText',
    pushOptions: { permissionStatus: 'denied' },
  },
  {
    name: 'inbox-empty',
    path: '/inbox',
    data: 'empty',
    pushOptions: { permissionStatus: 'undetermined' },
  },
  {
    name: 'inbox-end',
    path: '/inbox',
    pushOptions: GRANTED,
    editRecords: fillInbox,
    steps: scrollToInboxEnd,
  },
  { name: 'inbox-loading', path: '/inbox', loading: ['notifications'] },
  {
    name: 'inbox-error',
    path: '/inbox',
    failing: ['notifications'],
    steps: createWaitSteps('Couldn’t load this'),
  },
  {
    name: 'inbox-offline',
    path: '/inbox',
    isOffline: true,
    pushOptions: GRANTED,
    steps: createWaitSteps('You’re offline'),
  },
  {
    name: 'inbox-not-downloaded',
    path: '/inbox',
    loading: ['notifications'],
    isOffline: true,
    steps: createWaitSteps('Not downloaded yet'),
  },
  {
    name: 'banner',
    path: ({ conventionPath }) => `${conventionPath}/tables`,
    steps: createBannerSteps(
      'You got a seat at Terraforming Mars',
      'This overlaps Wingspan. Sat 13 March, 17:00–20:00 · Main Hall',
    ),
  },
  {
    name: 'banner-long-text',
    path: '/settings',
    data: 'longText',
    steps: createBannerSteps(
      'Message from the host of Twilight Imperium and the Extraordinari…',
      'Maya: We are starting ten minutes late, so grab a drink first. '.repeat(4),
    ),
  },
];
