import { screen } from '@testing-library/react-native';
import { pressButton } from '../support/buttons';
import { backEnd, openApp } from '../support/phone';
import { waitUntil } from '../support/waitUntil';

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => console.error.mockRestore());

/** Restarts the app with a cached convention whose name is an object, which cannot render. */
async function openAppWithRenderError({ isAirplaneModeOn }) {
  const convention = await backEnd.createConvention();
  const user = convention.organizer;
  const path = `/conventions/${convention.id}/tables`;
  const phone = await openApp({ user, path });
  const keyPrefix = `cache/v1/${user.userId}/convention/${convention.id}`;
  await waitUntil(() => phone.storage.getItem(`${keyPrefix}/tables/manifest`));
  await phone.closeApp();

  const detailsKey = `${keyPrefix}/details`;
  const entry = JSON.parse(await phone.storage.getItem(detailsKey));
  entry.value.name = { text: 'Harbor Con' };
  await phone.storage.setItem(detailsKey, JSON.stringify(entry));
  phone.setAirplaneMode(isAirplaneModeOn);
  await phone.openApp({ path });
  await screen.findByText('Something went wrong');
  return { phone, detailsKey };
}

test('recovers from a render error by reloading the cached data', async () => {
  await openAppWithRenderError({ isAirplaneModeOn: false });

  await pressButton('Try again');

  expect(await screen.findByText(/Harbor Con/)).toBeOnTheScreen();
});

test('keeps the cached data when the recovery is tried offline', async () => {
  const { phone, detailsKey } = await openAppWithRenderError({ isAirplaneModeOn: true });

  await pressButton('Try again');
  await phone.closeApp();

  expect(await phone.storage.getItem(detailsKey)).not.toBeNull();
});

test('leaves a screen whose render error persists', async () => {
  const convention = await backEnd.createConvention();
  const table = await backEnd.createTable(convention);
  await backEnd.firestore.doc(`tables/${table.id}`).update({ gameTitle: { text: 'Azul' } });
  const path = `/conventions/${convention.id}/thread/${table.id}`;
  await openApp({ user: convention.organizer, path });
  await screen.findByText('Something went wrong');

  await pressButton('Try again');

  expect(await screen.findByText('Your conventions')).toBeOnTheScreen();
});
