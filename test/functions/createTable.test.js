import { Query } from 'firebase-admin/firestore';
import times from 'lodash/times.js';
import { LIMITS } from '../../domain/limits.js';
import {
  createConventionWithPlayers,
  getTable,
  listNotified,
  setServerTime,
} from '../support/seats.js';
import { backEnd, expectRefusal } from '../support/server.js';

let convention;
let host;

beforeAll(async () => {
  convention = await backEnd.createConvention();
  host = await backEnd.createMember(convention);
});

function createTable(fields) {
  return backEnd.createTable(convention, { host, ...fields });
}

async function storeTablesCreatedBy({ userId }, count) {
  const table = { conventionId: convention.id, creatorId: userId, withdrawn: false };
  const batch = backEnd.firestore.batch();
  times(count, () => batch.create(backEnd.firestore.collection('tables').doc(), table));
  await batch.commit();
}

test('stores the table with the caller as its host', async () => {
  const table = await createTable({ gameTitle: '  Catan ', hostPlays: true, note: ' ' });

  expect(table).toMatchObject({
    hostId: host.userId,
    gameTitle: 'Catan',
    gameBggId: null,
    note: null,
    endAt: convention.getInstant('15:30'),
    status: 'open',
    seatedCount: 1,
    reserveCount: 0,
  });
});

test.each([
  ['seats', 1],
  ['seats', 20],
  ['durationMin', 15],
  ['durationMin', 600],
])('accepts %s %i', async (field, value) => {
  expect(await createTable({ [field]: value })).toMatchObject({ [field]: value });
});

test('requests one new-tables push, also after a repeat', async () => {
  const tableId = backEnd.createId();

  await createTable({ tableId });
  await createTable({ tableId });

  expect(await backEnd.listRecords('broadcasts', { tableId })).toMatchObject([
    {
      type: 'new-tables',
      senderId: host.userId,
      params: { tableCount: 1, gameTitle: 'Catan', roomName: 'Room A' },
    },
  ]);
});

test('keeps the signups when a repeat arrives late', async () => {
  const table = await createTable({ players: [convention.organizer] });
  setServerTime(table.endAt);

  await createTable({ tableId: table.id });

  expect(await getTable(table.id)).toMatchObject({ seatedCount: 1 });
});

test('refuses the id of a table of another creator', async () => {
  const table = await createTable();

  await expectRefusal(
    createTable({ tableId: table.id, host: convention.organizer }),
    'table-id-taken',
  );
});

test('refuses the id of a post, whose thread the table would take over', async () => {
  const tableId = backEnd.createId();
  await backEnd.setFields(`lfgPosts/${tableId}`, { conventionId: convention.id });

  await expectRefusal(createTable({ tableId }), 'table-id-taken');
});

test('copies the cover and weight of a cached game', async () => {
  const gameBggId = 13;
  const game = { thumbUrl: 'https://covers.example.test/catan.jpg', weight: 2.3 };
  await backEnd.setFields(`games/${gameBggId}`, { ...game, fetchedAt: Date.now() });

  expect(await createTable({ gameBggId })).toMatchObject(game);
});

test('saves without a cover when the game is not cached', async () => {
  const gameBggId = 822;

  expect(await createTable({ gameBggId })).toMatchObject({ gameBggId, thumbUrl: null });
});

describe('with postId', () => {
  async function createAnsweredPost(author) {
    const { postId } = await author.callFunction('createLfgPost', {
      postId: backEnd.createId(),
      conventionId: convention.id,
      fromAt: convention.getInstant('14:00'),
      toAt: convention.getInstant('16:00'),
      playersWanted: 2,
    });
    const { userId } = await backEnd.createMember(convention, { displayName: 'Noor' });
    await backEnd.setFields(`threadParticipants/${postId}_${userId}`, {
      conventionId: convention.id,
      threadId: postId,
      userId,
    });
    return postId;
  }

  test('closes the post and tells those who answered', async () => {
    const postId = await createAnsweredPost(host);

    const table = await createTable({ postId });

    expect(await backEnd.getRecord(`lfgPosts/${postId}`)).toMatchObject({ status: 'closed' });
    expect(await listNotified(table.id)).toEqual(['Noor: post-table-opened']);
  });

  test('refuses the post of another member', async () => {
    const postId = await createAnsweredPost(convention.organizer);

    await expectRefusal(createTable({ postId }), 'not-author');
  });
});

describe('refusals', () => {
  test('names the field and its value when it is invalid', async () => {
    await expect(createTable({ seats: 21 })).rejects.toThrow(
      'seats must be an integer from 1 to 20, received 21',
    );
  });

  test.each([
    ['seats', 0],
    ['durationMin', 14],
    ['durationMin', 601],
  ])('refuses %s %i', async (field, value) => {
    await expectRefusal(createTable({ [field]: value }), 'invalid-field', { field });
  });

  test('refuses a non-member', async () => {
    await expectRefusal(createTable({ host: await backEnd.createUser() }), 'not-member');
  });

  test('refuses a room of another convention', async () => {
    const { rooms } = await backEnd.createConvention();

    await expectRefusal(createTable({ roomId: rooms[0].id }), 'room-not-found');
  });

  test('refuses a start after the last day', async () => {
    const startAt = convention.getInstant('14:00', 3);

    await expectRefusal(createTable({ startAt }), 'table-outside-convention');
  });

  test('refuses a start in the past', async () => {
    setServerTime(convention.getInstant('14:01'));

    await expectRefusal(createTable(), 'table-in-past');
  });
});

describe('limits', () => {
  test('gives the last allowed table of an attendee to one of two simultaneous requests', async () => {
    const attendee = await backEnd.createMember(convention);
    await storeTablesCreatedBy(attendee, LIMITS.tablesPerAttendee - 1);

    const results = await Promise.allSettled(times(2, () => createTable({ host: attendee })));

    expect(results).toMatchObject([
      { status: 'fulfilled' },
      { reason: { details: { reason: 'host-table-limit-reached' } } },
    ]);
  });

  test('does not apply the attendee limit to an organizer', async () => {
    await storeTablesCreatedBy(convention.organizer, LIMITS.tablesPerAttendee);

    expect(await createTable({ host: convention.organizer })).toMatchObject({ status: 'open' });
  });

  test('refuses a table past the limit of the convention', async () => {
    jest.replaceProperty(LIMITS, 'tableCount', 1);
    const smallConvention = await backEnd.createConvention();

    await backEnd.createTable(smallConvention);

    await expectRefusal(backEnd.createTable(smallConvention), 'table-limit-reached');
  });

  test('starts no count, which could lock the tables, for a request that it refuses', async () => {
    const countSpy = jest.spyOn(Query.prototype, 'count');

    const call = createTable({ host: convention.organizer, roomId: backEnd.createId() });

    await expectRefusal(call, 'room-not-found');
    expect(countSpy).not.toHaveBeenCalled();
  });

  test('gives the last allowed table of the convention to one of two simultaneous hosts', async () => {
    jest.replaceProperty(LIMITS, 'tableCount', 1);
    const { convention: smallConvention, players: hosts } = await createConventionWithPlayers(2);

    const results = await Promise.allSettled(
      hosts.map((tableHost) => backEnd.createTable(smallConvention, { host: tableHost })),
    );

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { details: { reason: 'table-limit-reached' } } },
    ]);
  });
});
