import { useStore } from 'zustand';
import { useConvention } from '../context/ConventionContext';
import { useOutboxStores } from '../context/OutboxContext';
import { listOutboxItems } from '../services/outbox';
import { useMemberships } from './useMemberships';

/** Returns the open convention's unsent `items` with `action`, and the functions that change them. */
export function useOutbox(action) {
  const { outbox } = useOutboxStores();
  const conventionId = useConvention().convention.id;
  const items = listOutboxItems(useStore(outbox.store)).filter(
    (item) => item.action === action && item.payload.conventionId === conventionId,
  );

  return {
    items,
    enqueueItem: (id, fields) =>
      outbox.enqueueItem({ id, action, payload: { ...fields, conventionId } }),
    retryItem: (item) => outbox.enqueueItem(item).catch(console.error),
    discardItem: (item) => outbox.discardItem(item.id).catch(console.error),
  };
}

/** Returns the refused `items` of conventions of which the user is no longer a member. */
export function useOrphanedItems() {
  const { outbox } = useOutboxStores();
  const conventionIds = useMemberships().data?.map(({ conventionId }) => conventionId);
  const items = listOutboxItems(useStore(outbox.store)).filter(
    ({ payload, refusalReason }) =>
      refusalReason && conventionIds && !conventionIds.includes(payload.conventionId),
  );

  return {
    items,
    discardItems: () =>
      Promise.all(items.map(({ id }) => outbox.discardItem(id))).catch(console.error),
  };
}

/** Returns the number of pending and refused items in all conventions. */
export function useUnsentCount() {
  const { outbox } = useOutboxStores();
  return useStore(outbox.store, (itemsById) => Object.keys(itemsById).length);
}

/** Returns an async function that erases the user's outbox, drafts and read markers. */
export function useClearOutbox() {
  const { outbox, drafts, readMarkers } = useOutboxStores();
  return () => Promise.all([outbox.clearItems(), drafts.clearValues(), readMarkers.clearValues()]);
}
