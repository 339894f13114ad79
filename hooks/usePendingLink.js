import { usePathname, useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { getPathConventionId } from '../domain/links';
import { clearPendingLink, pendingLinkStore } from '../services/pendingLink';

// These routes redirect by themselves, which would replace a screen opened over them.
const TRANSITIONAL_PATHS = ['/', '/sign-in', '/profile-setup'];

function isOtherConventionOpen(pathname, path) {
  const [openId, linkedId] = [pathname, path].map(getPathConventionId);
  return openId !== null && linkedId !== null && openId !== linkedId;
}

/** Returns the function that opens `path` with its convention's tabs behind it. */
export function useOpenPath() {
  const router = useRouter();
  return (path) => router.navigate(path, { withAnchor: true });
}

/** Opens the link or notification that the user tapped, once the signed-in app has a screen. */
export function usePendingLink() {
  const path = useStore(pendingLinkStore, ({ link }) => link?.path);
  const pathname = usePathname();
  const router = useRouter();
  const openPath = useOpenPath();

  useEffect(() => {
    if (!path || TRANSITIONAL_PATHS.includes(pathname)) return;
    if (isOtherConventionOpen(pathname, path)) {
      // Expo Router would open the path inside the open convention's stack, ignoring the other id.
      router.dismissTo('/conventions');
      return;
    }
    clearPendingLink();
    if (path !== pathname) openPath(path);
  }, [path, pathname, router, openPath]);
}
