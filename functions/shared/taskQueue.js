const lastTaskByKey = new Map();

/**
 * Calls `task` after every earlier task of this process for any of `keys` has settled. A task joins
 * all of its queues in one synchronous step, so tasks with several keys cannot deadlock.
 */
export async function enqueueTask(keys, task) {
  const earlierTasks = keys.map((key) => lastTaskByKey.get(key));
  const result = Promise.allSettled(earlierTasks).then(task);
  for (const key of keys) lastTaskByKey.set(key, result);
  try {
    return await result;
  } finally {
    for (const key of keys) {
      if (lastTaskByKey.get(key) === result) lastTaskByKey.delete(key);
    }
  }
}
