import { useConnection } from '../../hooks/useConnection';
import { useAnnouncement } from './useAnnouncement';

/** Mounted once, because every mounted screen has an OfflineBanner of its own. */
export function OfflineAnnouncer() {
  useAnnouncement(useConnection().isOffline ? 'You’re offline.' : null);
  return null;
}
