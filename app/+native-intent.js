import { parseLink } from '../domain/links';
import { setPendingLink } from '../services/pendingLink';

/**
 * Defers a table or invitation link to `usePendingLink`, which runs only after sign-in and profile
 * set-up. Any other URL, such as the sign-in return URL, goes to the router unchanged.
 */
export function redirectSystemPath({ path: url, initial: isLaunch }) {
  const path = parseLink(url);
  if (!path) return url;
  setPendingLink(path);
  return isLaunch ? '/' : null;
}
