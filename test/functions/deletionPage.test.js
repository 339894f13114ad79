import { PROJECT_ID } from '../../dev/environment.js';
import { createBackEnd } from '../support/createBackEnd.js';
import { openEmailLink, openPage } from '../support/hostedPage.js';
import { serveSignInPage } from '../support/signIn.js';

// The Auth emulator redeems e-mail links only in its default project.
const backEnd = createBackEnd(PROJECT_ID);
const { getPageUrl, overrideConfig, startSignIn } = serveSignInPage(backEnd);

async function openConfirmationPage({ email }) {
  await (await openPage(getPageUrl('/delete-account'))).submitForm({ email });
  return openEmailLink(email);
}

test('deletes the account of the address that confirms the link', async () => {
  const user = await backEnd.createUser();
  const confirmationPage = await openConfirmationPage(user);

  const page = await confirmationPage.submitForm({ eraseMessages: 'on' });

  expect(page.text).toContain('Account deleted');
  expect(await backEnd.getRecord(`users/${user.userId}`)).toBeNull();
  expect(await backEnd.getRecord(`deletedUsers/${user.userId}`)).toMatchObject({
    eraseMessages: true,
  });
});

test('deletes nothing when the link is only opened', async () => {
  const user = await backEnd.createUser();

  await openConfirmationPage(user);

  expect(await backEnd.getRecord(`deletedUsers/${user.userId}`)).toBeNull();
});

test("refuses the code from another address's link", async () => {
  const [user, otherUser] = await Promise.all([backEnd.createUser(), backEnd.createUser()]);
  const confirmationPage = await openConfirmationPage(user);
  const { oobCode } = (await openConfirmationPage(otherUser)).hiddenFields;

  const page = await confirmationPage.submitForm({ oobCode });

  expect(page.text).toContain('That link has expired or was already used.');
  expect(await backEnd.getRecord(`deletedUsers/${user.userId}`)).toBeNull();
});

test('refuses a sign-in link', async () => {
  const { email } = await backEnd.createUser();
  await (await openPage((await startSignIn()).url)).submitForm({ email });
  const { hiddenFields } = await openEmailLink(email);

  const page = await openPage(getPageUrl('/delete-account/confirm'), hiddenFields);

  expect(page.status).toBe(410);
});

test("offers the operator's address when e-mail links are not configured", async () => {
  overrideConfig({ email: null });

  const page = await openPage(getPageUrl('/delete-account'));

  expect(page.markup).not.toContain('<form');
  expect(page.getLinkUrl('help@tablecall.example')).toBe('mailto:help@tablecall.example');
});
