import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createFakePushService } from '../../dev/standIns/pushDevice';
import { MINUTE_MS } from '../../domain/time';
import { registerReminderTask } from '../../services/reminderTask';
import { pressButton } from '../support/buttons';
import { backEnd, openApp } from '../support/phone';
import { pressEnabledButton } from '../support/tableScreens';

let convention;
let user;
let pushService;

beforeEach(async () => {
  convention = await backEnd.createConvention();
  user = await backEnd.createMember(convention);
  pushService = createFakePushService({ permissionStatus: 'granted' });
});

function expectReminders(games) {
  const expected = games.map(({ id, startAt }) => ({ id, fireAt: startAt - 15 * MINUTE_MS }));
  return waitFor(() => expect(pushService.state.reminders).toMatchObject(expected));
}

describe('before the permission is answered', () => {
  let table;

  beforeEach(async () => {
    table = await backEnd.createTable(convention);
    pushService = createFakePushService({ permissionStatus: 'undetermined' });
    await openApp({
      user,
      path: `/conventions/${convention.id}/table/${table.id}`,
      services: { pushService },
    });
    await pressEnabledButton('Sign up');
  });

  test('does not ask until a sign-up is confirmed', () => {
    expect(pushService.state.permissionRequestCount).toBe(0);
  });

  test('sets the reminder of the first sign-up', async () => {
    await pressButton('Take the seat');

    await expectReminders([table]);
  });
});

test('leaving a table removes its reminder', async () => {
  const table = await backEnd.createTable(convention, { players: [user] });
  await openApp({
    user,
    path: `/conventions/${convention.id}/table/${table.id}`,
    services: { pushService },
  });
  await expectReminders([table]);

  await pressButton('Leave');
  await pressButton('Give up my seat');

  await expectReminders([]);
});

test('a reminder follows a time change in a convention that is not open', async () => {
  const table = await backEnd.createTable(convention, { players: [user] });
  await openApp({ user, path: '/conventions', services: { pushService } });
  await expectReminders([table]);
  const startAt = convention.getInstant('18:00');

  await table.host.callFunction('updateTable', { tableId: table.id, startAt });

  await expectReminders([{ ...table, startAt }]);
});

test('returning to the foreground drops the reminder of a table left on another phone', async () => {
  const listeners = new Set();
  AppState.addEventListener.mockImplementation((eventName, listener) => {
    if (eventName === 'change') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const table = await backEnd.createTable(convention, { players: [user] });
  await openApp({ user, path: '/conventions', services: { pushService } });
  await screen.findByText('Harbor Con');
  await expectReminders([table]);
  await user.callFunction('leaveTable', { tableId: table.id });

  act(() => [...listeners].forEach((listener) => listener('active')));

  await expectReminders([]);
});

test('switching reminders off cancels them', async () => {
  const table = await backEnd.createTable(convention, { host: user });
  await openApp({ user, path: '/settings', services: { pushService } });
  await expectReminders([table]);

  fireEvent(await screen.findByRole('switch', { name: 'Reminders' }), 'valueChange', false);

  await expectReminders([]);
});

describe('while no screen is rendered', () => {
  let table;
  let phone;

  beforeEach(async () => {
    table = await backEnd.createTable(convention, { players: [user] });
    phone = await openApp({ user, path: '/conventions', services: { pushService } });
    await expectReminders([table]);
    await screen.unmountAsync();
    await registerReminderTask(phone.services);
  });

  test('a push about a time change moves the reminder', async () => {
    const startAt = convention.getInstant('18:00');
    await table.host.callFunction('updateTable', { tableId: table.id, startAt });

    await pushService.receiveInBackground({ type: 'table-changed', tableId: table.id });

    await expectReminders([{ ...table, startAt }]);
  });

  test('a push about a cancellation removes the reminder even if the server is unreachable', async () => {
    phone.setNetworkMode('offline');

    const task = pushService.receiveInBackground({ type: 'table-cancelled', tableId: table.id });

    await expect(task).rejects.toThrow('listUpcomingGames failed');
    expect(pushService.state.reminders).toEqual([]);
  });
});
