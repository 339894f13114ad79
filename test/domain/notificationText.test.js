import { describeNotification } from '../../domain/notificationText.js';
import { DAY_MS, HOUR_MS } from '../../domain/time.js';

const TIME_SETTINGS = { uses24HourClock: true, timezone: 'Europe/Helsinki' };
const TABLE = {
  gameTitle: 'Catan',
  startAt: Date.parse('2027-03-13T15:00+02:00'),
  durationMin: 90,
  roomName: 'Library',
  timezone: 'Europe/Helsinki',
};

function getText(type, params, timeSettings) {
  return describeNotification({ type, params }, { ...TIME_SETTINGS, ...timeSettings });
}

test.each([
  ['promoted', 'You got a seat at Catan'],
  ['seated-by-host', 'You’ve been given a seat at Catan'],
  ['moved-to-reserve', 'You’re now #2 in reserve for Catan'],
  ['removed', 'You were removed from Catan'],
  ['table-cancelled', 'Catan was cancelled'],
  ['host-changed', 'Catan has a new host'],
  ['host-assigned', 'You’re now hosting Catan'],
  ['post-table-opened', 'A table is open for Catan'],
  ['new-tables', 'New table: Catan'],
])('%s names the event, the time and the room', (type, title) => {
  expect(getText(type, { ...TABLE, position: 2 })).toEqual({
    title,
    body: 'Sat 13 March, 15:00–16:30 · Library',
  });
});

test.each([
  [['startAt'], 'Catan moved to 15:00'],
  [['roomId'], 'Catan moved to Library'],
  [['startAt', 'roomId'], 'Catan moved to 15:00, Library'],
  [['durationMin'], 'Catan now ends at 16:30'],
  [['gameTitle'], 'Azul is now Catan'],
  [['startAt', 'gameTitle'], 'Azul is now Catan and moved to 15:00'],
])('a change of %j says what changed', (changedFields, title) => {
  const change = {
    changedFields,
    previousGameTitle: 'Azul',
    previousStartAt: TABLE.startAt - HOUR_MS,
  };

  expect(getText('table-changed', { ...TABLE, ...change }).title).toBe(title);
});

test('a move to another date names the weekday', () => {
  const change = { changedFields: ['startAt'], previousStartAt: TABLE.startAt - DAY_MS };

  expect(getText('table-changed', { ...TABLE, ...change }).title).toBe('Catan moved to Sat 15:00');
});

test('a promotion that creates an overlap says so first', () => {
  const { body } = getText('promoted', { ...TABLE, overlapTitle: 'Wingspan' });

  expect(body).toMatch(/^This overlaps Wingspan\./);
});

test('a long game title is shortened, so that the event stays visible', () => {
  const { title } = getText('table-cancelled', { ...TABLE, gameTitle: 'a'.repeat(120) });

  expect(title).toBe(`${'a'.repeat(39)}… was cancelled`);
});

test('follows a 12-hour clock', () => {
  expect(getText('promoted', TABLE, { uses24HourClock: false }).body).toContain('3:00 PM–4:30 PM');
});

test('labels the convention’s zone for a reader in another one', () => {
  const { body } = getText('promoted', TABLE, { timezone: 'America/Chicago' });

  expect(body).toBe('Sat 13 March, 15:00–16:30 Helsinki time · Library');
});

test('omits a room that no longer exists', () => {
  expect(getText('removed', { ...TABLE, roomName: null }).body).toBe('Sat 13 March, 15:00–16:30');
});

test('a host’s message is quoted with its author', () => {
  const thread = { threadKind: 'table', title: 'Catan', isFromHost: true };

  expect(
    getText('thread-message', { ...thread, authorName: 'Maya', messageText: 'Late!' }),
  ).toEqual({
    title: 'Message from the host of Catan',
    body: 'Maya: Late!',
  });
});

test('a deleted reply says that it is deleted', () => {
  const params = { threadKind: 'post', title: 'Azul', messageText: '', isMessageDeleted: true };

  expect(getText('thread-message', params)).toEqual({
    title: 'New reply to the post “Azul”',
    body: 'This message was deleted.',
  });
});

test('the longest announcement stays well below the 4 kB limit of a push', () => {
  const params = { conventionName: '桌'.repeat(120), messageText: '🎲'.repeat(500) };

  expect(Buffer.byteLength(JSON.stringify(getText('announcement', params)))).toBeLessThan(2000);
});

test('a digest counts the tables and names the first three games', () => {
  const gameTitles = ['Catan', 'Azul', 'Coup', 'Root'];

  expect(
    getText('new-tables', { conventionName: 'Harbor Con', tableCount: 4, gameTitles }),
  ).toEqual({
    title: '4 new tables at Harbor Con',
    body: 'Catan, Azul, Coup and more',
  });
});

test('a report names its kind and convention', () => {
  expect(getText('report-received', { conventionName: 'Harbor Con', targetKind: 'post' })).toEqual({
    title: 'A post was reported',
    body: 'Review it in the reports for Harbor Con.',
  });
});

test.each([
  ['a message', 'thread-message', { title: 'Catan', messageText: 'what the fuck' }],
  ['an author’s name', 'announcement', { authorName: 'the fuck', messageText: 'Hello' }],
  ['a game title', 'new-tables', { ...TABLE, gameTitle: 'what the fuck' }],
  ['a title in a digest', 'new-tables', { tableCount: 2, gameTitles: ['what the fuck', 'Azul'] }],
])('masks an offensive word in %s', (_, type, params) => {
  const { title, body } = getText(type, params);

  expect(`${title} ${body}`).toContain('the f•••');
});

test('a type from a newer server gets a general text', () => {
  expect(getText('table-merged', {}).title).toBe('One of your games changed');
});
