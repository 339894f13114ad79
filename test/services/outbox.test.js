import { createOutbox, listOutboxItems } from '../../services/outbox.js';
import { createStoredMap } from '../../services/storedMap.js';
import { createMemoryStorage } from '../support/memoryStorage.js';

const PREFIX = 'outbox/v1/sam/';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function openOutbox({ storage = createMemoryStorage(), sendItem = async () => null } = {}) {
  const sentIds = [];
  const outbox = createOutbox({
    storedItems: createStoredMap(storage, PREFIX),
    getNow: () => 0,
    onFailure: jest.fn(),
    sendItem(item) {
      sentIds.push(item.id);
      return sendItem(item);
    },
  });
  return { ...outbox, sentIds, storage, listItems: () => listOutboxItems(outbox.store.getState()) };
}

async function enqueueItems(outbox, ids) {
  for (const id of ids) await outbox.enqueueItem({ id, action: 'sendMessage', payload: {} });
}

async function startSending(outbox) {
  outbox.startSending();
  await jest.advanceTimersByTimeAsync(0);
}

test('stores an item before its first attempt', async () => {
  const storage = createMemoryStorage();
  let storedKeys;
  const outbox = openOutbox({
    storage,
    async sendItem() {
      storedKeys = await storage.getAllKeys();
      return null;
    },
  });
  await startSending(outbox);

  await enqueueItems(outbox, ['a']);
  await jest.advanceTimersByTimeAsync(0);

  expect(storedKeys).toEqual([`${PREFIX}a`]);
  expect(await storage.getAllKeys()).toEqual([]);
});

test('sends the items of an earlier process before newer ones', async () => {
  const earlierOutbox = openOutbox();
  await enqueueItems(earlierOutbox, ['c', 'b']);
  const outbox = openOutbox({ storage: earlierOutbox.storage });
  await enqueueItems(outbox, ['a']);

  await startSending(outbox);

  expect(outbox.sentIds).toEqual(['c', 'b', 'a']);
});

test('retries an unknown outcome before it sends the next item', async () => {
  const sendItem = jest.fn().mockRejectedValueOnce(new Error('timeout')).mockResolvedValue(null);
  const outbox = openOutbox({ sendItem });
  await enqueueItems(outbox, ['a', 'b']);
  await startSending(outbox);

  await jest.runAllTimersAsync();

  expect(outbox.sentIds).toEqual(['a', 'a', 'b']);
});

test('does not retry after it has stopped', async () => {
  const outbox = openOutbox({ sendItem: () => Promise.reject(new Error('timeout')) });
  await enqueueItems(outbox, ['a']);
  await startSending(outbox);

  outbox.stopSending();
  await jest.runAllTimersAsync();

  expect(outbox.sentIds).toEqual(['a']);
});

test('keeps a refused item with its reason, and sends the rest', async () => {
  const outbox = openOutbox({ sendItem: async ({ id }) => (id === 'a' ? 'posting-paused' : null) });
  await enqueueItems(outbox, ['a', 'b']);

  await startSending(outbox);

  expect(outbox.sentIds).toEqual(['a', 'b']);
  expect(outbox.listItems()).toMatchObject([{ id: 'a', refusalReason: 'posting-paused' }]);
});

test('sends a refused item that is enqueued again', async () => {
  const sendItem = jest.fn().mockResolvedValueOnce('posting-paused').mockResolvedValue(null);
  const outbox = openOutbox({ sendItem });
  await enqueueItems(outbox, ['a']);
  await startSending(outbox);

  await outbox.enqueueItem(outbox.listItems()[0]);
  await jest.advanceTimersByTimeAsync(0);

  expect(outbox.sentIds).toEqual(['a', 'a']);
  expect(outbox.listItems()).toEqual([]);
});

test('does not restore an item whose refusal arrives after the outbox was cleared', async () => {
  const outbox = openOutbox({ sendItem: () => outbox.clearItems().then(() => 'not-member') });
  await enqueueItems(outbox, ['a']);

  await startSending(outbox);

  expect(await outbox.storage.getAllKeys()).toEqual([]);
});

test('rejects and does not send an item that cannot be stored', async () => {
  const outbox = openOutbox({ storage: createMemoryStorage({ maxByteCount: 0 }) });
  await startSending(outbox);

  await expect(enqueueItems(outbox, ['a'])).rejects.toMatchObject({ reason: 'not-stored' });
  await jest.runAllTimersAsync();

  expect(outbox.sentIds).toEqual([]);
  expect(outbox.listItems()).toEqual([]);
});

test('sends the other items when one is corrupt', async () => {
  const earlierOutbox = openOutbox();
  await enqueueItems(earlierOutbox, ['a', 'b']);
  await earlierOutbox.storage.setItem(`${PREFIX}a`, '{corrupt');
  const outbox = openOutbox({ storage: earlierOutbox.storage });

  await startSending(outbox);

  expect(outbox.sentIds).toEqual(['b']);
});
