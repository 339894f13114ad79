import pick from 'lodash/pick.js';
import { DURATION_STEP_MIN } from './games.js';
import { tableFieldsSchema } from './schemas/table.js';
import { getPlayerCapacity } from './seating.js';
import { getFreeSeatCount } from './tableState.js';
import {
  getConventionDay,
  getConventionInstant,
  getNearestConventionDay,
  listConventionDays,
  MINUTE_MS,
} from './time.js';

const FIELD_NAMES = Object.keys(tableFieldsSchema.shape);
const GAME_FIELD_NAMES = ['gameBggId', 'gameTitle'];
const STEP_MS = DURATION_STEP_MIN * MINUTE_MS;
const MORNING_START_MINUTE = 10 * 60;

/** Returns the first quarter of an hour that leaves players at least 15 minutes to sign up. */
function getEarliestStartAt(now) {
  return Math.ceil((now + STEP_MS) / STEP_MS) * STEP_MS;
}

/** Returns the convention days on which a table can still start. */
export function listRemainingDays(convention, now) {
  const today = getConventionDay(now, convention.timezone);
  return listConventionDays(convention).filter((day) => day >= today);
}

function getDefaultStartAt(convention, requestedDay, now) {
  const { timezone } = convention;
  const day = listRemainingDays(convention, now).includes(requestedDay)
    ? requestedDay
    : getNearestConventionDay(convention, now);
  return day === getConventionDay(now, timezone)
    ? getEarliestStartAt(now)
    : getConventionInstant(day, MORNING_START_MINUTE, timezone);
}

export function getTableValues(table) {
  return pick(table, FIELD_NAMES);
}

/** Returns the values of a new table's form, filled from `sourceTable` or `post` when given. */
export function getNewTableValues({ convention, rooms, now, day, sourceTable, post }) {
  const values = {
    gameBggId: null,
    gameTitle: '',
    roomId: rooms.length === 1 ? rooms[0].id : null,
    startAt: getDefaultStartAt(convention, day, now),
    durationMin: 60,
    seats: 4,
    hostPlays: true,
    note: null,
  };
  if (sourceTable) {
    const hasRoom = rooms.some(({ id }) => id === sourceTable.roomId);
    const roomId = hasRoom ? sourceTable.roomId : values.roomId;
    return { ...getTableValues(sourceTable), roomId, startAt: values.startAt };
  }
  if (post) {
    return {
      ...values,
      gameTitle: post.gameTitle ?? '',
      startAt: Math.max(post.fromAt, getEarliestStartAt(now)),
      seats: post.playersWanted + 1,
      note: post.note,
    };
  }
  return values;
}

/**
 * Returns the `values` that differ from `initialValues`. A game's id and title change together, so
 * that two concurrent edits cannot combine one game's title with another's cover.
 */
export function getChangedFields(initialValues, values) {
  const changedNames = FIELD_NAMES.filter((name) => values[name] !== initialValues[name]);
  const hasGameChanged = changedNames.some((name) => GAME_FIELD_NAMES.includes(name));
  return pick(values, changedNames, hasGameChanged ? GAME_FIELD_NAMES : []);
}

export function doesEditUnseatPlayers(storedTable, editedTable) {
  const removedSeatCount = getPlayerCapacity(storedTable) - getPlayerCapacity(editedTable);
  return removedSeatCount > getFreeSeatCount(storedTable);
}

/** Returns why players will never be able to sign up for a table at `startAt`, or null. */
export function getNoSignupReason(convention, startAt, now) {
  if (now >= convention.signupClosesAt) return 'signup-closed';
  if (now >= startAt) return 'table-started';
  return convention.signupOpensAt >= startAt ? 'signup-not-open' : null;
}
