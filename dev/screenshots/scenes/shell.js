import { getMembershipId } from '../../../domain/ids.js';
import { pressButtons } from '../steps.js';

function getTablesPath({ conventionPath }) {
  return `${conventionPath}/tables`;
}

async function loseMembership(page, { firestore, conventionId, getUserId }) {
  const membershipId = getMembershipId(conventionId, getUserId('sam'));
  await firestore.doc(`memberships/${membershipId}`).update({ status: 'removed' });
  await page.getByText('You’re not in this convention').waitFor();
}

// The server's reply arrives, and the connection ends before any listener reports the change.
async function signUpThenDisconnect(page) {
  await pressButtons('Sign up', 'Take the seat')(page);
  await page.getByRole('button', { name: 'Take the seat' }).waitFor({ state: 'hidden' });
  await page.context().setOffline(true);
  await page.getByText('This screen will update').waitFor();
}

export default [
  { name: 'unknown-link', path: '/no/such/screen' },
  { name: 'startup-loading', path: '/', loading: ['users'] },
  { name: 'startup-error', path: '/', failing: ['users'] },
  { name: 'startup-offline', path: '/', loading: ['users'], isOffline: true },
  { name: 'convention-loading', path: getTablesPath, loading: ['rooms'] },
  { name: 'convention-error', path: getTablesPath, failing: ['rooms'] },
  { name: 'convention-not-downloaded', path: getTablesPath, loading: ['rooms'], isOffline: true },
  { name: 'membership-lost', path: getTablesPath, steps: loseMembership },
  {
    name: 'change-accepted-offline',
    path: ({ conventionPath, getTableId }) => `${conventionPath}/table/${getTableId('open')}`,
    results: { signUpForTable: { kind: 'seated', position: null } },
    steps: signUpThenDisconnect,
  },
  { name: 'not-member', login: 'noConventions', path: getTablesPath },
  {
    name: 'recovery',
    path: getTablesPath,
    editRecords(records) {
      records.conventions[0].name = { text: 'React cannot render an object' };
    },
    hasRenderError: true,
  },
];
