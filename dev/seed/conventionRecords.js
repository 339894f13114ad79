import { getMembershipId } from '../../domain/ids.js';
import { getMemberNameFields } from '../../domain/memberNames.js';
import { DAY_MS, floorToMinute, getConventionInterval } from '../../domain/time.js';
import { buildProfile } from './buildProfile.js';
import { PEOPLE } from './people.js';

export const DEMO_JOIN_CODE = 'K7P2QX';

export function createUserRecords({ ids, now }) {
  return Object.entries(PEOPLE).map(([person, { displayName, contactNote = null }]) => ({
    id: ids.getUserId(person),
    ...buildProfile({ displayName, contactNote, createdAt: now - 30 * DAY_MS }),
  }));
}

/**
 * Returns `{ conventions, joinCodes, memberships, rooms }` for one convention, with PEOPLE as its members.
 * `fields` has its id, name, startDate and endDate, and may replace any default.
 */
export function createConventionRecords({ ids, now, timezone }, fields, roomNamesByKey) {
  const conventionId = fields.id;
  const memberships = Object.entries(PEOPLE)
    .filter(([, { status }]) => status !== null)
    .map(([person, { displayName, role = 'attendee', status = 'active' }]) => ({
      id: getMembershipId(conventionId, ids.getUserId(person)),
      conventionId,
      userId: ids.getUserId(person),
      role,
      status,
      ...getMemberNameFields(displayName),
      joinedAt: now - 7 * DAY_MS,
    }));
  const organizerIds = memberships
    .filter(({ role }) => role === 'organizer')
    .map(({ userId }) => userId);
  const convention = {
    timezone,
    joinCode: DEMO_JOIN_CODE,
    signupOpensAt: floorToMinute(now - 7 * DAY_MS),
    signupClosesAt: getConventionInterval({ ...fields, timezone }).endAt,
    organizerIds,
    creatorId: organizerIds[0],
    postingPaused: false,
    pinnedMessageId: null,
    createdAt: now - 14 * DAY_MS,
    ...fields,
  };
  const rooms = Object.entries(roomNamesByKey).map(([key, name], order) => ({
    id: ids.getRoomId(key),
    conventionId,
    name,
    order,
  }));
  const joinCodes = [{ id: convention.joinCode, conventionId }];
  return { conventions: [convention], joinCodes, memberships, rooms };
}
