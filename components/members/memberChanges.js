// Each change holds its menu entry, its confirmation, its call and the announcement of its outcome.

const MAKE_ORGANIZER = {
  label: 'Make organizer',
  icon: 'shield-checkmark-outline',
  title: 'Make them an organizer?',
  message:
    'Organizers can change every table, moderate the chat, manage members and delete the convention.',
  callableName: 'setMemberRole',
  fields: { role: 'organizer' },
  outcome: 'is now an organizer',
};

const MAKE_ATTENDEE = {
  label: 'Make attendee',
  icon: 'person-outline',
  title: 'Make them an attendee?',
  message: 'They keep their seats and tables, but can no longer manage the convention.',
  callableName: 'setMemberRole',
  fields: { role: 'attendee' },
  outcome: 'is now an attendee',
};

const STEP_DOWN = {
  ...MAKE_ATTENDEE,
  label: 'Step down as organizer',
  title: 'Step down as organizer?',
  message: 'You keep your seats and tables. Only another organizer can make you one again.',
};

export const REMOVE_MEMBER = {
  label: 'Remove from convention',
  icon: 'person-remove-outline',
  title: 'Remove this member?',
  message:
    'Their seats go to other players, the tables they host are cancelled, and their posts are closed. The join code will no longer let them in.',
  destructive: true,
  callableName: 'removeMember',
  outcome: 'was removed',
};

const ALLOW_MEMBER = {
  label: 'Allow back',
  icon: 'person-add-outline',
  title: 'Allow them back?',
  message: 'They can join again with the code. Their earlier seats and tables aren’t restored.',
  callableName: 'allowMember',
  outcome: 'can join again',
};

/** Returns the changes that the organizer `viewerId` can make to `member`. */
export function listMemberChanges(member, viewerId) {
  if (member.status === 'removed') return [ALLOW_MEMBER];
  if (member.userId === viewerId) return [STEP_DOWN];
  return [member.role === 'organizer' ? MAKE_ATTENDEE : MAKE_ORGANIZER, REMOVE_MEMBER];
}
