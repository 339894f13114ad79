import { pressButton, startSignOut } from '../steps.js';

const DELETION_PATH = '/settings/delete-account';

function blockPeople(records, { getUserId }) {
  const profile = records.users.find(({ id }) => id === getUserId('sam'));
  profile.blockedUserIds = ['tomasz', 'finn', 'noor'].map((person) => getUserId(person));
}

function makeSoleOrganizer(records, { conventionId, getUserId }) {
  records.conventions.find(({ id }) => id === conventionId).organizerIds = [getUserId('olivia')];
}

function makeOnlyMember(records, context) {
  makeSoleOrganizer(records, context);
  const userId = context.getUserId('olivia');
  records.memberships = records.memberships.filter((membership) => membership.userId === userId);
}

async function saveDisplayName(page, displayName) {
  await page.getByLabel('Display name').fill(displayName);
  await pressButton(page, 'Save changes');
}

const SOLE_ORGANIZER = { login: 'organizer', path: DELETION_PATH, editRecords: makeSoleOrganizer };

export default [
  { name: 'home', path: '/settings', pushOptions: { permissionStatus: 'granted' }, height: 960 },
  {
    name: 'permission-undetermined',
    path: '/settings',
    pushOptions: { permissionStatus: 'undetermined' },
  },
  {
    name: 'permission-denied',
    path: '/settings',
    data: 'longText',
    pushOptions: { permissionStatus: 'denied' },
  },
  {
    name: 'offline',
    path: '/settings',
    isOffline: true,
    steps: (page) => page.getByRole('switch', { name: 'New tables' }).click(),
  },
  {
    name: 'sign-out',
    path: '/settings',
    isOffline: true,
    steps: (page) => pressButton(page, 'Sign out'),
  },
  {
    name: 'signing-out',
    path: '/settings',
    pushOptions: { permissionStatus: 'granted' },
    height: 960,
    loading: ['unregisterDevice'],
    steps: startSignOut('Sign out'),
  },
  { name: 'profile', path: '/settings/profile', data: 'longText' },
  {
    name: 'profile-invalid',
    path: '/settings/profile',
    steps: (page) => saveDisplayName(page, 'S'),
  },
  {
    name: 'profile-offline',
    path: '/settings/profile',
    isOffline: true,
    steps: (page) => saveDisplayName(page, 'Samira'),
  },
  {
    name: 'profile-discard',
    path: '/settings',
    async steps(page) {
      await pressButton(page, 'Edit profile');
      await page.getByLabel('Display name').fill('Samira');
      await page
        .getByRole('button', { name: /^(Back|Close)$/ })
        .last()
        .click();
    },
  },
  { name: 'blocked', path: '/settings/blocked', editRecords: blockPeople },
  { name: 'blocked-long', path: '/settings/blocked', data: 'longText', editRecords: blockPeople },
  {
    name: 'blocked-loading',
    path: '/settings/blocked',
    editRecords: blockPeople,
    loading: ['memberships'],
  },
  {
    name: 'blocked-offline',
    path: '/settings/blocked',
    editRecords: blockPeople,
    loading: ['memberships'],
    isOffline: true,
    steps: (page) => pressButton(page, 'Unblock'),
  },
  { name: 'blocked-empty', path: '/settings/blocked' },
  { name: 'privacy', path: '/settings/privacy' },
  { name: 'community-rules', path: '/community-rules', login: null },
  { name: 'delete', path: DELETION_PATH },
  {
    name: 'delete-confirm',
    path: DELETION_PATH,
    steps: (page) => pressButton(page, 'Delete my account'),
  },
  { name: 'delete-offline', path: DELETION_PATH, isOffline: true },
  { name: 'delete-loading', path: DELETION_PATH, loading: ['memberships'] },
  { name: 'delete-load-error', path: DELETION_PATH, failing: ['memberships'] },
  { name: 'delete-sole-organizer', ...SOLE_ORGANIZER },
  { name: 'delete-sole-organizer-long-text', ...SOLE_ORGANIZER, data: 'longText' },
  { name: 'delete-only-member', ...SOLE_ORGANIZER, editRecords: makeOnlyMember },
  {
    name: 'delete-successor',
    ...SOLE_ORGANIZER,
    steps: (page) => page.getByRole('button', { name: 'Who takes over?' }).first().click(),
  },
  {
    name: 'delete-error',
    path: DELETION_PATH,
    failing: ['deleteAccount'],
    async steps(page) {
      await pressButton(page, 'Delete my account');
      await pressButton(page, 'Delete for good');
    },
  },
];
