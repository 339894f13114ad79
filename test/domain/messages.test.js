import {
  appendUnsentMessages,
  buildMessageRows,
  countUnreadMessages,
  mergeMessages,
} from '../../domain/messages.js';
import { messageFieldsSchema } from '../../domain/schemas/chat.js';
import { DAY_MS, MINUTE_MS } from '../../domain/time.js';

const NOON = Date.UTC(2027, 2, 13, 12);

function buildMessage(id, offsetMin, fields) {
  const sentAt = NOON + offsetMin * MINUTE_MS;
  return { id, userId: 'sam', text: id, sentAt, updatedAt: sentAt, deleted: false, ...fields };
}

const listIds = (messages) => messages.map(({ id }) => id);

describe('mergeMessages', () => {
  test('orders by sentAt and then by id, without repeats', () => {
    const pageMessages = [buildMessage('a', 1), buildMessage('c', 0), buildMessage('b', 0)];

    expect(listIds(mergeMessages(pageMessages, [buildMessage('a', 1)]))).toEqual(['b', 'c', 'a']);
  });

  test('keeps the latest version from either source', () => {
    const original = buildMessage('a', 0);
    const deleted = { ...original, deleted: true, updatedAt: original.updatedAt + 1 };

    expect(mergeMessages([original], [deleted])).toEqual([deleted]);
    expect(mergeMessages([deleted], [original])).toEqual([deleted]);
  });

  test('leaves out a change that precedes the pages', () => {
    const changedMessages = [buildMessage('older', 0), buildMessage('newer', 9)];

    expect(listIds(mergeMessages([buildMessage('a', 5)], changedMessages))).toEqual(['a', 'newer']);
  });
});

test('appendUnsentMessages omits an item that has already arrived', () => {
  const outboxItems = ['a', 'b'].map((id) => ({ id, payload: { text: id }, createdAt: NOON }));

  const messages = appendUnsentMessages([buildMessage('a', 0)], outboxItems, 'sam');

  expect(messages.map(({ id, outboxItem }) => [id, Boolean(outboxItem)])).toEqual([
    ['a', false],
    ['b', true],
  ]);
});

describe('buildMessageRows', () => {
  function listFlags(flag, messages, hasOlderMessages = false) {
    return buildMessageRows(messages, { timezone: 'UTC', hasOlderMessages }).map(
      (row) => row[flag],
    );
  }

  test('groups one author’s messages that are under five minutes apart', () => {
    const messages = [
      buildMessage('a', 0),
      buildMessage('b', 4),
      buildMessage('c', 9),
      buildMessage('d', 10, { userId: 'priya' }),
    ];

    expect(listFlags('isGroupStart', messages)).toEqual([true, false, true, true]);
    expect(listFlags('isGroupEnd', messages)).toEqual([false, true, true, true]);
  });

  test('does not group the messages of deleted accounts', () => {
    const messages = ['a', 'b'].map((id) => buildMessage(id, 0, { userId: null }));

    expect(listFlags('isGroupStart', messages)).toEqual([true, true]);
  });

  test('starts a day at 05:00', () => {
    const messages = [0, 17 * 60 - 1, 17 * 60].map((offsetMin) => buildMessage('a', offsetMin));

    expect(listFlags('isDayStart', messages)).toEqual([true, false, true]);
  });

  test('starts no day at the first row while older messages exist', () => {
    expect(listFlags('isDayStart', [buildMessage('a', 0)], true)).toEqual([false]);
  });

  test('starts no day for an unsent message from an earlier day', () => {
    const messages = [buildMessage('a', 0), buildMessage('b', 0, { sentAt: NOON - DAY_MS })];

    expect(listFlags('isDayStart', messages)).toEqual([true, false]);
  });
});

test('countUnreadMessages ignores read, own, deleted and blocked messages', () => {
  const messages = [
    buildMessage('read', 0, { userId: 'priya' }),
    buildMessage('own', 1),
    buildMessage('deleted', 1, { userId: 'priya', deleted: true }),
    buildMessage('blocked', 1, { userId: 'finn' }),
    buildMessage('unread', 1, { userId: 'priya' }),
  ];

  const reader = { userId: 'sam', blockedUserIds: ['finn'], readAt: NOON };
  expect(countUnreadMessages(messages, reader)).toBe(1);
});

test.each([
  [500, true],
  [501, false],
])('counts an emoji as two characters: %i emoji are valid: %s', (emojiCount, isValid) => {
  const { success } = messageFieldsSchema.safeParse({ text: '🎲'.repeat(emojiCount) });

  expect(success).toBe(isValid);
});
