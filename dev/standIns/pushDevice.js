const POLL_INTERVAL_MS = 500;

function createToken() {
  return `fake-${Math.random().toString(36).slice(2)}`;
}

/**
 * Creates the fake of the phone's PushService (services/pushService.js). It records what the app
 * asks of it in `state`, and fires the handlers for each push that the stand-in gateway records.
 *
 * @param options.gatewayUrl The stand-in's address. Without it, the device has no push token.
 * @param options.permissionStatus The permission at launch.
 * @param options.permissionAnswer The permission after the user is asked.
 * @param options.launchNotification The notification whose tap started the app.
 */
export function createFakePushService({
  gatewayUrl = null,
  permissionStatus = 'undetermined',
  permissionAnswer = 'granted',
  launchNotification = null,
} = {}) {
  const state = {
    token: createToken(),
    permissionStatus,
    permissionRequestCount: 0,
    reminders: [],
    receivedPushes: [],
  };
  const handlers = new Set();
  let unopenedNotification = launchNotification;
  let backgroundHandler = null;
  let pollTimer = null;
  let deliveryCount = 0;

  function emitNotification(notification, isOpened) {
    handlers.forEach((handler) => handler({ ...notification, isOpened }));
  }

  async function pollGateway() {
    const { token } = state;
    // A failed poll is the equivalent of a phone without signal; the next poll catches up.
    const deliveries = await fetch(`${gatewayUrl}/deliveries/${token}`)
      .then((response) => response.json())
      .catch(() => []);
    if (token !== state.token) return;
    for (const delivery of deliveries.slice(deliveryCount)) {
      deliveryCount += 1;
      state.receivedPushes.push(delivery);
      if (delivery.title) emitNotification(delivery, false);
    }
  }

  return {
    state,
    receiveNotification: (notification) => emitNotification(notification, false),
    openNotification: (notification) => emitNotification(notification, true),
    receiveInBackground: (data) => backgroundHandler(data),

    getPermissionStatus: async () => state.permissionStatus,

    async requestPermission() {
      if (state.permissionStatus === 'undetermined') {
        state.permissionRequestCount += 1;
        state.permissionStatus = permissionAnswer;
      }
      return state.permissionStatus;
    },

    getDeviceToken: async () => (gatewayUrl ? { token: state.token, platform: 'ios' } : null),

    async deleteDeviceToken() {
      state.token = createToken();
      deliveryCount = 0;
    },

    onNotification(handler) {
      handlers.add(handler);
      if (gatewayUrl) pollTimer ??= setInterval(pollGateway, POLL_INTERVAL_MS);
      if (unopenedNotification) emitNotification(unopenedNotification, true);
      unopenedNotification = null;
      return () => {
        handlers.delete(handler);
        if (handlers.size > 0) return;
        clearInterval(pollTimer);
        pollTimer = null;
      };
    },

    async onBackgroundNotification(handler) {
      backgroundHandler = handler;
    },

    async setReminders(reminders) {
      state.reminders = reminders;
    },

    async cancelReminder(reminderId) {
      state.reminders = state.reminders.filter(({ id }) => id !== reminderId);
    },

    async clearNotifications() {
      state.reminders = [];
    },
  };
}
