import { createFakePushService } from '../../dev/standIns/pushDevice';
import { callFunction } from '../../firebase/callFunction';
import { registerReminderTask } from '../../services/reminderTask';

jest.mock('../../firebase/callFunction', () => ({ callFunction: jest.fn() }));

const REMINDER = { id: 'catan' };
const USER = { uid: 'sam' };

async function createBackgroundDevice(currentUser) {
  const pushService = createFakePushService();
  const auth = { currentUser, authStateReady: async () => {} };
  callFunction.mockResolvedValue({ games: [], remindersEnabled: true });
  await pushService.setReminders([REMINDER]);
  await registerReminderTask({ auth, pushService, clock: { getNow: Date.now } });
  return pushService;
}

test.each(['membership-ended', 'own-change'])(
  'the silent push %s reloads the reminders',
  async (type) => {
    const pushService = await createBackgroundDevice(USER);

    await pushService.receiveInBackground({ type });

    expect(pushService.state.reminders).toEqual([]);
  },
);

test('a thread message leaves the reminders and the token', async () => {
  const pushService = await createBackgroundDevice(USER);
  const { token } = pushService.state;

  await pushService.receiveInBackground({ type: 'thread-message' });

  expect(pushService.state).toMatchObject({ reminders: [REMINDER], token });
});

test('a push that reaches a signed-out device deletes its token', async () => {
  const pushService = await createBackgroundDevice(null);
  const { token } = pushService.state;

  await pushService.receiveInBackground({ type: 'thread-message' });

  expect(pushService.state.token).not.toBe(token);
});
