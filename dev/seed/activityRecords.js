import uniqBy from 'lodash/uniqBy.js';
import { HOUR_MS, MINUTE_MS } from '../../domain/time.js';
import { getTableParams } from '../../functions/tables/tableDocument.js';
import { DEMO_MESSAGES, DEMO_NOTIFICATIONS, DEMO_POSTS, DEMO_REPORTS } from './demoActivity.js';
import { DEMO_TABLES } from './demoTables.js';

function getThreadId(ids, { table, post }) {
  if (table) return ids.getTableId(table);
  return post ? ids.getPostId(post) : null;
}

function createMessages({ ids, now }) {
  return Object.entries(DEMO_MESSAGES).map(([key, { author, ageMin, table, post, ...fields }]) => ({
    id: ids.getMessageId(key),
    threadId: getThreadId(ids, { table, post }),
    userId: ids.getUserId(author),
    sentAt: now - ageMin * MINUTE_MS,
    updatedAt: now - ageMin * MINUTE_MS,
    deleted: false,
    ...fields,
  }));
}

function createParticipants(messages) {
  const participants = messages
    .filter(({ threadId }) => threadId !== null)
    .map(({ threadId, userId }) => ({ id: `${threadId}_${userId}`, threadId, userId }));
  return uniqBy(participants, 'id');
}

function createPosts({ ids, now, currentHalfHourAt }, participants) {
  return Object.entries(DEMO_POSTS).map(([key, { author, from, to, ...fields }]) => ({
    id: ids.getPostId(key),
    userId: ids.getUserId(author),
    fromAt: currentHalfHourAt + from * MINUTE_MS,
    toAt: currentHalfHourAt + to * MINUTE_MS,
    status: 'active',
    responderCount: participants.filter(({ threadId }) => threadId === ids.getPostId(key)).length,
    tableId: null,
    createdAt: now - 5 * HOUR_MS,
    ...fields,
  }));
}

function describeThreadEvent({ ids, now }, messageKey) {
  const { author, ageMin, table, post } = DEMO_MESSAGES[messageKey];
  return {
    tableId: table ? ids.getTableId(table) : null,
    threadId: getThreadId(ids, { table, post }),
    sentAt: now - ageMin * MINUTE_MS,
    params: {
      threadKind: table ? 'table' : 'post',
      title: (DEMO_TABLES[table] ?? DEMO_POSTS[post]).gameTitle,
      messageId: ids.getMessageId(messageKey),
      isFromHost: DEMO_TABLES[table]?.host === author,
      actorId: ids.getUserId(author),
    },
  };
}

function describeTableEvent(context, { tables, rooms }, { table: tableKey, ageMin, params }) {
  const table = tables.find(({ id }) => id === context.ids.getTableId(tableKey));
  const room = rooms.find(({ id }) => id === table.roomId);
  const previousValues = { previousGameTitle: table.gameTitle, previousStartAt: table.startAt };
  return {
    tableId: table.id,
    threadId: null,
    sentAt: context.now - ageMin * MINUTE_MS,
    params: {
      ...getTableParams(table, room, context),
      ...(params?.changedFields && previousValues),
      ...params,
    },
  };
}

function createNotifications(context, programme) {
  return Object.entries(DEMO_NOTIFICATIONS).map(([key, definition]) => ({
    id: context.ids.getNotificationId(key),
    userId: context.ids.getUserId(definition.recipient),
    type: definition.type,
    readAt: definition.isRead ? context.now : null,
    ...(definition.message
      ? describeThreadEvent(context, definition.message)
      : describeTableEvent(context, programme, definition)),
  }));
}

function createReports({ ids, now }) {
  return DEMO_REPORTS.map(({ reporter, target, ageMin, ...fields }) => {
    const userId = ids.getUserId(reporter);
    const getTargetId = fields.targetKind === 'table' ? ids.getTableId : ids.getMessageId;
    const targetId = getTargetId(target);
    const createdAt = now - ageMin * MINUTE_MS;
    return { id: `${targetId}_${userId}`, userId, targetId, createdAt, ...fields };
  });
}

/** Returns the chat, posts, inbox and reports by collection. `programme` is `{ tables, rooms }`. */
export function createActivityRecords(context, programme) {
  const addConventionId = (record) => ({ ...record, conventionId: context.ids.conventionId });
  const messages = createMessages(context);
  const participants = createParticipants(messages);
  return {
    messages: messages.map(addConventionId),
    threadParticipants: participants.map(addConventionId),
    lfgPosts: createPosts(context, participants).map(addConventionId),
    notifications: createNotifications(context, programme).map(addConventionId),
    reports: createReports(context).map(addConventionId),
  };
}
