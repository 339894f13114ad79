import {
  getInvitationLink,
  getNotificationPath,
  getTableLink,
  parseLink,
} from '../../domain/links.js';

const conventionId = 'c'.repeat(20);
const tableId = 't'.repeat(20);
const conventionPath = `/conventions/${conventionId}`;

test('a table link leads to its table', () => {
  expect(parseLink(getTableLink(conventionId, tableId))).toBe(`${conventionPath}/table/${tableId}`);
});

test('an invitation link leads to the join screen with its code', () => {
  expect(parseLink(getInvitationLink('K7P2QX'))).toBe('/join/K7P2QX');
});

test.each([
  'tablecall:///join/K7P2QX',
  'tablecall://join/K7P2QX/',
  'Tablecall://join/K7P2QX?source=chat',
])('reads the invitation in %s', (link) => {
  expect(parseLink(link)).toBe('/join/K7P2QX');
});

test.each([
  '',
  'K7P2QX',
  'https://example.test/join/K7P2QX',
  'tablecall://sign-in?code=abc',
  'tablecall://join/K7P2',
  'tablecall://settings/delete-account',
  `tablecall://conventions/${conventionId}/table/../admin`,
])('finds no table or invitation in "%s"', (link) => {
  expect(parseLink(link)).toBeNull();
});

test.each([
  [{ type: 'promoted', tableId }, `/table/${tableId}`],
  [{ type: 'thread-message', tableId, threadId: tableId }, `/thread/${tableId}`],
  [{ type: 'new-tables', tableId: null }, '/tables'],
  [{ type: 'announcement', tableId: null }, '/chat'],
  [{ type: 'report-received', tableId: null }, '/admin/reports'],
])('the notification %j opens %s', (notification, expectedSuffix) => {
  expect(getNotificationPath({ conventionId, ...notification })).toBe(
    conventionPath + expectedSuffix,
  );
});
