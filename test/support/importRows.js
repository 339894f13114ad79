/** Returns a row for `importTables`, by default Catan at 14:00–15:30 on the first day. */
export function createImportRow(convention, fields) {
  return {
    gameTitle: 'Catan',
    roomName: 'Room A',
    startAt: convention.getInstant('14:00'),
    durationMin: 90,
    seats: 4,
    ...fields,
  };
}
