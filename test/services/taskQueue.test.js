import { setImmediate } from 'node:timers/promises';
import { enqueueTask } from '../../functions/shared/taskQueue.js';

function enqueueLoggedTask(log, name, keys) {
  return enqueueTask(keys, async () => {
    log.push(`start ${name}`);
    await setImmediate();
    log.push(`end ${name}`);
  });
}

test('runs the tasks of one key in turn', async () => {
  const log = [];

  await Promise.all([enqueueLoggedTask(log, 1, ['a']), enqueueLoggedTask(log, 2, ['a'])]);

  expect(log).toEqual(['start 1', 'end 1', 'start 2', 'end 2']);
});

test('runs the tasks of different keys concurrently', async () => {
  const log = [];

  await Promise.all([enqueueLoggedTask(log, 1, ['a']), enqueueLoggedTask(log, 2, ['b'])]);

  expect(log).toEqual(['start 1', 'start 2', 'end 1', 'end 2']);
});

test('completes two tasks that name the same keys in opposite order', async () => {
  const log = [];

  await Promise.all([enqueueLoggedTask(log, 1, ['a', 'b']), enqueueLoggedTask(log, 2, ['b', 'a'])]);

  expect(log).toEqual(['start 1', 'end 1', 'start 2', 'end 2']);
});

test('runs the next task after one fails', async () => {
  const results = await Promise.allSettled([
    enqueueTask(['a'], () => Promise.reject(new Error('task failed'))),
    enqueueTask(['a'], () => 'done'),
  ]);

  expect(results).toMatchObject([{ status: 'rejected' }, { value: 'done' }]);
});
