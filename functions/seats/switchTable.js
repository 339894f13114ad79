import { isSeated } from '../../domain/tableAccess.js';
import { appendSignup, findSignup, removeSignup } from './tableDraft.js';
import {
  assertCanSignUp,
  assertFreeSeat,
  assertSignupOpen,
  assertTableMember,
  createTableRefusal,
} from './tableGuards.js';
import { changeTables } from './tableTransaction.js';

function takeTargetSeat(draft, userId) {
  assertCanSignUp(draft, userId);
  // The commit must fail if the user loses a seat that they already hold here.
  draft.isWriteForced = true;
  if (isSeated(draft.signups, userId)) return;

  assertFreeSeat(draft);
  appendSignup(draft, { userId });
}

function leaveSourceTable(draft, userId) {
  const signup = findSignup(draft, userId);
  if (!signup) throw createTableRefusal(draft, 'not-signed-up', `has no signup of user ${userId}`);
  if (draft.now >= draft.table.startAt) {
    throw createTableRefusal(draft, 'current-table-started', 'has started');
  }
  assertSignupOpen(draft);
  removeSignup(draft, signup);
}

/** Leaves `fromTableId` and takes a seat at `toTableId`. Without a free seat, nothing changes. */
export function switchTable(dependencies, userId, { fromTableId, toTableId }) {
  const options = { tableIds: [fromTableId, toTableId], actorId: userId };
  return changeTables(dependencies, options, ([source, target]) => {
    assertTableMember(source, userId);
    assertTableMember(target, userId);
    const isRepeat = findSignup(target, userId) && !findSignup(source, userId);
    if (!isRepeat) {
      takeTargetSeat(target, userId);
      leaveSourceTable(source, userId);
    }
    const { kind, position } = findSignup(target, userId);
    return { kind, position };
  });
}
