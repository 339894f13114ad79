const LINK_PREFIX = 'tablecall://';

const INVITATION_PATH_PATTERN = /^\/join\/[A-Za-z0-9]{6}$/;
const TABLE_PATH_PATTERN = /^\/conventions\/[A-Za-z0-9]{20}\/table\/[A-Za-z0-9]{20}$/;

export function getTablePath(conventionId, tableId) {
  return `/conventions/${conventionId}/table/${tableId}`;
}

function toLink(path) {
  return `${LINK_PREFIX}${path.slice(1)}`;
}

/** Returns the link to a table. It has no join code, so it admits nobody to the convention. */
export function getTableLink(conventionId, tableId) {
  return toLink(getTablePath(conventionId, tableId));
}

export function getInvitationLink(joinCode) {
  return toLink(`/join/${joinCode}`);
}

/** Returns the route path of a table or invitation `link`, or null for any other text. */
export function parseLink(link) {
  if (!link.toLowerCase().startsWith(LINK_PREFIX)) return null;
  const [address] = link.slice(LINK_PREFIX.length).split(/[?#]/);
  const path = `/${address.split('/').filter(Boolean).join('/')}`;
  return INVITATION_PATH_PATTERN.test(path) || TABLE_PATH_PATTERN.test(path) ? path : null;
}

/** Returns the id of the convention that the route `path` lies in, or null. */
export function getPathConventionId(path) {
  return path.match(/^\/conventions\/([A-Za-z0-9]{20})(\/|$)/)?.[1] ?? null;
}

/** Returns the route path that a tap on `notification` opens. */
export function getNotificationPath({ type, conventionId, tableId, threadId }) {
  const conventionPath = `/conventions/${conventionId}`;
  if (type === 'thread-message') return `${conventionPath}/thread/${threadId}`;
  if (type === 'announcement') return `${conventionPath}/chat`;
  if (type === 'report-received') return `${conventionPath}/admin/reports`;
  return tableId ? getTablePath(conventionId, tableId) : `${conventionPath}/tables`;
}
