import { FieldValue } from 'firebase-admin/firestore';
import sortBy from 'lodash/sortBy.js';
import { buildProfile } from '../../dev/seed/buildProfile.js';
import { getSignupId } from '../../domain/ids.js';
import {
  addDays,
  floorToMinute,
  getConventionDay,
  getConventionInstant,
  getDayInterval,
  HOUR_MS,
} from '../../domain/time.js';

const PASSWORD = 'test-password';
const TIMEZONE = 'Europe/Helsinki';

/** Creates the functions that arrange test data, through the real callables where one exists. */
export function createFixtures(backEnd) {
  const { callFunction, createId, getRecord, listRecords, setFields } = backEnd;

  /** Creates an account and, unless `hasProfile` is false, its profile. */
  async function createUser({ hasProfile = true, displayName = 'Sam', ...profileFields } = {}) {
    const email = `${createId().toLowerCase()}@example.test`;
    const { uid: userId } = await backEnd.dependencies.auth.createUser({
      email,
      password: PASSWORD,
    });
    if (hasProfile) {
      const profile = buildProfile({ displayName, createdAt: Date.now(), ...profileFields });
      await setFields(`users/${userId}`, profile);
    }
    return {
      userId,
      displayName,
      email,
      password: PASSWORD,
      callFunction: (name, data) => callFunction(userId, name, data),
    };
  }

  /**
   * Creates a three-day convention that starts tomorrow and whose sign-up is open. Returns its
   * record plus `organizer`, `rooms` and `getInstant("14:00", dayIndex)`.
   */
  async function createConvention({ organizer, timezone = TIMEZONE, ...fields } = {}) {
    const creator = organizer ?? (await createUser({ displayName: 'Elena' }));
    const startDate = fields.startDate ?? addDays(getConventionDay(Date.now(), timezone), 1);
    const endDate = fields.endDate ?? addDays(startDate, 2);
    const { conventionId } = await creator.callFunction('createConvention', {
      conventionId: createId(),
      name: 'Harbor Con',
      startDate,
      endDate,
      timezone,
      signupOpensAt: floorToMinute(Date.now()) - HOUR_MS,
      signupClosesAt: getDayInterval(endDate, timezone).endAt,
      roomNames: ['Room A', 'Library'],
      ...fields,
    });

    function getInstant(time, dayIndex = 0) {
      const [hours, minutes] = time.split(':').map(Number);
      return getConventionInstant(addDays(startDate, dayIndex), hours * 60 + minutes, timezone);
    }

    return {
      ...(await getRecord(`conventions/${conventionId}`)),
      organizer: creator,
      rooms: sortBy(await listRecords('rooms', { conventionId }), 'order'),
      getInstant,
    };
  }

  async function createMember(convention, profileFields) {
    const user = await createUser(profileFields);
    await user.callFunction('joinConvention', { joinCode: convention.joinCode });
    return user;
  }

  /** Creates `memberCount` attendees named "Player 1", "Player 2" and so on. */
  function createMembers(convention, memberCount) {
    return Promise.all(
      Array.from({ length: memberCount }, (_, index) =>
        createMember(convention, { displayName: `Player ${index + 1}` }),
      ),
    );
  }

  /**
   * Creates a table, by default Catan at 14:00–15:30 on the first day with 4 seats and a host who
   * does not play, and signs `players` up in order. Returns its record plus `host`.
   */
  async function createTable(convention, { host, players = [], ...fields } = {}) {
    const tableHost = host ?? (await createMember(convention, { displayName: 'Maya' }));
    const { tableId } = await tableHost.callFunction('createTable', {
      tableId: createId(),
      conventionId: convention.id,
      roomId: convention.rooms[0].id,
      gameTitle: 'Catan',
      startAt: convention.getInstant('14:00'),
      durationMin: 90,
      seats: 4,
      hostPlays: false,
      ...fields,
    });
    for (const player of players) await player.callFunction('signUpForTable', { tableId });
    return { ...(await getRecord(`tables/${tableId}`)), host: tableHost };
  }

  return {
    createUser,
    createConvention,
    createMember,
    createMembers,
    createTable,
    getSignup: (tableId, userId) => getRecord(`signups/${getSignupId(tableId, userId)}`),
    setTableFields: (tableId, fields) =>
      setFields(`tables/${tableId}`, { ...fields, updatedAt: FieldValue.serverTimestamp() }),
  };
}
