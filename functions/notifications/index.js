import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import {
  listUpcomingGamesSchema,
  registerDeviceSchema,
  unregisterDeviceSchema,
} from '../../domain/schemas/notifications.js';
import { defineCallable } from '../shared/callable.js';
import { BROADCAST_TIMEOUT_SECONDS, sendBroadcast, sendDueDigests } from './broadcasts.js';
import { registerDevice, unregisterDevice } from './devices.js';
import { listUpcomingGames } from './listUpcomingGames.js';
import { sendNotification } from './sendNotification.js';
import { sendReminderRefresh, sendRequestedReminderRefresh } from './sendReminderRefresh.js';

export function createNotificationFunctions(dependencies) {
  const secrets = dependencies.secrets.push;
  const broadcastOptions = { secrets, timeoutSeconds: BROADCAST_TIMEOUT_SECONDS, memory: '512MiB' };
  return {
    registerDevice: defineCallable(dependencies, registerDeviceSchema, registerDevice),
    unregisterDevice: defineCallable(dependencies, unregisterDeviceSchema, unregisterDevice),
    listUpcomingGames: defineCallable(dependencies, listUpcomingGamesSchema, listUpcomingGames),
    sendNotification: onDocumentCreated(
      { document: 'notifications/{notificationId}', retry: true, secrets },
      (event) => sendNotification(dependencies, event.params.notificationId),
    ),
    sendReminderRefresh: onDocumentWritten(
      { document: 'memberships/{membershipId}', secrets },
      ({ data }) => sendReminderRefresh(dependencies, data.before.data(), data.after.data()),
    ),
    sendRequestedReminderRefresh: onDocumentCreated(
      { document: 'reminderRefreshes/{refreshId}', secrets },
      ({ data }) => sendRequestedReminderRefresh(dependencies, data),
    ),
    sendBroadcast: onDocumentCreated(
      { document: 'broadcasts/{broadcastId}', retry: true, ...broadcastOptions },
      (event) => sendBroadcast(dependencies, event.params.broadcastId),
    ),
    sendDueDigests: onSchedule({ schedule: 'every 1 minutes', ...broadcastOptions }, () =>
      sendDueDigests(dependencies),
    ),
  };
}
