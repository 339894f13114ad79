import { GrpcStatus } from 'firebase-admin/firestore';
import times from 'lodash/times.js';
import { LIMITS } from '../../domain/limits.js';
import {
  createConventionWithPlayers,
  getSeating,
  listNotified,
  signUp,
  storeGuestSignups,
} from '../support/seats.js';
import { backEnd } from '../support/server.js';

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

    await players[0].callFunction('leaveTable', { tableId: table.id });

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

test('does not query the signups that this process wrote last', async () => {
  const table = await backEnd.createTable(convention, { players: [players[0]] });
  const collectionSpy = jest.spyOn(firestore, 'collection');

  await signUp(players[1], table);

  expect(collectionSpy).not.toHaveBeenCalledWith('signups');
});

test('reads the signups again after another process has changed them', async () => {
  const table = await backEnd.createTable(convention, { seats: 1, players: [players[0]] });
  await players[0].callFunction('leaveTable', { tableId: table.id });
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
