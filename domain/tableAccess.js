export function canManageTable(membership, table) {
  return membership.role === 'organizer' || table.hostId === membership.userId;
}

export function isSeated(signups, userId) {
  return signups.some((signup) => signup.userId === userId && signup.kind === 'seated');
}

/**
 * Decides whether the holder of `membership` can see the contact note of `userId` at `table`. The
 * host and the organizers see the players' notes; only the seated players see the host's.
 */
export function canSeeContactNote({ membership, table, signups, userId }) {
  if (userId === table.hostId) return isSeated(signups, membership.userId);
  return canManageTable(membership, table) && signups.some((signup) => signup.userId === userId);
}
