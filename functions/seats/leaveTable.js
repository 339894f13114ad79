import { findSignup, removeSignup } from './tableDraft.js';
import { assertSignupOpen, assertTableMember } from './tableGuards.js';
import { changeTables } from './tableTransaction.js';

export function leaveTable(dependencies, userId, { tableId }) {
  return changeTables(dependencies, { tableIds: [tableId], actorId: userId }, ([draft]) => {
    assertTableMember(draft, userId);
    const signup = findSignup(draft, userId);
    if (!signup) return;

    assertSignupOpen(draft);
    removeSignup(draft, signup);
  });
}
