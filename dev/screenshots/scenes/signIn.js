import { randomBytes } from 'node:crypto';
import { MINUTE_MS } from '../../../domain/time.js';
import { toDocument } from '../../../functions/shared/records.js';
import { getSessionReference } from '../../../functions/signIn/sessions.js';
import { connectAdminSdk } from '../../backEnd/adminSdk.js';
import { PROJECT_ID } from '../../environment.js';
import { createStandInSignInConfig } from '../../standIns/identity/config.js';
import { listEmailLinks } from '../../standIns/identity/emailLinks.js';
import { pressButton, startSignOut } from '../steps.js';

const { pageUrl, returnUrl } = createStandInSignInConfig();
const SIGNED_OUT = { login: null, path: '/sign-in' };
const NEW_ACCOUNT = { login: 'newAccount', path: '/profile-setup' };

function startSignIn(page) {
  return pressButton(page, 'Sign in or create an account');
}

function createEmailAddress() {
  return `sam.${randomBytes(2).toString('hex')}@example.test`;
}

async function deleteAccountByEmail(page) {
  const email = createEmailAddress();
  await page.getByLabel('E-mail address').fill(email);
  await pressButton(page, 'E-mail me a confirmation link');
  await page.getByText(email).waitFor();
  const links = await listEmailLinks(PROJECT_ID);
  await page.goto(links.find((link) => link.email === email).url);
  await pressButton(page, 'Delete my account');
  await page.getByRole('heading', { name: 'Account deleted' }).waitFor();
}

/** A scene of the hosted page at `path`, in a session that has `sessionFields`. */
function createHostedScene(name, path, { sessionFields, ...scene } = {}) {
  const sessionId = randomBytes(32).toString('hex');
  return {
    name: `hosted-${name}`,
    login: null,
    path: `${pageUrl}${path}${path.includes('?') ? '&' : '?'}sessionId=${sessionId}`,
    // The Functions emulator serves the page from the default project, not from the scene's own.
    editRecords(records, { now }) {
      const session = {
        purpose: 'sign-in',
        rawNonce: 'nonce',
        email: null,
        expiresAt: now + 15 * MINUTE_MS,
        ...sessionFields,
      };
      return getSessionReference(connectAdminSdk().firestore, sessionId).set(toDocument(session));
    },
    ...scene,
  };
}

export default [
  { name: 'start', ...SIGNED_OUT },
  {
    name: 'slow',
    ...SIGNED_OUT,
    loading: ['startSignIn'],
    async steps(page) {
      await startSignIn(page);
      await page.getByText('This is taking longer than usual.').waitFor();
    },
  },
  {
    name: 'cancelled',
    ...SIGNED_OUT,
    results: { startSignIn: { sessionId: 'id', codeVerifier: 'verifier', url: 'about:blank' } },
    async steps(page) {
      const [popup] = await Promise.all([page.waitForEvent('popup'), startSignIn(page)]);
      await popup.close();
      await page.getByText('You’re not signed in yet').waitFor();
    },
  },
  ...['refused', 'expired'].map((name) => ({
    name,
    ...SIGNED_OUT,
    refusals: { startSignIn: { reason: `sign-in-${name}` } },
    steps: startSignIn,
  })),
  {
    name: 'unreachable',
    ...SIGNED_OUT,
    async steps(page) {
      await page.route('**/startSignIn', (route) => route.abort());
      await startSignIn(page);
    },
  },
  { name: 'profile-setup', ...NEW_ACCOUNT },
  { name: 'profile-setup-invalid', ...NEW_ACCOUNT, steps: (page) => pressButton(page, 'Continue') },
  {
    name: 'profile-setup-offline',
    ...NEW_ACCOUNT,
    isOffline: true,
    async steps(page) {
      await page.getByLabel('Display name').fill('Sam');
      await pressButton(page, 'Continue');
    },
  },
  { name: 'signing-out', ...NEW_ACCOUNT, steps: startSignOut('Use another account') },
  createHostedScene('methods', '/'),
  createHostedScene('email-invalid', '/', {
    async steps(page) {
      await page.getByLabel('E-mail address').fill('sam@example');
      await pressButton(page, 'E-mail me a sign-in link');
    },
  }),
  createHostedScene('not-found', '/no-such-page'),
  createHostedScene('provider-cancelled', '/google/callback?error=access_denied'),
  createHostedScene('email-sent', '/', {
    async steps(page) {
      await page.getByLabel('E-mail address').fill(createEmailAddress());
      await pressButton(page, 'E-mail me a sign-in link');
    },
  }),
  createHostedScene('email-link', '/email/link?oobCode=code', {
    sessionFields: { email: `${'a-long-address-'.repeat(4)}@example.test` },
  }),
  createHostedScene('return', '/email/link?oobCode=code', {
    sessionFields: { email: 'sam@example.test' },
    async steps(page) {
      // A 204 response keeps the page open, like a browser that blocks the redirect to the app.
      await page.route(`${returnUrl}?*`, (route) => route.fulfill({ status: 204 }));
      await pressButton(page, 'Continue to Tablecall');
    },
  }),
  // The handler throws on a session without `rawNonce`.
  createHostedScene('error', '/', { sessionFields: { rawNonce: null } }),
  createHostedScene('expired', '/', { sessionFields: { expiresAt: 0 } }),
  createHostedScene('policies', '/policies'),
  createHostedScene('deletion-request', '/delete-account'),
  createHostedScene('deletion-confirmation', '/delete-account/confirm?oobCode=code', {
    sessionFields: { purpose: 'deletion', email: 'sam@example.test' },
  }),
  createHostedScene('deletion-complete', '/delete-account', { steps: deleteAccountByEmail }),
];
