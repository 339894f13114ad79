import without from 'lodash/without.js';
import { isSeated } from '../../domain/tableAccess.js';
import { findSignup, removeSignup } from '../seats/tableDraft.js';
import {
  assertPlayerIsMember,
  assertTableActive,
  assertTableManager,
  assertTableMember,
  createTableRefusal,
} from '../seats/tableGuards.js';
import { changeTables } from '../seats/tableTransaction.js';

/**
 * Makes `hostId` the host. The previous host leaves the table. The new host plays in their own seat
 * or in the previous host's, so no player moves to the reserve.
 */
export function transferTable(dependencies, actorId, { tableId, hostId }) {
  const options = { tableIds: [tableId], actorId, memberIds: [actorId, hostId] };
  return changeTables(dependencies, options, ([draft]) => {
    const { table } = draft;
    assertTableMember(draft, actorId);
    // A host who repeats the request has already lost the right to make it.
    if (table.hostId === hostId) return;

    assertTableManager(draft, actorId);
    assertTableActive(draft);
    assertPlayerIsMember(draft, hostId);
    const hasSeat = isSeated(draft.signups, hostId);
    if (!hasSeat && draft.membershipByUserId.get(actorId).role !== 'organizer') {
      throw createTableRefusal(draft, 'player-not-seated', `has no seated player ${hostId}`);
    }

    removeSignup(draft, findSignup(draft, hostId));
    table.hostId = hostId;
    table.hostPlays ||= hasSeat;
    table.removedUserIds = without(table.removedUserIds, hostId);
  });
}
