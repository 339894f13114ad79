import { useConvention } from '../context/ConventionContext';
import { getMessageQuery } from '../firebase/messageQueries';
import { useLiveQuery } from './useLiveQuery';

/** Returns the open convention's pinned announcement, or null. */
export function usePinnedMessage() {
  const { id, pinnedMessageId } = useConvention().convention;
  const { data } = useLiveQuery(pinnedMessageId ? getMessageQuery(id, pinnedMessageId) : null);
  return data && !data.deleted ? data : null;
}
