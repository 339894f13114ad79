import { getDefaultPostWindow, listPostDays, listVisiblePosts } from '../../domain/posts.js';

const CONVENTION = { startDate: '2027-03-12', endDate: '2027-03-14', timezone: 'Europe/Helsinki' };

const parseInstant = (dateTime) => Date.parse(`${dateTime}+02:00`);

test.each([
  ['before the convention', '2027-03-01T18:00', '2027-03-12T10:00', '2027-03-12T12:00'],
  ['during the convention', '2027-03-13T13:20', '2027-03-13T13:15', '2027-03-13T15:15'],
])('suggests a two-hour window %s', (_, now, from, to) => {
  expect(getDefaultPostWindow(CONVENTION, parseInstant(now))).toEqual({
    fromAt: parseInstant(from),
    toAt: parseInstant(to),
  });
});

test('offers the last convention day until 05:00 on the next date', () => {
  expect(listPostDays(CONVENTION, parseInstant('2027-03-15T04:59'))).toEqual(['2027-03-14']);
  expect(listPostDays(CONVENTION, parseInstant('2027-03-15T05:00'))).toEqual([]);
});

describe('listVisiblePosts', () => {
  function buildPost(id, fields) {
    return { id, userId: 'priya', status: 'active', fromAt: 0, toAt: 200, ...fields };
  }

  function listIds(posts, outboxItems = []) {
    const viewer = { userId: 'sam', blockedUserIds: ['finn'], now: 100 };
    return listVisiblePosts({ posts, outboxItems, ...viewer }).map(({ id }) => id);
  }

  test('lists unsent posts, then the user’s own, then the rest by start', () => {
    const posts = [
      buildPost('later', { fromAt: 20 }),
      buildPost('sooner', { fromAt: 10 }),
      buildPost('own', { userId: 'sam', fromAt: 30 }),
    ];

    expect(listIds(posts, [{ id: 'unsent' }])).toEqual(['unsent', 'own', 'sooner', 'later']);
  });

  test('omits a passed post and a blocked author’s post', () => {
    const posts = [buildPost('passed', { toAt: 100 }), buildPost('blocked', { userId: 'finn' })];

    expect(listIds(posts)).toEqual([]);
  });
});
