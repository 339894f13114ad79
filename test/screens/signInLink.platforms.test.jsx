/** @uses-functions-emulator */
import { screen } from '@testing-library/react-native';
import { dismissAuthSession } from 'expo-web-browser';
import { Platform } from 'react-native';
import { pressButton } from '../support/buttons';
import { openApp } from '../support/phone';
import {
  cancelSignIn,
  emitLink,
  getReturnUrl,
  mockBrowserReturn,
  SIGN_IN_LABEL,
} from '../support/signInScreen';

jest.mock('expo-web-browser');

test('finishes when the link arrives after the browser reported a dismissal', async () => {
  await openApp();
  const pageUrl = await cancelSignIn();

  emitLink(await getReturnUrl(pageUrl, 'Google'));

  expect(await screen.findByText('Welcome to Tablecall')).toBeOnTheScreen();
});

test('handles a URL once when both the browser and a link event report it', async () => {
  dismissAuthSession.mockClear();
  await openApp();
  mockBrowserReturn(async (pageUrl) => {
    const returnUrl = await getReturnUrl(pageUrl, 'Google');
    emitLink(returnUrl);
    return returnUrl;
  });

  await pressButton(SIGN_IN_LABEL);

  expect(await screen.findByText('Welcome to Tablecall')).toBeOnTheScreen();
  // The function throws on Android.
  expect(dismissAuthSession).toHaveBeenCalledTimes(Platform.select({ ios: 1, android: 0 }));
});
