import { logger } from 'firebase-functions/logger';
import { emailSchema } from '../../domain/schemas/signIn.js';
import { EMAIL_FAILURES, sendSessionLink } from './emailLinks.js';
import { renderEmailSentPage } from './pages/emailForms.js';
import {
  renderEmailLinkPage,
  renderExpiredPage,
  renderMethodsPage,
  renderReturnPage,
} from './pages/signInPages.js';
import { exchangeAppleCode, getAppleAuthorizationUrl } from './providers/apple.js';
import { createEmailCredential } from './providers/email.js';
import { exchangeGoogleCode, getGoogleAuthorizationUrl } from './providers/google.js';
import { ProviderError } from './providers/request.js';
import { authorizeSession, readSession } from './sessions.js';
import { buildUrl } from './urls.js';

const CANCELLATION_ERRORS = new Set(['access_denied', 'user_cancelled_authorize']);

/** Wraps `handler` so that it receives the request's `session`. Providers return its id as `state`. */
function requireSession(handler) {
  return async (dependencies, request) => {
    const sessionId = request.params.sessionId ?? request.params.state ?? '';
    const session = await readSession(dependencies, sessionId, 'sign-in');
    if (!session) return { status: 410, page: renderExpiredPage(request.config, sessionId) };
    return handler(dependencies, { ...request, session });
  };
}

function createMethodsResponse({ config, session }, { status, ...feedback } = {}) {
  const page = renderMethodsPage(config, {
    sessionId: session.id,
    googleUrl: config.google && getGoogleAuthorizationUrl(config, session),
    appleUrl: config.apple && getAppleAuthorizationUrl(config, session),
    email: session.email,
    ...feedback,
  });
  return { status, page };
}

async function returnToApp(dependencies, { config, session }, authorization) {
  const authorizationCode = await authorizeSession(dependencies, session.id, authorization);
  return { page: renderReturnPage(config, { sessionId: session.id, authorizationCode }) };
}

function showMethods(dependencies, request) {
  return createMethodsResponse(request);
}

async function handleProviderCallback(dependencies, request, providerName, exchangeCode) {
  const { config, session, params } = request;
  if (CANCELLATION_ERRORS.has(params.error)) {
    return createMethodsResponse(request, {
      notice: `Sign-in with ${providerName} was cancelled. Choose how to continue.`,
    });
  }
  try {
    if (!params.code) throw new ProviderError('the callback has no code parameter');
    return await returnToApp(dependencies, request, await exchangeCode(config, session, params));
  } catch (error) {
    if (!(error instanceof ProviderError)) throw error;
    logger.warn(`${providerName} sign-in failed: ${error.message}`);
    return createMethodsResponse(request, {
      status: 400,
      notice: `${providerName} couldn’t sign you in. Try again, or choose another way.`,
    });
  }
}

function handleGoogleCallback(dependencies, request) {
  return handleProviderCallback(dependencies, request, 'Google', exchangeGoogleCode);
}

function handleAppleCallback(dependencies, request) {
  return handleProviderCallback(dependencies, request, 'Apple', exchangeAppleCode);
}

async function sendSignInLink(dependencies, request) {
  const { config, session, params } = request;
  const email = emailSchema.safeParse(params.email).data;
  const failure = email
    ? await sendSessionLink(dependencies, {
        sessionId: session.id,
        email,
        landingPath: '/email/link',
      })
    : EMAIL_FAILURES.invalid;
  if (failure) {
    return createMethodsResponse(request, {
      status: failure.status,
      email: params.email,
      emailError: failure.message,
    });
  }
  const page = renderEmailSentPage(config, {
    email,
    instruction: 'Open the link on this phone to finish signing in.',
    backUrl: buildUrl(config.pageUrl, { sessionId: session.id }),
  });
  return { page };
}

function createIncompleteLinkResponse(request) {
  return createMethodsResponse(request, {
    status: 400,
    notice: 'That link is incomplete. Ask for a new one.',
  });
}

// Mail scanners follow links, so only the POST from this page changes the session.
function showEmailLink(dependencies, request) {
  const { config, session, params } = request;
  if (!session.email || !params.oobCode) return createIncompleteLinkResponse(request);
  return { page: renderEmailLinkPage(config, { session, oobCode: params.oobCode }) };
}

function acceptEmailLink(dependencies, request) {
  const { config, session, params } = request;
  if (!session.email || !params.oobCode) return createIncompleteLinkResponse(request);
  const credential = createEmailCredential(config, session.email, params.oobCode);
  return returnToApp(dependencies, request, { credential });
}

export const SIGN_IN_ROUTES = [
  { method: 'GET', path: '/', handler: showMethods },
  { method: 'GET', path: '/google/callback', provider: 'google', handler: handleGoogleCallback },
  { method: 'POST', path: '/apple/callback', provider: 'apple', handler: handleAppleCallback },
  { method: 'POST', path: '/email', provider: 'email', handler: sendSignInLink },
  { method: 'GET', path: '/email/link', provider: 'email', handler: showEmailLink },
  { method: 'POST', path: '/email/link', provider: 'email', handler: acceptEmailLink },
].map((route) => ({ ...route, handler: requireSession(route.handler) }));
