import sortBy from 'lodash/sortBy.js';

/** Sorts `rooms` as in `roomIds`, which can be stale: rooms that it omits go last. */
export function applyRoomOrder(rooms, roomIds) {
  const indexById = new Map(roomIds.map((roomId, index) => [roomId, index]));
  return sortBy(rooms, (room) => indexById.get(room.id) ?? roomIds.length);
}

/** Returns the name of the room `roomId`, or undefined when that room has been deleted. */
export function getRoomName(rooms, roomId) {
  return rooms.find((room) => room.id === roomId)?.name;
}
