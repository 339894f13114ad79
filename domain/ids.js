export function getMembershipId(conventionId, userId) {
  return `${conventionId}_${userId}`;
}

export function getSignupId(tableId, userId) {
  return `${tableId}_${userId}`;
}
