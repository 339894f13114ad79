import { createStore } from 'zustand/vanilla';
import { CallError, callFunction } from '../firebase/callFunction';
import { createClientId } from '../firebase/records';
import { signInUser } from '../firebase/signIn';
import { closeSignInPage, openSignInPage, parseReturnUrl } from './signInBrowser';
import {
  addPendingSession,
  clearPendingSessions,
  getInstallationId,
  readPendingSessions,
} from './signInStorage';

const SLOW_REQUEST_MS = 6000;

/**
 * Creates the hosted sign-in's state machine. Its `store` holds `{ status, error }`, where `status`
 * is "idle", "pending", "slow", "cancelled" or "failed". `continueSignIn` starts or retries.
 */
export function createSignInFlow({ auth, firestore, functions, storage }) {
  const store = createStore(() => ({ status: 'idle', error: null }));
  const handledUrls = new Set();
  let currentStep = null;

  // A retry or a link can replace a running step, whose outcome then no longer changes the state.
  function beginStep(retryStep) {
    const step = {
      retryStep,
      isCurrent: () => currentStep === step,
      setStatus(status, error = null) {
        if (step.isCurrent()) store.setState({ status, error });
      },
    };
    currentStep = step;
    step.setStatus('pending');
    return step;
  }

  function failStep(step, error) {
    // After a lost connection the same request can still succeed. After a refusal it cannot.
    if (!error.isOutcomeUnknown) step.retryStep = startSession;
    step.setStatus('failed', error);
  }

  /** Runs `sendRequest` as a step, then `handleResult(result, step)`. */
  async function runRequest(sendRequest, handleResult) {
    const step = beginStep(() => runRequest(sendRequest, handleResult));
    const slowTimer = setTimeout(() => step.setStatus('slow'), SLOW_REQUEST_MS);
    try {
      const result = await sendRequest().finally(() => clearTimeout(slowTimer));
      await handleResult(result, step);
    } catch (error) {
      failStep(step, error);
    }
  }

  function startSession() {
    return runRequest(requestSession, (pageUrl, step) => step.isCurrent() && openPage(pageUrl));
  }

  async function requestSession() {
    const installationId = await getInstallationId(storage, () => createClientId(firestore));
    const { url, ...session } = await callFunction(functions, 'startSignIn', { installationId });
    await addPendingSession(storage, session);
    return url;
  }

  async function openPage(pageUrl) {
    const step = beginStep(startSession);
    try {
      const returnUrl = await openSignInPage(pageUrl);
      if (returnUrl) await handleUrl(returnUrl);
      // The session stays pending: its e-mail link can still arrive, and so can a late Android link.
      step.setStatus('cancelled');
    } catch (error) {
      failStep(step, error);
    }
  }

  function finishSession(data) {
    return runRequest(
      () => callFunction(functions, 'finishSignIn', data),
      ({ credential }) =>
        runRequest(
          () => signInUser(auth, credential),
          () => clearPendingSessions(storage),
        ),
    );
  }

  async function handleUrl(url) {
    const { sessionId, authorizationCode } = parseReturnUrl(url);
    const sessions = await readPendingSessions(storage);
    // The launch link is reported again after a sign-out, when no session is pending.
    if (!sessionId || sessions.length === 0 || handledUrls.has(url)) return;
    handledUrls.add(url);
    closeSignInPage();

    const session = sessions.find((pendingSession) => pendingSession.sessionId === sessionId);
    if (session && authorizationCode) {
      await finishSession({ ...session, authorizationCode });
    } else {
      const error = new CallError(
        'the return URL has no code for a pending session',
        'sign-in-expired',
      );
      failStep(beginStep(startSession), error);
    }
  }

  return { store, handleUrl, continueSignIn: () => (currentStep?.retryStep ?? startSession)() };
}
