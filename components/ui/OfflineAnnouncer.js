import { useConnection } from '../../hooks/useConnection';
import { useAnnouncement } from './useAnnouncement';
import { useChangeAnnouncement } from './useChangeAnnouncement';

/** Mounted once, because every mounted screen has an OfflineBanner of its own. */
export function OfflineAnnouncer() {
  const { isOffline } = useConnection();
  useAnnouncement(isOffline ? 'You’re offline.' : null);
  useChangeAnnouncement(isOffline, isOffline ? null : 'You’re back online.');
  return null;
}
