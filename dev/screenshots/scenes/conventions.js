import { addDays, DAY_MS } from '../../../domain/time.js';
import { restartWithPartialCache } from '../partialCache.js';
import { pressButton, pressButtons } from '../steps.js';

// Exceeds the height of one page of members.
const LIST_SCROLL_DISTANCE = 5000;

function addPastAndFutureConventions(records, { conventionId, getUserId }) {
  const [convention] = records.conventions;
  const membership = records.memberships.find(({ userId }) => userId === getUserId('sam'));
  const variants = [
    { suffix: 'A0', name: 'Midsummer Meeple Weekend', dayOffset: 150, role: 'organizer' },
    { suffix: 'B0', name: 'Autumn Game Days', dayOffset: -90, role: 'attendee' },
  ];
  for (const { suffix, name, dayOffset, role } of variants) {
    const id = conventionId.slice(suffix.length) + suffix;
    const startDate = addDays(convention.startDate, dayOffset);
    records.conventions.push({
      ...convention,
      id,
      name,
      startDate,
      endDate: addDays(startDate, 1),
    });
    records.memberships.push({
      ...membership,
      id: `${id}_${membership.userId}`,
      conventionId: id,
      role,
      joinedAt: membership.joinedAt + Math.min(dayOffset, -1) * DAY_MS,
    });
  }
}

async function createConvention(page) {
  await page.getByLabel('Name', { exact: true }).fill('Lake Con');
  await pressButton(page, 'Create convention');
}

async function createConventionWithLostReply(page) {
  await pressButton(page, 'Add a room');
  await page.getByLabel('Room 2', { exact: true }).fill('Attic');
  await page.route('**/createConvention', (route) => route.abort());
  await createConvention(page);
  await page.getByText('These may be saved already').waitFor();
}

function duplicateAttendees({ memberships }) {
  const duplicates = memberships
    .filter(({ role }) => role === 'attendee')
    .map(({ id, userId, ...fields }) => ({ ...fields, id: `${id}2`, userId: `${userId}2` }));
  memberships.push(...duplicates);
}

async function scrollToNextPageError(page) {
  await page.getByRole('button', { name: /Ben/ }).first().hover();
  await page.mouse.wheel(0, LIST_SCROLL_DISTANCE);
  await page.getByText('Couldn’t load more members.').waitFor();
  await page.mouse.wheel(0, LIST_SCROLL_DISTANCE);
}

function keepOnlyOrganizerAsHost(records, { getTableId, getUserId }) {
  const organizerId = getUserId('olivia');
  records.memberships = records.memberships.filter(({ userId }) => userId === organizerId);
  records.tables.find(({ id }) => id === getTableId('hosted')).hostId = organizerId;
}

const LIST = { path: '/conventions' };
const EMPTY_LIST = { ...LIST, login: 'noConventions' };
const FORM = { path: '/conventions/new' };
const TAB = { path: ({ conventionPath }) => `${conventionPath}/tables` };

function getAdminScene(subpath) {
  return { login: 'organizer', path: ({ conventionPath }) => `${conventionPath}/admin${subpath}` };
}

const HUB = getAdminScene('');
const DETAILS = getAdminScene('/details');
const ROOMS = getAdminScene('/rooms');
const MEMBERS = getAdminScene('/members');
const OVERVIEW = getAdminScene('/overview');
const MEMBER_QUERY = 'memberships by searchName';
const PICKER = {
  login: 'organizer',
  path: ({ conventionPath, getTableId }) => `${conventionPath}/table/${getTableId('hosted')}`,
  steps: pressButtons('Change host'),
};

