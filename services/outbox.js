import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Returns the items of the outbox's map, oldest first. */
export function listOutboxItems(itemsById) {
  return sortBy(Object.values(itemsById), 'sequenceNumber');
}

/** Returns whether `content`, a message or a post, is in the outbox and has not been refused. */
export function isPending({ outboxItem }) {
  return Boolean(outboxItem) && !outboxItem.refusalReason;
}

/**
 * Creates the queue of unsent items, `{ id, action, payload, createdAt, sequenceNumber,
 * refusalReason }`. It sends one at a time, oldest first, and skips refused items.
 *
 * @param storedItems The stored map that holds the items by id.
 * @param sendItem Resolves to null when the item is delivered, or to the reason for its refusal.
 *   Rejects when the outcome is unknown; the item is then sent again, so it must be idempotent.
 * @param onFailure Called before each retry is scheduled.
 */
export function createOutbox({ storedItems, getNow, sendItem, onFailure }) {
  const { store } = storedItems;
  const unstoredIds = new Set();
  let loading = null;
  let isEnabled = false;
  let isSending = false;
  let failureCount = 0;
  let retryTimer = null;

  function loadItems() {
    loading ??= storedItems.loadValues().catch((error) => {
      loading = null;
      throw error;
    });
    return loading;
  }

  function getNextItem() {
    const item = listOutboxItems(store.getState()).find(({ refusalReason }) => !refusalReason);
    return isEnabled && item && !unstoredIds.has(item.id) ? item : null;
  }

  async function deliverItem(item) {
    const refusalReason = await sendItem(item);
    if (!refusalReason) {
      await storedItems.removeValue(item.id);
    } else if (isEnabled && store.getState()[item.id]) {
      await storedItems.setValue(item.id, { ...item, refusalReason });
    }
  }

  async function sendItems() {
    if (isSending) return;
    isSending = true;
    clearTimeout(retryTimer);
    try {
      await loadItems();
      for (let item = getNextItem(); item; item = getNextItem()) {
        await deliverItem(item);
        failureCount = 0;
      }
    } catch {
      if (!isEnabled) return;
      onFailure();
      const delayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
      failureCount += 1;
      retryTimer = setTimeout(sendItems, delayMs);
    } finally {
      isSending = false;
    }
  }

  return {
    store,
    loadItems,
    discardItem: storedItems.removeValue,
    clearItems: storedItems.clearValues,

    /**
     * Appends an item, in place of any earlier one with the same `id`. When the item cannot be
     * stored, changes nothing and rejects with the `reason` "not-stored".
     */
    async enqueueItem({ id, action, payload }) {
      await loadItems();
      const previousItem = store.getState()[id];
      const lastItem = maxBy(Object.values(store.getState()), 'sequenceNumber');
      const sequenceNumber = (lastItem?.sequenceNumber ?? 0) + 1;
      const item = {
        id,
        action,
        payload,
        createdAt: getNow(),
        sequenceNumber,
        refusalReason: null,
      };

      unstoredIds.add(id);
      try {
        await storedItems.setValue(id, item);
      } catch (error) {
        if (previousItem) store.setState({ [id]: previousItem });
        else await storedItems.removeValue(id);
        throw Object.assign(new Error(`outbox item ${id} was not stored`, { cause: error }), {
          reason: 'not-stored',
        });
      } finally {
        unstoredIds.delete(id);
        sendItems();
      }
    },

    startSending() {
      isEnabled = true;
      failureCount = 0;
      sendItems();
    },

    stopSending() {
      isEnabled = false;
      clearTimeout(retryTimer);
    },
  };
}
