import groupBy from 'lodash/groupBy.js';
import orderBy from 'lodash/orderBy.js';
import range from 'lodash/range.js';
import sumBy from 'lodash/sumBy.js';
import { getFreeSeatCount } from './tableState.js';
import { foldText } from './text.js';
import { getDayInterval, HOUR_MS } from './time.js';

/** Returns the tables that the other functions of this module take. */
export function listUncancelledTables(tablesById) {
  return [...tablesById.values()].filter((table) => table.status !== 'cancelled');
}

export function summarizeSeats(tables) {
  return {
    seatCount: sumBy(tables, 'seats'),
    seatedCount: sumBy(tables, 'seatedCount'),
    reserveCount: sumBy(tables, 'reserveCount'),
  };
}

/** Returns the `maxCount` games with the most reserve signups, summed over each game's tables. */
export function listGamesByReserve(tables, maxCount) {
  const tablesByGame = groupBy(
    tables.filter((table) => table.reserveCount > 0),
    (table) => (table.gameBggId ? `id:${table.gameBggId}` : `title:${foldText(table.gameTitle)}`),
  );
  const games = Object.entries(tablesByGame).map(([key, gameTables]) => ({
    key,
    gameTitle: gameTables[0].gameTitle,
    thumbUrl: gameTables[0].thumbUrl,
    tableCount: gameTables.length,
    reserveCount: sumBy(gameTables, 'reserveCount'),
  }));
  return orderBy(games, ['reserveCount', 'gameTitle'], ['desc', 'asc']).slice(0, maxCount);
}

/**
 * Returns `{ startAt, seatCount, freeSeatCount }` for each hour of the convention `day`, from the
 * first hour in which a table starts to the last. A table counts in the hour of its start, since
 * nobody can sign up later.
 */
export function listSeatsPerHour(tables, day, timezone) {
  const { startAt, endAt } = getDayInterval(day, timezone);
  const tablesByHourIndex = groupBy(
    tables.filter((table) => table.startAt >= startAt && table.startAt < endAt),
    (table) => Math.floor((table.startAt - startAt) / HOUR_MS),
  );
  const hourIndexes = Object.keys(tablesByHourIndex).map(Number);
  if (hourIndexes.length === 0) return [];
  return range(Math.min(...hourIndexes), Math.max(...hourIndexes) + 1).map((hourIndex) => ({
    startAt: startAt + hourIndex * HOUR_MS,
    seatCount: sumBy(tablesByHourIndex[hourIndex], 'seats'),
    freeSeatCount: sumBy(tablesByHourIndex[hourIndex], getFreeSeatCount),
  }));
}
