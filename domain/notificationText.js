import mapValues from 'lodash/mapValues.js';
import truncate from 'lodash/truncate.js';
import { maskProfanity } from './profanity.js';
import { getTableEndAt } from './tableState.js';
import { formatCount } from './text.js';
import { getCalendarDate } from './time.js';
import { createTimeFormatter, formatDate, formatWeekday } from './timeFormat.js';

// APNs and FCM refuse a payload above 4 kB, which a message of 1,000 characters can exceed.
const EXCERPT_LENGTH = 240;
const DIGEST_TITLE_COUNT = 3;

// A lock screen shows two lines, and a long name must not hide the event that follows it.
const NAME_LENGTH = 40;
const NAME_PARAMS = [
  'gameTitle',
  'previousGameTitle',
  'overlapTitle',
  'title',
  'roomName',
  'authorName',
];

// Masking comes first, because the filter would not recognize a word that is cut short.
function shortenUserText(text, length) {
  return truncate(maskProfanity(text), { length, omission: '…' });
}

function shortenNames(params) {
  return mapValues(params, (value, key) =>
    value && NAME_PARAMS.includes(key) ? shortenUserText(value, NAME_LENGTH) : value,
  );
}

function createFormatter({ timezone }, { uses24HourClock }) {
  return createTimeFormatter({ timezone, uses24HourClock });
}

/** Formats a table as "Sat 13 March, 14:00–15:30 · Library". */
function formatTableDetails(table, timeSettings) {
  const { startAt, timezone, roomName } = table;
  const { formatTimeRange, formatZoneLabel } = createFormatter(table, timeSettings);
  const zoneLabel = formatZoneLabel(startAt, timeSettings.timezone ?? timezone);
  const date = formatDate(getCalendarDate(startAt, timezone));
  const timeRange = formatTimeRange(startAt, getTableEndAt(table));
  const time = [`${date},`, timeRange, zoneLabel].filter(Boolean).join(' ');
  return roomName ? `${time} · ${roomName}` : time;
}

/** Formats the new start as "15:00", or as "Sun 15:00" when the date changed too. */
function formatNewStart(params, formatTime) {
  const { startAt, previousStartAt, timezone } = params;
  const date = getCalendarDate(startAt, timezone);
  const isSameDate = date === getCalendarDate(previousStartAt ?? startAt, timezone);
  return isSameDate ? formatTime(startAt) : `${formatWeekday(date)} ${formatTime(startAt)}`;
}

function formatTableChange(params, timeSettings) {
  const { gameTitle, previousGameTitle, changedFields, roomName } = params;
  const { formatTime } = createFormatter(params, timeSettings);
  const destination = [
    changedFields.includes('startAt') && formatNewStart(params, formatTime),
    changedFields.includes('roomId') && roomName,
  ].filter(Boolean);
  const changes = [
    changedFields.includes('gameTitle') && `is now ${gameTitle}`,
    destination.length > 0 && `moved to ${destination.join(', ')}`,
    changedFields.includes('durationMin') && `now ends at ${formatTime(getTableEndAt(params))}`,
  ].filter(Boolean);
  const subject = changedFields.includes('gameTitle') ? previousGameTitle : gameTitle;
  return `${subject} ${changes.join(' and ')}`;
}

const TABLE_TITLE_FORMATTERS = {
  promoted: ({ gameTitle }) => `You got a seat at ${gameTitle}`,
  'seated-by-host': ({ gameTitle }) => `You’ve been given a seat at ${gameTitle}`,
  'moved-to-reserve': ({ gameTitle, position }) =>
    `You’re now #${position} in reserve for ${gameTitle}`,
  removed: ({ gameTitle }) => `You were removed from ${gameTitle}`,
  'table-changed': formatTableChange,
  'table-cancelled': ({ gameTitle }) => `${gameTitle} was cancelled`,
  'host-changed': ({ gameTitle }) => `${gameTitle} has a new host`,
  'host-assigned': ({ gameTitle }) => `You’re now hosting ${gameTitle}`,
  'post-table-opened': ({ gameTitle }) => `A table is open for ${gameTitle}`,
  'new-tables': ({ gameTitle }) => `New table: ${gameTitle}`,
  reminder: ({ gameTitle }) => `${gameTitle} starts soon`,
};

function describeTableEvent(type, params, timeSettings) {
  const details = formatTableDetails(params, timeSettings);
  return {
    title: TABLE_TITLE_FORMATTERS[type](params, timeSettings),
    body: params.overlapTitle ? `This overlaps ${params.overlapTitle}. ${details}` : details,
  };
}

function formatExcerpt({ authorName, messageText, isMessageDeleted }) {
  if (isMessageDeleted) return 'This message was deleted.';
  if (!messageText) return 'Open the thread to read it.';
  const excerpt = shortenUserText(messageText, EXCERPT_LENGTH);
  return authorName ? `${authorName}: ${excerpt}` : excerpt;
}

function describeThreadMessage(params) {
  const { threadKind, title, isFromHost } = params;
  const tableTitle = isFromHost ? `Message from the host of ${title}` : `New message at ${title}`;
  const postTitle = `New reply to the post “${title}”`;
  return { title: threadKind === 'table' ? tableTitle : postTitle, body: formatExcerpt(params) };
}

function describeDigest({ conventionName, tableCount, gameTitles }) {
  const namedTitles = gameTitles
    .slice(0, DIGEST_TITLE_COUNT)
    .map((title) => shortenUserText(title, NAME_LENGTH));
  const suffix = tableCount > namedTitles.length ? ' and more' : '';
  return {
    title: `${formatCount(tableCount, 'new table')} at ${conventionName}`,
    body: namedTitles.length > 0 ? `${namedTitles.join(', ')}${suffix}` : 'See what’s on.',
  };
}

function describeAnnouncement(params) {
  return { title: `Announcement from ${params.conventionName}`, body: formatExcerpt(params) };
}

function describeReport({ conventionName, targetKind }) {
  return {
    title: `A ${targetKind} was reported`,
    body: `Review it in the reports for ${conventionName}.`,
  };
}

/**
 * Returns the `{ title, body }` of `notification` for a push, a reminder or the inbox. Dates are
 * absolute, because the text can be read days after it is made.
 *
 * @param timeSettings The reader's `{ uses24HourClock, timezone }`; `timezone` can be null.
 */
export function describeNotification(notification, timeSettings) {
  const { type } = notification;
  const params = shortenNames(notification.params);
  if (type === 'thread-message') return describeThreadMessage(params);
  if (type === 'announcement') return describeAnnouncement(params);
  if (type === 'report-received') return describeReport(params);
  if (type === 'new-tables' && !params.gameTitle) return describeDigest(params);
  if (type in TABLE_TITLE_FORMATTERS) return describeTableEvent(type, params, timeSettings);
  // The server can be newer than the installed app.
  return { title: 'One of your games changed', body: 'Open it to see what’s new.' };
}
