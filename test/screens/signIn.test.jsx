/** @uses-functions-emulator */
import { screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { callFunction } from '../../firebase/callFunction';
import { pressButton } from '../support/buttons';
import { backEnd, createPhone, openApp } from '../support/phone';
import {
  cancelSignIn,
  createEmail,
  emitLink,
  getReturnUrl,
  mockBrowserReturn,
  SIGN_IN_LABEL,
} from '../support/signInScreen';

jest.mock('expo-web-browser');

const WELCOME_TITLE = 'Welcome to Tablecall';

function mockGoogleSignIn() {
  mockBrowserReturn((pageUrl) => getReturnUrl(pageUrl, 'Google'));
}

test.each([
  ['Google', 'google.com'],
  ['Apple', 'apple.com'],
  ['e-mail', 'password'],
])('signs in with %s', async (method, providerId) => {
  const email = createEmail();
  const phone = await openApp();
  mockBrowserReturn((pageUrl) => getReturnUrl(pageUrl, method, email));

  await pressButton(SIGN_IN_LABEL);

  expect(await screen.findByText(WELCOME_TITLE)).toBeOnTheScreen();
  expect(phone.services.auth.currentUser.providerData).toMatchObject([{ providerId, email }]);
});

test('asks a new user for a display name and then shows the conventions', async () => {
  const user = await backEnd.createUser({ hasProfile: false });
  await openApp({ user });

  await userEvent.type(await screen.findByLabelText('Display name'), ' Sam ');
  await pressButton('Continue');

  expect(await screen.findByText('Join with a code or create a convention.')).toBeOnTheScreen();
  expect(await backEnd.getRecord(`users/${user.userId}`)).toMatchObject({
    displayName: 'Sam',
    contactNote: null,
    pushNewTables: true,
    pushMyGames: true,
  });
});

test('saves the contact note of a new user', async () => {
  const user = await backEnd.createUser({ hasProfile: false });
  await openApp({ user });
  await userEvent.paste(await screen.findByLabelText('Display name'), 'Sam');
  await userEvent.paste(screen.getByLabelText('Contact note (optional)'), 'Green hat');

  await pressButton('Continue');

  await screen.findByText('Join with a code or create a convention.');
  expect(await backEnd.getRecord(`users/${user.userId}`)).toMatchObject({
    contactNote: 'Green hat',
  });
});

test('refreshes an ID token that expired while the app was closed', async () => {
  const phone = await openApp({ user: await backEnd.createUser() });
  await screen.findByText('Join with a code or create a convention.');
  await phone.closeApp();
  const sessionKey = (await phone.storage.getAllKeys()).find((key) => key.includes('authUser'));
  const session = JSON.parse(await phone.storage.getItem(sessionKey));
  Object.assign(session.stsTokenManager, { accessToken: 'expired-token', expirationTime: 1 });
  await phone.storage.setItem(sessionKey, JSON.stringify(session));

  await phone.openApp();
  await phone.services.auth.authStateReady();

  await expect(callFunction(phone.services.functions, 'listUpcomingGames')).resolves.toMatchObject({
    games: [],
  });
});

test('finishes when the e-mail link starts the app after its process ended', async () => {
  const phone = await openApp();
  const returnUrl = await getReturnUrl(await cancelSignIn(), 'e-mail');
  await phone.closeApp();
  Linking.getInitialURL.mockResolvedValueOnce(returnUrl);

  await phone.openApp({ path: `/sign-in${new URL(returnUrl).search}` });

  expect(await screen.findByText(WELCOME_TITLE)).toBeOnTheScreen();
});

test('finishes with the e-mail link of an earlier attempt', async () => {
  await openApp();
  const firstPageUrl = await cancelSignIn();
  await cancelSignIn('Try again');

  emitLink(await getReturnUrl(firstPageUrl, 'e-mail'));

  expect(await screen.findByText(WELCOME_TITLE)).toBeOnTheScreen();
});

test('starts again after the session has expired', async () => {
  await openApp();
  mockBrowserReturn(async (pageUrl) => {
    const returnUrl = await getReturnUrl(pageUrl, 'Google');
    const sessionId = new URL(pageUrl).searchParams.get('sessionId');
    await backEnd.setFields(`signInSessions/${sessionId}`, { expiresAt: 0 });
    return returnUrl;
  });
  await pressButton(SIGN_IN_LABEL);
  await screen.findByText(/That sign-in has expired/);
  mockGoogleSignIn();

  await pressButton('Try again');

  expect(await screen.findByText(WELCOME_TITLE)).toBeOnTheScreen();
});

test('stays signed out when Firebase refuses the account', async () => {
  const { userId, email } = await backEnd.createUser();
  await backEnd.dependencies.auth.updateUser(userId, { disabled: true });
  const phone = await openApp();
  mockBrowserReturn((pageUrl) => getReturnUrl(pageUrl, 'e-mail', email));

  await pressButton(SIGN_IN_LABEL);

  expect(await screen.findByText(/We couldn’t sign you in with that account/)).toBeOnTheScreen();
  expect(phone.services.auth.currentUser).toBeNull();
});

test('resumes without the browser when the connection failed at the last step', async () => {
  const phone = await openApp();
  phone.proxies.auth.setMode('offline');
  mockGoogleSignIn();
  await pressButton(SIGN_IN_LABEL);
  await screen.findByText(/We couldn’t reach the server/);
  phone.setNetworkMode('online');

  await pressButton('Try again');

  expect(await screen.findByText(WELCOME_TITLE)).toBeOnTheScreen();
});

test('offers a retry while the server is slow', async () => {
  const phone = await createPhone();
  phone.setNetworkMode('stalled');
  await phone.openApp();
  await pressButton(SIGN_IN_LABEL);
  await screen.findByText('This is taking longer than usual.');
  phone.setNetworkMode('online');
  mockGoogleSignIn();

  await pressButton('Try again');

  expect(await screen.findByText(WELCOME_TITLE)).toBeOnTheScreen();
});

test('shows the community rules before sign-in', async () => {
  await openApp();

  await userEvent.press(await screen.findByRole('link', { name: /By continuing you accept/ }));

  expect(await screen.findByText('Be a good tablemate')).toBeOnTheScreen();
});
