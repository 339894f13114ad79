import { assertTableActive, assertTableManager } from '../seats/tableGuards.js';
import { changeTables } from '../seats/tableTransaction.js';

export function cancelTable(dependencies, actorId, { tableId }) {
  return changeTables(dependencies, { tableIds: [tableId], actorId }, ([draft]) => {
    assertTableManager(draft, actorId);
    if (draft.table.status === 'cancelled') return;

    assertTableActive(draft);
    draft.table.status = 'cancelled';
  });
}
