import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Share } from 'react-native';
import { redirectSystemPath } from '../../app/+native-intent';
import { getInvitationLink, getTableLink } from '../../domain/links';
import { pressButton } from '../support/buttons';
import { backEnd, openApp } from '../support/phone';
import { SIGN_IN_LABEL } from '../support/signInScreen';

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  useCameraPermissions: () => [{ granted: true }, jest.fn(), jest.fn()],
}));

let convention;

beforeEach(async () => {
  convention = await backEnd.createConvention();
});

function launchWithLink(link, user) {
  return openApp({ user, path: redirectSystemPath({ path: link, initial: true }) });
}

function findTablesTab() {
  return screen.findByRole('tab', { name: /Tables/ });
}

test('an invitation leads a new user through sign-in and profile set-up into the convention', async () => {
  const user = await backEnd.createUser({ hasProfile: false });
  const phone = await launchWithLink(getInvitationLink(convention.joinCode));
  await screen.findByRole('button', { name: SIGN_IN_LABEL });

  await phone.signIn(user);
  await userEvent.paste(await screen.findByLabelText('Display name'), 'Sam');
  await pressButton('Continue');
  await screen.findByText('You’re invited');
  await pressButton('Join');

  expect(await findTablesTab()).toBeOnTheScreen();
});

test('an invitation takes a member straight to the tables', async () => {
  await launchWithLink(getInvitationLink(convention.joinCode), convention.organizer);

  expect(await findTablesTab()).toBeOnTheScreen();
});

test('a table link opens the table after a non-member enters the join code', async () => {
  const table = await backEnd.createTable(convention);
  await launchWithLink(getTableLink(convention.id, table.id), await backEnd.createUser());
  await screen.findByText('You’re not in this convention');

  await userEvent.paste(screen.getByLabelText('Join code'), convention.joinCode);
  await pressButton('Join');

  expect(await screen.findByRole('button', { name: 'Sign up' })).toBeOnTheScreen();
});

test('a table link opens its own convention while another one is open', async () => {
  const user = convention.organizer;
  const otherConvention = await backEnd.createConvention({ organizer: user, name: 'Lake Con' });
  const table = await backEnd.createTable(otherConvention);
  await openApp({ user, path: `/conventions/${convention.id}/tables` });
  await findTablesTab();

  redirectSystemPath({ path: getTableLink(otherConvention.id, table.id), initial: false });

  expect(await screen.findByRole('button', { name: 'Sign up' })).toBeOnTheScreen();
});

test('a table link opens its table over another table’s screen', async () => {
  const openTable = await backEnd.createTable(convention);
  const linkedTable = await backEnd.createTable(convention, { note: 'Bring a pencil' });
  await launchWithLink(getTableLink(convention.id, openTable.id), convention.organizer);
  await screen.findByRole('button', { name: 'Share table' });

  redirectSystemPath({ path: getTableLink(convention.id, linkedTable.id), initial: false });

  expect(await screen.findByText(/Bring a pencil/)).toBeOnTheScreen();
});

test('a shared table has its link and not the join code', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({});
  const table = await backEnd.createTable(convention);
  await launchWithLink(getTableLink(convention.id, table.id), table.host);

  await pressButton(/^Share/);

  const [{ message }] = shareSpy.mock.lastCall;
  expect(message).toContain(getTableLink(convention.id, table.id));
  expect(message).not.toContain(convention.joinCode);
});

test('an attendee shares an invitation with its link', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({});
  const user = await backEnd.createMember(convention);
  await openApp({ user, path: `/conventions/${convention.id}/invite` });

  await pressButton('Share invitation');

  expect(shareSpy.mock.lastCall[0].message).toContain(getInvitationLink(convention.joinCode));
});

test('scanning an invitation joins its convention', async () => {
  await openApp({ user: await backEnd.createUser(), path: '/scan' });

  fireEvent(await screen.findByTestId('camera'), 'barcodeScanned', {
    data: getInvitationLink(convention.joinCode),
  });
  await screen.findByText('You’re invited');
  await pressButton('Join');

  expect(await findTablesTab()).toBeOnTheScreen();
});
