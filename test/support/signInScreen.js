import { screen } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import { SIGN_IN_RETURN_URL } from '../../domain/signInLink';
import { pressButton } from './buttons';
import { completeSignInPage, getReturnParams } from './hostedPage';
import { backEnd } from './phone';

// A test file that uses these functions calls `jest.mock('expo-web-browser')`.

export const SIGN_IN_LABEL = 'Sign in or create an account';

export function createEmail() {
  return `${backEnd.createId().toLowerCase()}@example.test`;
}

/** Completes the real hosted page, and returns the URL with which it opens the app. */
export async function getReturnUrl(pageUrl, method, email = createEmail()) {
  const page = await completeSignInPage(pageUrl, method, { email });
  return `${SIGN_IN_RETURN_URL}?${new URLSearchParams(getReturnParams(page))}`;
}

/** Makes the next authentication session end with the URL that `getUrl(pageUrl)` returns. */
export function mockBrowserReturn(getUrl) {
  openAuthSessionAsync.mockImplementationOnce(async (pageUrl) => ({
    type: 'success',
    url: await getUrl(pageUrl),
  }));
}

/** Presses `buttonName`, closes the browser at once, and returns the URL of its page. */
export async function cancelSignIn(buttonName = SIGN_IN_LABEL) {
  const opening = new Promise((resolve) => {
    openAuthSessionAsync.mockImplementationOnce(async (pageUrl) => {
      resolve(pageUrl);
      return { type: 'dismiss' };
    });
  });
  await pressButton(buttonName);
  const pageUrl = await opening;
  await screen.findByText('You’re not signed in yet');
  return pageUrl;
}

/** Delivers `url` to the listeners that are subscribed, as the system does for a running app. */
export function emitLink(url) {
  const { calls, results } = Linking.addEventListener.mock;
  calls.forEach(([, listener], index) => {
    if (results[index].value.remove.mock.calls.length === 0) listener({ url });
  });
}
