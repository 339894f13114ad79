import { setImmediate } from 'node:timers/promises';
import { enqueueTableTask } from '../../functions/seats/tableQueue.js';

function enqueueLoggedTask(log, name, tableIds) {
  return enqueueTableTask(tableIds, async () => {
    log.push(`start ${name}`);
    await setImmediate();
    log.push(`end ${name}`);
  });
}

test('runs the tasks of one table in turn', async () => {
  const log = [];

  await Promise.all([enqueueLoggedTask(log, 1, ['a']), enqueueLoggedTask(log, 2, ['a'])]);

  expect(log).toEqual(['start 1', 'end 1', 'start 2', 'end 2']);
});

test('runs the tasks of different tables concurrently', async () => {
  const log = [];

  await Promise.all([enqueueLoggedTask(log, 1, ['a']), enqueueLoggedTask(log, 2, ['b'])]);

  expect(log).toEqual(['start 1', 'start 2', 'end 1', 'end 2']);
});

test('completes two tasks that name the same tables in opposite order', async () => {
  const log = [];

  await Promise.all([enqueueLoggedTask(log, 1, ['a', 'b']), enqueueLoggedTask(log, 2, ['b', 'a'])]);

  expect(log).toEqual(['start 1', 'end 1', 'start 2', 'end 2']);
});

test('runs the next task after one fails', async () => {
  const results = await Promise.allSettled([
    enqueueTableTask(['a'], () => Promise.reject(new Error('task failed'))),
    enqueueTableTask(['a'], () => 'done'),
  ]);

  expect(results).toMatchObject([{ status: 'rejected' }, { value: 'done' }]);
});
