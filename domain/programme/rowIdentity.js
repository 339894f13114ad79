import { foldText } from '../text.js';

/** Returns a string that is equal for two rows exactly when they describe the same table. */
export function getRowFingerprint(row) {
  return JSON.stringify([
    row.gameTitle,
    foldText(row.roomName),
    row.startAt,
    row.durationMin,
    row.seats,
    row.note ?? null,
    row.gameBggId ?? null,
  ]);
}

/** A row's identity is its Id, or else its values and its index among identical rows. */
export function getRowIdentity(row) {
  return row.externalId
    ? `id:${row.externalId}`
    : `values:${row.occurrenceIndex}:${getRowFingerprint(row)}`;
}
