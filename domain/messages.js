import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { getConventionDay, MINUTE_MS } from './time.js';

export const MESSAGE_PAGE_SIZE = 50;

const GROUP_INTERVAL_MS = 5 * MINUTE_MS;

/**
 * Returns `pageMessages` with `changedMessages` applied, oldest first. A change to a message that
 * precedes the pages is left out, because showing it would leave a gap.
 */
export function mergeMessages(pageMessages, changedMessages) {
  const latestVersions = uniqBy(
    sortBy([...pageMessages, ...changedMessages], ({ updatedAt }) => -updatedAt),
    'id',
  );
  const messages = sortBy(latestVersions, ['sentAt', 'id']);
  const pageIds = new Set(pageMessages.map(({ id }) => id));
  const firstPageIndex = messages.findIndex(({ id }) => pageIds.has(id));
  return messages.slice(Math.max(firstPageIndex, 0));
}

/** Returns `messages`, followed by the `outboxItems` that have not arrived among them. */
export function appendUnsentMessages(messages, outboxItems, userId) {
  const deliveredIds = new Set(messages.map(({ id }) => id));
  const unsentMessages = outboxItems
    .filter(({ id }) => !deliveredIds.has(id))
    .map((outboxItem) => ({
      id: outboxItem.id,
      userId,
      text: outboxItem.payload.text,
      sentAt: outboxItem.createdAt,
      outboxItem,
    }));
  return [...messages, ...unsentMessages];
}

function canGroupMessages(first, second) {
  return (
    // Two deleted accounts both have a null `userId`, but are different people.
    first.userId !== null &&
    first.userId === second.userId &&
    second.sentAt - first.sentAt < GROUP_INTERVAL_MS &&
    [first, second].every(({ isAnnouncement, outboxItem }) => !isAnnouncement && !outboxItem)
  );
}

/**
 * Returns `{ message, isDayStart, isGroupStart, isGroupEnd }` for each of `messages`. While
 * `hasOlderMessages`, the first row starts no day, since its day may start on an older page.
 */
export function buildMessageRows(messages, { timezone, hasOlderMessages }) {
  const rows = [];
  let latestDay = null;
  for (const message of messages) {
    const previousRow = rows.at(-1);
    const day = getConventionDay(message.sentAt, timezone);
    // An unsent message follows newer ones, so only a later day counts.
    const isDayStart = previousRow ? day > latestDay : !hasOlderMessages;
    if (!previousRow || isDayStart) latestDay = day;

    const isGroupStart =
      !previousRow || isDayStart || !canGroupMessages(previousRow.message, message);
    if (!isGroupStart) previousRow.isGroupEnd = false;
    rows.push({ message, isDayStart, isGroupStart, isGroupEnd: true });
  }
  return rows;
}

export function countUnreadMessages(messages, { userId, blockedUserIds, readAt }) {
  return messages.filter(
    (message) =>
      message.sentAt > readAt &&
      !message.deleted &&
      message.userId !== userId &&
      !blockedUserIds.includes(message.userId),
  ).length;
}
