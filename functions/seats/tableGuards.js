import { getPlayerCapacity } from '../../domain/seating.js';
import { canManageTable } from '../../domain/tableAccess.js';
import { getInactiveTableReason, getSignupClosedReason } from '../../domain/tableState.js';
import { assertActiveMember } from '../shared/access.js';
import { createRefusal } from '../shared/refusal.js';
import { createTableNotFoundRefusal } from './tableDraft.js';

// Each guard takes a table draft and throws a refusal when its condition does not hold.

export function createTableRefusal({ table }, reason, problem, details) {
  return createRefusal('failed-precondition', reason, `table ${table.id} ${problem}`, details);
}

export function assertTableMember({ convention, table, membershipByUserId }, userId) {
  // Memberships outlive the convention document while the convention is being deleted.
  assertActiveMember(convention && membershipByUserId.get(userId), table.conventionId, userId);
  if (table.withdrawn) throw createTableNotFoundRefusal(table.id);
}

export function assertTableManager(draft, userId) {
  assertTableMember(draft, userId);
  if (!canManageTable(draft.membershipByUserId.get(userId), draft.table)) {
    throw createRefusal(
      'permission-denied',
      'not-host',
      `user ${userId} is neither the host of table ${draft.table.id} nor an organizer`,
    );
  }
}

/** For a user who is the subject of the request, not its caller. */
export function assertPlayerIsMember(draft, playerId) {
  if (draft.membershipByUserId.get(playerId)?.status !== 'active') {
    throw createRefusal(
      'failed-precondition',
      'player-not-member',
      `user ${playerId} is not an active member of convention ${draft.table.conventionId}`,
    );
  }
}

export function assertTableActive(draft) {
  const reason = getInactiveTableReason(draft.table, draft.now);
  if (reason) throw createTableRefusal(draft, reason, `is not active: ${reason}`);
}

export function assertSignupOpen(draft) {
  const reason = getSignupClosedReason(draft.convention, draft.table, draft.now);
  if (reason) throw createTableRefusal(draft, reason, `is closed for sign-up: ${reason}`);
}

export function assertNotHost(draft, playerId) {
  if (draft.table.hostId === playerId) {
    const problem = `has host ${playerId}, who takes a seat with hostPlays`;
    throw createTableRefusal(draft, 'host-cannot-sign-up', problem);
  }
}

export function assertCanSignUp(draft, userId) {
  assertSignupOpen(draft);
  assertNotHost(draft, userId);
  if (draft.table.removedUserIds.includes(userId)) {
    throw createTableRefusal(draft, 'removed-from-table', `has user ${userId} in removedUserIds`);
  }
}

export function assertFreeSeat(draft) {
  if (draft.signups.length >= getPlayerCapacity(draft.table)) {
    throw createTableRefusal(draft, 'table-full', 'has no free seat');
  }
}
