import { getConventionInstant } from '../../domain/time.js';

export const CONVENTION = {
  id: 'convention',
  name: 'Harbor Con',
  startDate: '2027-03-12',
  endDate: '2027-03-14',
  timezone: 'Europe/Helsinki',
};

export const ROOMS = [
  { id: 'hall', name: 'Main Hall' },
  { id: 'library', name: 'Library' },
];

/** Returns the instant of `time` ("14:00") on the convention `day`. */
export function getInstant(time, day = CONVENTION.startDate) {
  const [hours, minutes] = time.split(':').map(Number);
  return getConventionInstant(day, hours * 60 + minutes, CONVENTION.timezone);
}

/** Builds a table as a phone holds it: by default open, at 14:00–15:00 on the first day. */
export function buildTable(gameTitle, { time = '14:00', day, ...fields } = {}) {
  return {
    id: gameTitle,
    gameTitle,
    roomId: 'hall',
    hostId: null,
    startAt: getInstant(time, day),
    durationMin: 60,
    seats: 4,
    seatedCount: 0,
    reserveCount: 0,
    status: 'open',
    weight: null,
    note: null,
    ...fields,
  };
}

export function buildEntry(gameTitle, { role = 'seated', ...tableFields } = {}) {
  return { table: buildTable(gameTitle, tableFields), role };
}

export function mapTablesById(tables) {
  return new Map(tables.map((table) => [table.id, table]));
}
