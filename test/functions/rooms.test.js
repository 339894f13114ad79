import sortBy from 'lodash/sortBy.js';
import times from 'lodash/times.js';
import { LIMITS } from '../../domain/limits.js';
import { backEnd, expectRefusal } from '../support/server.js';

let convention;
let roomIds;

beforeEach(async () => {
  convention = await backEnd.createConvention({ roomNames: ['Hall', 'Library', 'Café'] });
  roomIds = convention.rooms.map((room) => room.id);
});

function callAsOrganizer(name, data) {
  return convention.organizer.callFunction(name, { conventionId: convention.id, ...data });
}

async function listRoomNames({ id } = convention) {
  const rooms = await backEnd.listRecords('rooms', { conventionId: id });
  return sortBy(rooms, 'order').map((room) => room.name);
}

describe('createRoom', () => {
  test('adds the room last, and only once on a repeat', async () => {
    const request = { roomId: backEnd.createId(), name: 'Attic' };

    await callAsOrganizer('createRoom', request);
    await callAsOrganizer('createRoom', request);

    expect(await listRoomNames()).toEqual(['Hall', 'Library', 'Café', 'Attic']);
  });

  test('corrects the name on a repeat', async () => {
    const roomId = backEnd.createId();
    await callAsOrganizer('createRoom', { roomId, name: 'Atic' });

    await callAsOrganizer('createRoom', { roomId, name: 'Attic' });

    expect(await listRoomNames()).toEqual(['Hall', 'Library', 'Café', 'Attic']);
  });

  test('refuses a name that differs from another only in case and accents', async () => {
    const call = callAsOrganizer('createRoom', { roomId: backEnd.createId(), name: 'CAFE' });

    await expectRefusal(call, 'room-name-taken');
  });

  test('refuses the id of another convention’s room', async () => {
    const { rooms } = await backEnd.createConvention();

    await expectRefusal(
      callAsOrganizer('createRoom', { roomId: rooms[0].id, name: 'Attic' }),
      'id-taken',
    );
  });

  test('refuses a room past the limit', async () => {
    convention = await backEnd.createConvention({ roomNames: times(LIMITS.roomCount, String) });

    await expectRefusal(
      callAsOrganizer('createRoom', { roomId: backEnd.createId(), name: 'Attic' }),
      'room-limit',
    );
  });
});

describe('renameRoom', () => {
  test('renames the room, also on a repeat', async () => {
    const request = { roomId: roomIds[0], name: 'Great Hall' };

    await callAsOrganizer('renameRoom', request);
    await callAsOrganizer('renameRoom', request);

    expect(await listRoomNames()).toEqual(['Great Hall', 'Library', 'Café']);
  });

  test('refuses the name of another room', async () => {
    await expectRefusal(
      callAsOrganizer('renameRoom', { roomId: roomIds[0], name: 'library' }),
      'room-name-taken',
    );
  });

  test('refuses another convention’s room', async () => {
    const { rooms } = await backEnd.createConvention();

    await expectRefusal(
      callAsOrganizer('renameRoom', { roomId: rooms[0].id, name: 'Attic' }),
      'room-not-found',
    );
  });
});

describe('reorderRooms', () => {
  test('stores the given order, also on a repeat', async () => {
    const request = { roomIds: [...roomIds].reverse() };

    await callAsOrganizer('reorderRooms', request);
    await callAsOrganizer('reorderRooms', request);

    expect(await listRoomNames()).toEqual(['Café', 'Library', 'Hall']);
  });

  test('puts omitted rooms last', async () => {
    await callAsOrganizer('reorderRooms', { roomIds: [roomIds[2]] });

    expect(await listRoomNames()).toEqual(['Café', 'Hall', 'Library']);
  });

  test('ignores an unknown id', async () => {
    await callAsOrganizer('reorderRooms', {
      roomIds: [backEnd.createId(), roomIds[2], roomIds[0], roomIds[1]],
    });

    expect(await listRoomNames()).toEqual(['Café', 'Hall', 'Library']);
  });
});

describe('deleteRoom', () => {
  test('deletes only that room, also on a repeat', async () => {
    await callAsOrganizer('deleteRoom', { roomId: roomIds[1] });
    await callAsOrganizer('deleteRoom', { roomId: roomIds[1] });

    expect(await listRoomNames()).toEqual(['Hall', 'Café']);
  });

  test('refuses with the number of tables in the room', async () => {
    await Promise.all(
      [0, 0, 1].map((index) => backEnd.createTable(convention, { roomId: roomIds[index] })),
    );

    await expectRefusal(callAsOrganizer('deleteRoom', { roomId: roomIds[0] }), 'room-has-tables', {
      tableCount: 2,
    });
  });

  test('deletes a room whose tables are cancelled', async () => {
    const table = await backEnd.createTable(convention, { roomId: roomIds[0] });
    await table.host.callFunction('cancelTable', { tableId: table.id });

    await callAsOrganizer('deleteRoom', { roomId: roomIds[0] });

    expect(await listRoomNames()).toEqual(['Library', 'Café']);
  });

  test('refuses to delete the last room', async () => {
    convention = await backEnd.createConvention({ roomNames: ['Hall'] });

    await expectRefusal(
      callAsOrganizer('deleteRoom', { roomId: convention.rooms[0].id }),
      'last-room',
    );
  });

  test('leaves another convention’s room in place', async () => {
    const otherConvention = await backEnd.createConvention();

    await callAsOrganizer('deleteRoom', { roomId: otherConvention.rooms[0].id });

    expect(await listRoomNames(otherConvention)).toEqual(['Room A', 'Library']);
  });
});
