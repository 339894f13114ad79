import fc from 'fast-check';
import sortBy from 'lodash/sortBy.js';
import union from 'lodash/union.js';
import without from 'lodash/without.js';
import { listSeatViolations } from '../../dev/benchmark/seatInvariants.js';
import { getSignupId } from '../../domain/ids.js';
import { createConventionWithPlayers, getTable } from '../support/seats.js';
import { backEnd } from '../support/server.js';

const PLAYER_COUNT = 6;

function createOperationArbitrary(type, value, weight) {
  return { arbitrary: fc.record({ type: fc.constant(type), value }), weight };
}

const playerIndex = fc.nat(PLAYER_COUNT - 1);
const operationList = fc.array(
  fc.oneof(
    createOperationArbitrary('signUp', playerIndex, 6),
    createOperationArbitrary('leave', playerIndex, 2),
    createOperationArbitrary('remove', playerIndex, 1),
    createOperationArbitrary('setSeats', fc.integer({ min: 1, max: 5 }), 2),
    createOperationArbitrary('setHostPlays', fc.boolean(), 1),
  ),
  { minLength: 15, maxLength: 25 },
);

/** Sends one operation, and returns the order of user ids that is expected after it. */
async function applyOperation({ id: tableId, host }, players, order, { type, value }) {
  if (type === 'setSeats' || type === 'setHostPlays') {
    const fields = type === 'setSeats' ? { seats: value } : { hostPlays: value };
    await host.callFunction('updateTable', { tableId, ...fields });
    return order;
  }
  const { userId, callFunction } = players[value];
  if (type === 'signUp') {
    await callFunction('signUpForTable', { tableId });
    return union(order, [userId]);
  }
  if (type === 'leave') {
    await callFunction('leaveTable', { tableId });
  } else {
    await host.callFunction('removePlayer', { tableId, signupId: getSignupId(tableId, userId) });
    await host.callFunction('allowPlayer', { tableId, userId });
  }
  return without(order, userId);
}

test('keeps the seat invariants and the signup order after every operation', async () => {
  const { convention, players } = await createConventionWithPlayers(PLAYER_COUNT);

  const property = fc.asyncProperty(operationList, async (operations) => {
    const table = await backEnd.createTable(convention, { seats: 2 });
    let expectedOrder = [];
    for (const operation of operations) {
      expectedOrder = await applyOperation(table, players, expectedOrder, operation);

      const signups = await backEnd.listRecords('signups', { tableId: table.id });
      expect(listSeatViolations(await getTable(table.id), signups)).toEqual([]);
      expect(sortBy(signups, 'sequenceNumber').map(({ userId }) => userId)).toEqual(expectedOrder);
    }
  });

  await fc.assert(property, { seed: 2026, numRuns: 8 });
});
