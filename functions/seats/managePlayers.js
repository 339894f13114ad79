import without from 'lodash/without.js';
import { getSignupId } from '../../domain/ids.js';
import { isSeated } from '../../domain/tableAccess.js';
import { appendSignup, removeSignup } from './tableDraft.js';
import {
  assertFreeSeat,
  assertNotHost,
  assertPlayerIsMember,
  assertTableActive,
  assertTableManager,
} from './tableGuards.js';
import { changeTables } from './tableTransaction.js';

// A host or an organizer makes these changes. The sign-up window and the start do not limit them.

export function removePlayer(dependencies, actorId, { tableId, signupId }) {
  return changeTables(dependencies, { tableIds: [tableId], actorId }, ([draft]) => {
    assertTableManager(draft, actorId);
    const signup = draft.signups.find(({ id }) => id === signupId);
    if (!signup) return;

    assertTableActive(draft);
    removeSignup(draft, signup);
    if (signup.userId !== null && signup.userId !== actorId) {
      draft.table.removedUserIds = [...draft.table.removedUserIds, signup.userId];
      draft.events.push({ userId: signup.userId, type: 'removed' });
    }
  });
}

export function allowPlayer(dependencies, actorId, { tableId, userId }) {
  return changeTables(dependencies, { tableIds: [tableId], actorId }, ([draft]) => {
    assertTableManager(draft, actorId);
    assertTableActive(draft);
    draft.table.removedUserIds = without(draft.table.removedUserIds, userId);
  });
}

function seatMember(draft, userId) {
  if (isSeated(draft.signups, userId)) return;

  assertPlayerIsMember(draft, userId);
  assertNotHost(draft, userId);
  assertFreeSeat(draft);
  appendSignup(draft, { userId });
  draft.table.removedUserIds = without(draft.table.removedUserIds, userId);
  draft.events.push({ userId, type: 'seated-by-host' });
}

function seatGuest(draft, guestId, guestName) {
  // A uid has no underscore, so a guest's signup id cannot equal a member's.
  const id = getSignupId(draft.table.id, `guest_${guestId}`);
  if (draft.signups.some((signup) => signup.id === id)) {
    // The host can correct the name before retrying a request that got no reply.
    draft.signups = draft.signups.map((signup) =>
      signup.id === id ? { ...signup, guestName } : signup,
    );
    return;
  }

  assertFreeSeat(draft);
  appendSignup(draft, { id, guestName });
}

/** Gives a free seat to a member or a guest. A table with a reserve has none, so nobody is passed. */
export function seatWalkIn(dependencies, actorId, { tableId, userId, guestId, guestName }) {
  const memberIds = userId ? [actorId, userId] : [actorId];
  return changeTables(dependencies, { tableIds: [tableId], actorId, memberIds }, ([draft]) => {
    assertTableManager(draft, actorId);
    assertTableActive(draft);
    if (userId) seatMember(draft, userId);
    else seatGuest(draft, guestId, guestName);
  });
}
