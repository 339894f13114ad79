import isEqual from 'lodash/isEqual';
import without from 'lodash/without';
import { useState } from 'react';
import { useConvention } from '../context/ConventionContext';
import { applyRoomOrder } from '../domain/rooms';
import { useCallable } from './useCallable';

/** Holds an unsaved order of the open convention's rooms. */
export function useRoomOrder() {
  const { convention, rooms } = useConvention();
  const reorderRooms = useCallable('reorderRooms');
  const [draftIds, setDraftIds] = useState(null);

  const orderedRooms = applyRoomOrder(rooms, draftIds ?? []);
  const roomIds = orderedRooms.map((room) => room.id);
  const isDirty = !isEqual(orderedRooms, rooms);
  // A saved draft lasts until the listener delivers the same order, so the rows do not jump back.
  if (draftIds && !isDirty) setDraftIds(null);

  function moveRoom(roomId, index) {
    const otherIds = without(roomIds, roomId);
    reorderRooms.reset();
    setDraftIds([...otherIds.slice(0, index), roomId, ...otherIds.slice(index)]);
  }

  return {
    rooms: orderedRooms,
    isDirty,
    isSaving: reorderRooms.isPending,
    errorMessage: reorderRooms.errorMessage,
    moveRoom,
    saveOrder: () => reorderRooms.mutate({ conventionId: convention.id, roomIds }),
    discardOrder: () => setDraftIds(null),
  };
}
