import { FieldValue } from 'firebase-admin/firestore';
import { pressButtons } from '../steps.js';

function getPath(tableKey) {
  return ({ conventionPath, getTableId }) => `${conventionPath}/table/${getTableId(tableKey)}`;
}

const hostScene = { login: 'host', path: getPath('hostedFull') };
const walkInScene = { login: 'host', path: getPath('hosted') };
const sectionScene = { path: getPath('open'), height: 1150 };
const SECTION_COLLECTIONS = ['signups', 'games'];
const contactNoteResults = { getContactNote: { contactNote: 'priya on the con Discord' } };

// The table fills after the sheet has offered a seat, and before the server handles the sign-up.
async function loseLastSeat(page, { firestore, getTableId }) {
  const tableReference = firestore.doc(`tables/${getTableId('open')}`);
  await page.route(/signUpForTable$/, async (route) => {
    const table = await tableReference.get();
    await tableReference.update({ seats: table.get('seatedCount') });
    await route.fallback();
  });
  await pressButtons('Sign up', 'Take the seat')(page);
  await page.getByText('Someone took the last seat first').waitFor();
}

async function withdrawTable(page, { firestore, getTableId }) {
  await firestore
    .doc(`tables/${getTableId('noHost')}`)
    .update({ withdrawn: true, updatedAt: FieldValue.serverTimestamp() });
  await page.getByText('This table isn’t here').waitFor();
}

export default [
  { name: 'view-open', path: getPath('hosted') },
  { name: 'view-seated', path: getPath('seated'), height: 1300 },
  { name: 'view-reserve', path: getPath('reserve') },
  { name: 'view-host', ...hostScene, height: 1500 },
  { name: 'view-organizer', login: 'organizer', path: getPath('noHost') },
  { name: 'view-no-cover', path: getPath('noCover') },
  { name: 'view-cancelled', path: getPath('cancelled') },
  { name: 'view-finished', login: 'host', path: getPath('finished') },
  { name: 'view-started', path: getPath('started') },
  {
    name: 'view-other-timezone',
    path: getPath('pastMidnight'),
    editRecords(records) {
      records.conventions[0].timezone = 'Asia/Kathmandu';
    },
  },
  { name: 'view-long-text', path: getPath('seated'), data: 'longText', height: 1900 },
  {
    name: 'view-scrolled',
    path: getPath('large'),
    steps: (page) =>
      page.getByRole('button', { name: 'Report this table' }).scrollIntoViewIfNeeded(),
  },
  {
    name: 'state-signup-not-open',
    path: getPath('tomorrowTournament'),
    editRecords(records, { now }) {
      records.conventions[0].signupOpensAt = now + 2 * 3_600_000;
    },
  },
  {
    name: 'state-unanswered',
    path: getPath('open'),
    refusals: { signUpForTable: { reason: 'timeout' } },
    steps: pressButtons('Sign up', 'Take the seat'),
  },
  { name: 'state-last-seat-lost', path: getPath('open'), steps: loseLastSeat },
  { name: 'state-offline', path: getPath('open'), isOffline: true },
  { name: 'state-loading', path: getPath('open'), loading: ['tables'] },
  { name: 'state-error', path: getPath('open'), failing: ['tables'] },
  { name: 'state-missing', path: ({ conventionPath }) => `${conventionPath}/table/unknown` },
  { name: 'state-withdrawn', path: getPath('noHost'), steps: withdrawTable },
  { name: 'state-not-downloaded', path: getPath('open'), loading: ['tables'], isOffline: true },
  { name: 'state-removed', login: 'finn', path: getPath('hostedFull') },
  { name: 'state-sections-loading', ...sectionScene, loading: SECTION_COLLECTIONS },
  { name: 'state-sections-error', ...sectionScene, failing: SECTION_COLLECTIONS },
  {
    name: 'state-sections-offline',
    ...sectionScene,
    loading: SECTION_COLLECTIONS,
    isOffline: true,
  },
  { name: 'sheet-sign-up', path: getPath('tomorrowDixit'), steps: pressButtons('Sign up') },
  { name: 'sheet-overlap', path: getPath('wouldOverlap'), steps: pressButtons('Sign up') },
  {
    name: 'sheet-overlap-long-text',
    path: getPath('hosted'),
    data: 'longText',
    steps: pressButtons('Sign up'),
  },
  {
    name: 'sheet-reserve-refused',
    path: getPath('full'),
    refusals: { signUpForTable: { reason: 'reserve-full' } },
    steps: pressButtons('Join reserve', 'Join the reserve'),
  },
  { name: 'sheet-leave', path: getPath('seated'), steps: pressButtons('Leave') },
  { name: 'sheet-leave-reserve', path: getPath('reserve'), steps: pressButtons('Leave reserve') },
  { name: 'sheet-player', path: getPath('hosted'), steps: pressButtons('Tomasz') },
  { name: 'sheet-player-block', path: getPath('hosted'), steps: pressButtons('Tomasz', 'Block') },
  { name: 'sheet-report', path: getPath('open'), steps: pressButtons('Report this table') },
  {
    name: 'sheet-report-sent',
    path: getPath('open'),
    steps: pressButtons('Report this table', 'Spam', 'Send report'),
  },
  {
    name: 'manage-player',
    ...hostScene,
    results: contactNoteResults,
    steps: pressButtons('Priya'),
  },
  {
    name: 'manage-player-loading',
    ...hostScene,
    loading: ['getContactNote'],
    steps: pressButtons('Priya'),
  },
  { name: 'manage-player-offline', ...hostScene, isOffline: true, steps: pressButtons('Priya') },
  { name: 'manage-player-long-text', ...hostScene, data: 'longText', steps: pressButtons('Priya') },
  {
    name: 'manage-remove',
    ...hostScene,
    results: contactNoteResults,
    steps: pressButtons('Priya', 'Remove from this table'),
  },
  {
    name: 'manage-transfer',
    ...hostScene,
    results: contactNoteResults,
    steps: pressButtons('Priya', 'Make them the host'),
  },
  { name: 'manage-change-host', ...hostScene, steps: pressButtons('Change host') },
  {
    name: 'manage-change-host-empty',
    login: 'diego',
    path: getPath('noCover'),
    steps: pressButtons('Change host'),
  },
  {
    name: 'manage-choose-host',
    login: 'organizer',
    path: getPath('noHost'),
    steps: pressButtons('Choose a host'),
  },
  { name: 'manage-cancel', ...hostScene, steps: pressButtons('Cancel table') },
  { name: 'manage-walk-in', ...walkInScene, steps: pressButtons('Seat a walk-in') },
  { name: 'manage-seat-member', ...walkInScene, steps: pressButtons('Seat a walk-in', 'Amara') },
  { name: 'manage-guest', ...walkInScene, steps: pressButtons('Seat a walk-in', 'A guest') },
];
