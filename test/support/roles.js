import { backEnd } from './server.js';

export const MEMBER_ROLES = ['organizer', 'attendee'];
export const NON_MEMBER_ROLES = [
  'member who left',
  'removed member',
  'member of another convention',
  'signed-out user',
];
export const ALL_ROLES = [...MEMBER_ROLES, ...NON_MEMBER_ROLES];

/** Creates a user for each of `ALL_ROLES` in `convention`. The signed-out user is null. */
export async function createUsersByRole(convention) {
  const { id: conventionId, organizer } = convention;
  const [attendee, formerMember, removedMember] = await backEnd.createMembers(convention, 3);
  await formerMember.callFunction('leaveConvention', { conventionId });
  await organizer.callFunction('removeMember', { conventionId, userId: removedMember.userId });
  return {
    organizer,
    attendee,
    'member who left': formerMember,
    'removed member': removedMember,
    'member of another convention': (await backEnd.createConvention()).organizer,
    'signed-out user': null,
  };
}