export default [
  { name: 'list', ...LIST, editRecords: addPastAndFutureConventions },
  { name: 'list-empty', ...EMPTY_LIST },
  { name: 'list-loading', ...LIST, loading: ['memberships'] },
  { name: 'list-error', ...LIST, failing: ['memberships'] },
  { name: 'list-card-loading', ...LIST, loading: ['conventions'] },
  { name: 'list-card-error', ...LIST, failing: ['conventions'] },
  { name: 'list-offline-long-text', ...LIST, data: 'longText', isOffline: true },
  {
    name: 'list-wrong-code',
    ...EMPTY_LIST,
    refusals: { joinConvention: { reason: 'join-code-unknown' } },
    async steps(page) {
      await page.getByLabel('Join code').fill('k7p-2qw');
      await page.getByRole('button', { name: 'Join', exact: true }).click();
    },
  },
  { name: 'new', ...FORM, height: 1140 },
  { name: 'new-invalid', ...FORM, steps: pressButtons('Add a room', 'Create convention') },
  { name: 'new-saving', ...FORM, loading: ['createConvention'], steps: createConvention },
  { name: 'new-offline', ...FORM, isOffline: true, steps: createConvention },
  { name: 'new-lost-reply', ...FORM, height: 1300, steps: createConventionWithLostReply },
  { name: 'new-discard', ...FORM, steps: pressButtons('Add a room', /^Close$/) },
  { name: 'new-dates', ...FORM, steps: pressButtons('Dates') },
  { name: 'new-dates-last-day', ...FORM, steps: pressButtons('Dates', 'Next month', / 12 /) },
  { name: 'new-closing-date', ...FORM, steps: pressButtons('Closes on') },
  { name: 'new-time-zone', ...FORM, steps: pressButtons('Time zone') },
  {
    name: 'new-time-zone-no-results',
    ...FORM,
    async steps(page) {
      await pressButton(page, 'Time zone');
      await page.getByLabel('Search cities').fill('Atlantis');
    },
  },
  { name: 'menu', ...TAB, login: 'organizer', steps: pressButtons('Convention menu') },
  {
    name: 'menu-leave',
    ...TAB,
    data: 'longText',
    steps: pressButtons('Convention menu', 'Leave convention'),
  },
  {
    name: 'menu-leave-last-organizer',
    ...TAB,
    login: 'organizer',
    editRecords({ conventions: [convention] }) {
      convention.organizerIds = convention.organizerIds.slice(0, 1);
    },
    steps: pressButtons('Convention menu', 'Leave convention'),
  },
  { name: 'admin', ...HUB, height: 1120 },
  { name: 'admin-offline-long-text', ...HUB, data: 'longText', isOffline: true },
  { name: 'admin-attendee', ...HUB, login: 'attendee' },
  { name: 'admin-delete', ...HUB, data: 'longText', steps: pressButtons('Delete convention') },
  { name: 'details', ...DETAILS, height: 1220 },
  {
    name: 'details-longest-date',
    ...DETAILS,
    editRecords({ conventions: [convention] }) {
      convention.signupOpensAt = Date.parse('2020-09-30T12:00Z');
    },
  },
  {
    name: 'details-offline-long-text',
    ...DETAILS,
    data: 'longText',
    isOffline: true,
    steps: pressButtons('Save changes'),
  },
  {
    name: 'details-refused',
    ...DETAILS,
    refusals: { updateConvention: { reason: 'dates-exclude-tables', tableCount: 12 } },
    steps: pressButtons('Save changes'),
  },
  { name: 'rooms', ...ROOMS },
  { name: 'rooms-long-text', ...ROOMS, data: 'longText' },
  { name: 'rooms-reordered', ...ROOMS, steps: pressButtons(/^Move .* up$/) },
  {
    name: 'rooms-offline',
    ...ROOMS,
    isOffline: true,
    steps: pressButtons(/^Move .* up$/, 'Save order'),
  },
  { name: 'rooms-actions-long-text', ...ROOMS, data: 'longText', steps: pressButtons(/^Edit /) },
  {
    name: 'rooms-rename-refused',
    ...ROOMS,
    refusals: { renameRoom: { reason: 'room-name-taken' } },
    steps: pressButtons(/^Edit /, 'Rename', 'Save room'),
  },
  { name: 'rooms-add', ...ROOMS, steps: pressButtons('Add a room') },
  {
    name: 'rooms-discard',
    ...ROOMS,
    async steps(page) {
      await pressButton(page, 'Add a room');
      await page.getByLabel('Room name').fill('Attic');
      await pressButton(page, 'Not now');
    },
  },
  {
    name: 'rooms-delete-refused',
    ...ROOMS,
    steps: pressButtons(/^Edit /, /^Delete$/, 'Delete room'),
  },
  { name: 'members', ...MEMBERS },
  { name: 'members-long-text', ...MEMBERS, data: 'longText' },
  { name: 'members-loading', ...MEMBERS, loading: [MEMBER_QUERY] },
  { name: 'members-error', ...MEMBERS, failing: [MEMBER_QUERY] },
  {
    name: 'members-next-page-error',
    ...MEMBERS,
    height: 700,
    isOffline: true,
    editRecords: duplicateAttendees,
    steps: scrollToNextPageError,
  },
  { name: 'members-removed', ...MEMBERS, steps: pressButtons('Removed') },
  {
    name: 'members-empty',
    ...MEMBERS,
    editRecords(records) {
      records.memberships = records.memberships.filter(({ status }) => status !== 'removed');
    },
    steps: pressButtons('Removed'),
  },
  {
    name: 'members-no-results',
    ...MEMBERS,
    steps: (page) => page.getByLabel('Search members').fill('zz'),
  },
  { name: 'members-offline', ...MEMBERS, isOffline: true, steps: pressButtons('Organizers') },
  { name: 'members-actions', ...MEMBERS, steps: pressButtons(/Hugo/) },
  { name: 'members-remove', ...MEMBERS, steps: pressButtons(/Hugo/, 'Remove from convention') },
  {
    name: 'members-step-down-refused',
    ...MEMBERS,
    refusals: { setMemberRole: { reason: 'last-organizer' } },
    steps: pressButtons('Organizers', /You/, 'Step down as organizer', 'Step down as organizer'),
  },
  { name: 'member-picker', ...PICKER },
  { name: 'member-picker-empty', ...PICKER, editRecords: keepOnlyOrganizerAsHost },
  { name: 'member-picker-loading', ...PICKER, loading: [MEMBER_QUERY] },
  { name: 'member-picker-error', ...PICKER, failing: [MEMBER_QUERY] },
  { name: 'member-picker-offline', ...PICKER, isOffline: true },
  { name: 'member-picker-long-text', ...PICKER, data: 'longText' },
  {
    name: 'member-picker-no-results',
    ...PICKER,
    async steps(page) {
      await PICKER.steps(page);
      await page.getByLabel('Search members').fill('zz');
    },
  },
  { name: 'overview', ...OVERVIEW, height: 1300 },
  { name: 'overview-empty', ...OVERVIEW, data: 'empty' },
  { name: 'overview-long-text', ...OVERVIEW, data: 'longText', height: 1500 },
  { name: 'overview-loading', ...OVERVIEW, loading: ['tables'] },
  { name: 'overview-error', ...OVERVIEW, failing: ['tables'] },
  { name: 'overview-offline', ...OVERVIEW, isOffline: true },
  { name: 'overview-partial-cache', ...OVERVIEW, steps: restartWithPartialCache },
];
