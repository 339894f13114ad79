import { emailSchema } from '../../domain/schemas/signIn.js';
import { deleteAccount } from '../account/deleteAccount.js';
import { EMAIL_FAILURES, sendSessionLink } from './emailLinks.js';
import {
  renderDeletionCompletePage,
  renderDeletionConfirmationPage,
  renderDeletionRequestPage,
} from './pages/deletionPages.js';
import { renderEmailSentPage } from './pages/emailForms.js';
import { redeemEmailLink } from './providers/email.js';
import { consumeSessionQuota } from './rateLimits.js';
import { createSession, getSessionReference, readSession } from './sessions.js';

// An e-mail link proves ownership of the address, whichever provider the account signs in with.

const REQUEST_PATH = '/delete-account';
const CONFIRMATION_PATH = '/delete-account/confirm';

function createExpiredResponse(config) {
  const notice = 'That link has expired or was already used. Ask for a new one.';
  return { status: 410, page: renderDeletionRequestPage(config, { notice }) };
}

function showRequestForm(dependencies, { config }) {
  return { page: renderDeletionRequestPage(config) };
}

async function startDeletionSession(dependencies, ipAddress, email) {
  if (!(await consumeSessionQuota(dependencies, ipAddress, email))) {
    return EMAIL_FAILURES.rateLimited;
  }
  const sessionId = await createSession(dependencies, { purpose: 'deletion' });
  return sendSessionLink(dependencies, { sessionId, email, landingPath: CONFIRMATION_PATH });
}

async function sendConfirmationLink(dependencies, { config, params, ipAddress }) {
  const email = emailSchema.safeParse(params.email).data;
  const failure = email
    ? await startDeletionSession(dependencies, ipAddress, email)
    : EMAIL_FAILURES.invalid;
  if (failure) {
    const emailField = { email: params.email, emailError: failure.message };
    return { status: failure.status, page: renderDeletionRequestPage(config, emailField) };
  }
  const page = renderEmailSentPage(config, {
    email,
    instruction:
      'It looks like a sign-in e-mail. Nothing is deleted until you open it and confirm.',
    backUrl: config.pageUrl + REQUEST_PATH,
  });
  return { page };
}

async function showConfirmation(dependencies, { config, params: { sessionId, oobCode } }) {
  const session = await readSession(dependencies, sessionId, 'deletion');
  if (!session?.email || !oobCode) return createExpiredResponse(config);
  return { page: renderDeletionConfirmationPage(config, { session, oobCode }) };
}

async function confirmDeletion(dependencies, { config, params }) {
  const session = await readSession(dependencies, params.sessionId, 'deletion');
  const userId = session?.email && (await redeemEmailLink(config, session.email, params.oobCode));
  if (!userId) return createExpiredResponse(config);

  await deleteAccount(dependencies, userId, { eraseMessages: Boolean(params.eraseMessages) });
  await getSessionReference(dependencies.firestore, session.id).delete();
  return { page: renderDeletionCompletePage(config, session.email) };
}

export const DELETION_ROUTES = [
  { method: 'GET', path: REQUEST_PATH, handler: showRequestForm },
  { method: 'POST', path: REQUEST_PATH, provider: 'email', handler: sendConfirmationLink },
  { method: 'GET', path: CONFIRMATION_PATH, provider: 'email', handler: showConfirmation },
  { method: 'POST', path: CONFIRMATION_PATH, provider: 'email', handler: confirmDeletion },
];
