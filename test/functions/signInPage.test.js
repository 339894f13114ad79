import { logger } from 'firebase-functions/logger';
import { createStandInSignInConfig } from '../../dev/standIns/identity/config.js';
import { MINUTE_MS } from '../../domain/time.js';
import {
  completeSignInPage,
  getReturnParams,
  openEmailLink,
  openPage,
} from '../support/hostedPage.js';
import { backEnd } from '../support/server.js';
import { serveSignInPage } from '../support/signIn.js';

const { createEmail, finishSignIn, getPageUrl, overrideConfig, startSignIn } =
  serveSignInPage(backEnd);

async function openMethodsPage() {
  return openPage((await startSignIn()).url);
}

/** Returns the stand-in's page that would post Apple's response to the callback. */
async function authorizeWithApple() {
  const consentPage = await (await openMethodsPage()).followLink('Continue with Apple');
  return consentPage.submitForm({ email: createEmail(), decision: 'allow' });
}

beforeEach(() => {
  jest.spyOn(logger, 'warn').mockImplementation();
});

describe('the page', () => {
  test.each([
    ['google', 'Continue with Google'],
    ['apple', 'Continue with Apple'],
    ['email', 'E-mail me a sign-in link'],
  ])('offers %s only when it is configured', async (provider, label) => {
    const configuredPage = await openMethodsPage();
    overrideConfig({ [provider]: null });

    expect(configuredPage.text).toContain(label);
    expect((await openMethodsPage()).text).not.toContain(label);
  });

  test('has no route for a provider that is not configured', async () => {
    const page = await openMethodsPage();
    overrideConfig({ email: null });

    expect((await page.submitForm({ email: createEmail() })).status).toBe(404);
  });

  test('is neither cached nor sent as a referrer', async () => {
    const { headers } = await openMethodsPage();

    expect(headers.get('Cache-Control')).toBe('no-store');
    expect(headers.get('Referrer-Policy')).toBe('no-referrer');
  });

  test('expires after 15 minutes and leads back to the app without a code', async () => {
    const { url, sessionId } = await startSignIn();
    jest.spyOn(backEnd.dependencies, 'getNow').mockReturnValue(Date.now() + 15 * MINUTE_MS);

    const page = await openPage(url);

    expect(page.text).toContain('This sign-in has expired');
    expect(getReturnParams(page)).toEqual({ sessionId });
  });

  test.each(['', '?sessionId=a/b', '?sessionId=a&sessionId=b'])(
    'treats the query "%s" as an expired session',
    async (query) => {
      expect((await openPage(getPageUrl(`/${query}`))).status).toBe(410);
    },
  );

  test('serves the typeface that its styles name', async () => {
    // Jest has no `import.meta.resolve`, so this page comes from the Functions emulator.
    const { markup } = await openPage(`${createStandInSignInConfig().pageUrl}/policies`);
    const [, fontUrl] = markup.match(/@font-face[^}]*url\('([^']+)'\)/);

    const response = await fetch(fontUrl);

    expect(await response.text()).toMatch(/^wOF2/);
  });

  test('serves the community rules and the privacy summary without a session', async () => {
    const { text } = await openPage(getPageUrl('/policies'));

    expect(text).toMatch(/Community rules.*Privacy summary.*help@tablecall\.example/);
  });
});

describe.each(['Google', 'Apple'])('%s', (provider) => {
  test.each([
    ['cancel', `Sign-in with ${provider} was cancelled.`],
    ['fail', `${provider} couldn’t sign you in.`],
  ])('offers the methods again after the decision "%s"', async (decision, notice) => {
    const { url } = await startSignIn();

    const page = await completeSignInPage(url, provider, { email: createEmail(), decision });

    expect(page.text).toContain(notice);
    expect(page.text).toContain(`Continue with ${provider}`);
  });
});

describe("Apple's callback", () => {
  test("refuses a token that has another session's nonce", async () => {
    const formPostPage = await authorizeWithApple();
    const otherSession = await startSignIn();

    const page = await formPostPage.submitForm({ state: otherSession.sessionId });

    expect(page.text).toContain('Apple couldn’t sign you in.');
  });

  test("refuses another person's code", async () => {
    const [formPostPage, otherPage] = await Promise.all([
      authorizeWithApple(),
      authorizeWithApple(),
    ]);

    const page = await formPostPage.submitForm({ code: otherPage.hiddenFields.code });

    expect(page.text).toContain('Apple couldn’t sign you in.');
  });

  test('refuses a malformed token', async () => {
    const page = await (await authorizeWithApple()).submitForm({ id_token: 'not-a-jwt' });

    expect(page.text).toContain('Apple couldn’t sign you in.');
  });
});

describe('e-mail', () => {
  test('says that the link must be opened on the same phone', async () => {
    const page = await (await openMethodsPage()).submitForm({ email: createEmail() });

    expect(page.text).toContain('Open the link on this phone');
  });

  test('refuses an address without a top-level domain', async () => {
    const page = await (await openMethodsPage()).submitForm({ email: 'sam@example' });

    expect(page.text).toContain('Enter an e-mail address like you@example.com.');
  });

  test('shows an invalid address again as text', async () => {
    const page = await (await openMethodsPage()).submitForm({ email: '"><b>sam' });

    expect(page.text).toContain('Enter an e-mail address like you@example.com.');
    expect(page.markup).toContain('value="&quot;&gt;&lt;b&gt;sam"');
  });

  test('does not change the session when a mail scanner opens the link', async () => {
    const { url, sessionId } = await startSignIn();
    const email = createEmail();
    await (await openPage(url)).submitForm({ email });
    const session = await backEnd.getRecord(`signInSessions/${sessionId}`);

    await openEmailLink(email);

    expect(await backEnd.getRecord(`signInSessions/${sessionId}`)).toEqual(session);
  });

  test('takes neither the address nor the return URL from the request', async () => {
    const { url, codeVerifier } = await startSignIn();
    const email = createEmail();
    await (await openPage(url)).submitForm({ email });

    const landingPage = await openEmailLink(email);
    const page = await landingPage.submitForm({ email: createEmail(), returnUrl: 'other://app' });

    expect(page.markup).not.toContain('other://app');
    const { credential } = await finishSignIn({ codeVerifier, ...getReturnParams(page) });
    expect(credential.email).toBe(email);
  });

  test('refuses a sixth link to one address, from any session', async () => {
    const email = createEmail();
    for (let index = 0; index < 5; index += 1)
      await (await openMethodsPage()).submitForm({ email });

    const page = await (await openMethodsPage()).submitForm({ email: email.toUpperCase() });

    expect(page.status).toBe(429);
  });

  test('refuses a sixth link from one session, to any address', async () => {
    const methodsPage = await openMethodsPage();
    for (let index = 0; index < 5; index += 1)
      await methodsPage.submitForm({ email: createEmail() });

    expect((await methodsPage.submitForm({ email: createEmail() })).status).toBe(429);
  });

  test('keeps the address when Firebase cannot send the link', async () => {
    const email = createEmail();
    overrideConfig({ email: { apiKey: 'key', identityToolkitUrl: getPageUrl('/missing') } });

    const page = await (await openMethodsPage()).submitForm({ email });

    expect(page.text).toContain('We couldn’t send the e-mail.');
    expect(page.markup).toContain(`value="${email}"`);
  });
});
