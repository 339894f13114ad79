import * as WebBrowser from 'expo-web-browser';
import { Linking, Platform } from 'react-native';
import { SIGN_IN_RETURN_URL } from '../domain/signInLink';
import { CallError } from '../firebase/callFunction';

/** Opens the hosted page. Resolves to the return URL, or to null when the browser closed first. */
export async function openSignInPage(pageUrl) {
  try {
    const result = await WebBrowser.openAuthSessionAsync(pageUrl, SIGN_IN_RETURN_URL);
    return result.type === 'success' ? result.url : null;
  } catch (error) {
    throw new CallError(`openAuthSessionAsync failed: ${error.message}`, 'browser-unavailable');
  }
}

/** On iOS the page still covers the app when an e-mail link returns. Android cannot close it. */
export function closeSignInPage() {
  if (Platform.OS === 'ios') WebBrowser.dismissAuthSession();
}

/** Calls `onUrl` with the link that started the app and with each later one. Returns the stop function. */
export function subscribeToLinks(onUrl) {
  const subscription = Linking.addEventListener('url', ({ url }) => onUrl(url));
  Linking.getInitialURL().then((url) => url && onUrl(url));
  return () => subscription.remove();
}

/** Returns the link's `{ sessionId, authorizationCode }`. An expired session's link has no code. */
export function parseReturnUrl(url) {
  const params = new URLSearchParams(url.split(/[?#]/)[1] ?? '');
  return { sessionId: params.get('sessionId'), authorizationCode: params.get('authorizationCode') };
}
