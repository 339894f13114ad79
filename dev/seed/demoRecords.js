import { addDays, getDayInterval } from '../../domain/time.js';
import { BGG_CATALOGUE, toGameRecord } from '../standIns/bggCatalogue.js';
import { createActivityRecords } from './activityRecords.js';
import { createConventionRecords, createUserRecords } from './conventionRecords.js';
import { DEMO_TABLES, ROOM_NAMES } from './demoTables.js';
import { createTableRecords } from './tableRecords.js';

function createGameRecords({ now, coverOrigin }) {
  const titles = new Set(Object.values(DEMO_TABLES).map(({ gameTitle }) => gameTitle));
  // Of two games with one title, a table uses the first. The rest stay uncached, to be fetched.
  return [...titles]
    .flatMap((title) => BGG_CATALOGUE.find((entry) => entry.title === title) ?? [])
    .map((entry) => ({
      ...toGameRecord(entry, coverOrigin),
      id: `${entry.bggId}`,
      fetchedAt: now,
    }));
}

function createCurrentConvention(context) {
  const { ids, today } = context;
  const fields = {
    id: ids.conventionId,
    name: 'Harbor Con',
    startDate: addDays(today, -1),
    endDate: addDays(today, 1),
    pinnedMessageId: ids.getMessageId('announcement'),
  };
  return createConventionRecords(context, fields, ROOM_NAMES);
}

function createUpcomingConvention(context) {
  const { ids, today, timezone } = context;
  const fields = {
    id: ids.upcomingConventionId,
    name: 'Lakeside Game Days',
    startDate: addDays(today, 47),
    endDate: addDays(today, 48),
    joinCode: 'W4M9RT',
    signupOpensAt: getDayInterval(addDays(today, 33), timezone).startAt,
  };
  return createConventionRecords(context, fields, { boathouse: 'Boathouse' });
}

/** Returns the records of the demo, keyed by collection. `context` is from createSeedContext. */
export function createDemoRecords(context) {
  const current = createCurrentConvention(context);
  const upcoming = createUpcomingConvention(context);
  const games = createGameRecords(context);
  const tableRecords = Object.entries(DEMO_TABLES).map(([key, definition]) => {
    const game = games.find(({ title }) => title === definition.gameTitle);
    return createTableRecords(context, key, definition, game);
  });
  const tables = tableRecords.map(({ table }) => table);

  return {
    users: createUserRecords(context),
    conventions: [...current.conventions, ...upcoming.conventions],
    joinCodes: [...current.joinCodes, ...upcoming.joinCodes],
    memberships: [...current.memberships, ...upcoming.memberships],
    rooms: [...current.rooms, ...upcoming.rooms],
    games,
    tables,
    signups: tableRecords.flatMap(({ signups }) => signups),
    ...createActivityRecords(context, { tables, rooms: current.rooms }),
  };
}
