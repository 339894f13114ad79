/** Undoing an import withdraws only the tables that have no host, player or reserve. */
export function canWithdrawTable({ hostId, seatedCount, reserveCount }) {
  return hostId === null && seatedCount === 0 && reserveCount === 0;
}
