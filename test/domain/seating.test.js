import { assignSeats, listSeatMoves, recountSeats } from '../../domain/seating.js';

function buildSignups(...kinds) {
  return kinds.map((kind, index) => ({
    id: `signup${index + 1}`,
    kind,
    sequenceNumber: index + 1,
  }));
}

function listIds(signups) {
  return signups.map(({ id }) => id);
}

describe('assignSeats', () => {
  test('seats the lowest sequence numbers, whatever the order of the input', () => {
    const signups = buildSignups('reserve', 'seated', 'seated').toReversed();

    expect(assignSeats({ seats: 1, hostPlays: false }, signups).signups).toMatchObject([
      { id: 'signup1', kind: 'seated', position: null },
      { id: 'signup2', kind: 'reserve', position: 1 },
      { id: 'signup3', kind: 'reserve', position: 2 },
    ]);
  });

  test('counts a playing host as seated', () => {
    const seating = assignSeats({ seats: 3, hostPlays: true }, buildSignups('seated'));

    expect(seating).toMatchObject({ seatedCount: 2, reserveCount: 0, status: 'open' });
  });

  test('is full without signups when the host takes the only seat', () => {
    expect(assignSeats({ seats: 1, hostPlays: true }, []).status).toBe('full');
  });
});

describe('recountSeats', () => {
  test('leaves a free seat free and keeps the status', () => {
    const table = { seats: 4, hostPlays: false, status: 'finished' };

    expect(recountSeats(table, buildSignups('seated', 'reserve'))).toMatchObject({
      signups: [{ kind: 'seated' }, { kind: 'reserve', position: 1 }],
      seatedCount: 1,
      reserveCount: 1,
      status: 'finished',
    });
  });
});

describe('listSeatMoves', () => {
  const signups = buildSignups('seated', 'seated', 'seated', 'reserve', 'reserve');

  test('names the most recent players when seats are lowered', () => {
    const { movedToReserve } = listSeatMoves({ seats: 2, hostPlays: true }, signups);

    expect(listIds(movedToReserve)).toEqual(['signup2', 'signup3']);
  });

  test('names the first reserves when seats are raised', () => {
    const { promoted } = listSeatMoves({ seats: 4, hostPlays: false }, signups);

    expect(listIds(promoted)).toEqual(['signup4']);
  });

  test('names nobody when the capacity stays', () => {
    const moves = listSeatMoves({ seats: 4, hostPlays: true }, signups);

    expect(moves).toEqual({ promoted: [], movedToReserve: [] });
  });
});
