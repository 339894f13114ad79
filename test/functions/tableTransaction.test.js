import { GrpcStatus } from 'firebase-admin/firestore';
import times from 'lodash/times.js';
import { LIMITS } from '../../domain/limits.js';
import { readSignups } from '../../functions/seats/signupCache.js';
import {
  createConventionWithPlayers,
  getSeating,
  leaveTable,
  listNotified,
  signUp,
  storeGuestSignups,
  switchTable,
} from '../support/seats.js';
import { backEnd, expectRefusal } from '../support/server.js';

// Without the queues, requests contend as they do between processes.
jest.mock('../../functions/shared/taskQueue.js', () => ({
  enqueueTask: (keys, task) => Promise.resolve().then(task),
}));

const { firestore } = backEnd;
const runSdkTransaction = firestore.runTransaction.bind(firestore);

let convention;
let players;

beforeAll(async () => {
  ({ convention, players } = await createConventionWithPlayers(3));
});

function throwDeadlineExceeded() {
  throw Object.assign(new Error('deadline exceeded'), { code: GrpcStatus.DEADLINE_EXCEEDED });
}

function runAndFailAfterCommit(update, options) {
  return runSdkTransaction(update, options).then(throwDeadlineExceeded);
}

function runAndFailBeforeCommit(update, options) {
  return runSdkTransaction(
    (transaction) => update(transaction).then(throwDeadlineExceeded),
    options,
  );
}

describe.each([
  ['after', runAndFailAfterCommit],
  ['before', runAndFailBeforeCommit],
])('a timeout %s the commit', (_, runFailingTransaction) => {
  test('promotes one reserve with one notification', async () => {
    const table = await backEnd.createTable(convention, { seats: 1, players });
    jest.spyOn(firestore, 'runTransaction').mockImplementationOnce(runFailingTransaction);

    await leaveTable(players[0], table);

    expect(await getSeating(table.id)).toEqual({ seated: ['Player 2'], reserve: ['Player 3'] });
    expect(await listNotified(table.id)).toEqual(['Player 2: promoted']);
  });

  test('stores one signup', async () => {
    const table = await backEnd.createTable(convention, { seats: 1, players: [players[0]] });
    jest.spyOn(firestore, 'runTransaction').mockImplementationOnce(runFailingTransaction);

    const result = await signUp(players[1], table);

    expect(result).toEqual({ kind: 'reserve', position: 1 });
    expect(await getSeating(table.id)).toEqual({ seated: ['Player 1'], reserve: ['Player 2'] });
  });
});

describe('when another request commits between the read and the write', () => {
  /** Awaits `sendRequest` once, as soon as the next request has read its tables. */
  function interleaveRequest(sendRequest) {
    const getAll = firestore.getAll.bind(firestore);
    jest.spyOn(firestore, 'getAll').mockImplementationOnce(async (...references) => {
      const snapshots = await getAll(...references);
      await sendRequest();
      return snapshots;
    });
  }

  test('gives the last seat to that request', async () => {
    const table = await backEnd.createTable(convention, { seats: 1 });
    interleaveRequest(() => signUp(players[1], table));

    expect(await signUp(players[0], table)).toEqual({ kind: 'reserve', position: 1 });
    expect(await getSeating(table.id)).toEqual({ seated: ['Player 2'], reserve: ['Player 1'] });
  });

  test('seats nobody at a table that it cancelled', async () => {
    const table = await backEnd.createTable(convention);
    interleaveRequest(() => table.host.callFunction('cancelTable', { tableId: table.id }));

    await expectRefusal(signUp(players[0], table), 'table-cancelled');
  });

  test('does not promote a reserve who left with it', async () => {
    const table = await backEnd.createTable(convention, { seats: 1, players });
    interleaveRequest(() => leaveTable(players[1], table));

    await leaveTable(players[0], table);

    expect(await listNotified(table.id)).toEqual(['Player 3: promoted']);
  });

  test('answers a duplicate of its switch with the seat', async () => {
    const source = await backEnd.createTable(convention, { players: [players[0]] });
    const target = await backEnd.createTable(convention);
    interleaveRequest(() => switchTable(players[0], source, target));

    expect(await switchTable(players[0], source, target)).toMatchObject({ kind: 'seated' });
  });

  test('leaves one seat to a player who holds two and switches in both directions', async () => {
    const first = await backEnd.createTable(convention, { players: [players[0]] });
    const second = await backEnd.createTable(convention, { players: [players[0]] });
    interleaveRequest(() => switchTable(players[0], second, first));

    await switchTable(players[0], first, second);

    expect((await getSeating(second.id)).seated).toEqual(['Player 1']);
  });
});

test('reads the signups of a table as they were when the table was read', async () => {
  const table = await backEnd.createTable(convention);
  const { readTime } = await firestore.doc(`tables/${table.id}`).get();
  await signUp(players[0], table);

  expect(await readSignups(firestore, table, readTime)).toEqual([]);
});

test('does not query the signups that this process wrote last', async () => {
  const table = await backEnd.createTable(convention, { players: [players[0]] });
  const collectionSpy = jest.spyOn(firestore, 'collection');

  await signUp(players[1], table);

  expect(collectionSpy).not.toHaveBeenCalledWith('signups');
});

test('reads the signups again after another process has changed them', async () => {
  const table = await backEnd.createTable(convention, { seats: 1, players: [players[0]] });
  await leaveTable(players[0], table);
  await storeGuestSignups(table, 1);
  await backEnd.setFields(`tables/${table.id}`, { signupsVersion: backEnd.createId() });

  await signUp(players[1], table);

  expect(await getSeating(table.id)).toEqual({ seated: ['Guest 1'], reserve: ['Player 2'] });
});

test('holds the table limit of an attendee against simultaneous transactions', async () => {
  jest.replaceProperty(LIMITS, 'tablesPerAttendee', 1);
  const host = await backEnd.createMember(convention);

  const results = await Promise.allSettled(
    times(2, () => backEnd.createTable(convention, { host })),
  );

  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { details: { reason: 'host-table-limit-reached' } } },
  ]);
});
