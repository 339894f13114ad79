// Transactions that contend for one table abort each other, so each process runs them in turn.
// The queue only lowers latency: the transaction guarantees correctness across processes.

const lastTaskByTableId = new Map();

/**
 * Calls `task` after every earlier task for any of `tableIds` has settled. A task joins all of its
 * queues in one synchronous step, so tasks for two tables cannot deadlock.
 */
export async function enqueueTableTask(tableIds, task) {
  const earlierTasks = tableIds.map((tableId) => lastTaskByTableId.get(tableId));
  const result = Promise.allSettled(earlierTasks).then(task);
  for (const tableId of tableIds) lastTaskByTableId.set(tableId, result);
  try {
    return await result;
  } finally {
    for (const tableId of tableIds) {
      if (lastTaskByTableId.get(tableId) === result) lastTaskByTableId.delete(tableId);
    }
  }
}
