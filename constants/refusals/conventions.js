import { LIMITS } from '../../domain/limits';
import { formatCount } from '../../domain/text';

export const REFUSAL_MESSAGES = {
  'id-taken': 'This couldn’t be saved. Close the form and start again.',
  'join-code-unknown': 'No convention has this code. Check it and try again.',
  'join-code-taken': 'Another convention uses this join code. Choose a different one.',
  'join-code-rate-limit': `You’ve tried too many codes. Wait ${LIMITS.wrongJoinCodeWindowMin} minutes and try again.`,
  'member-removed': 'You were removed from this convention. Ask an organizer to allow you back.',
  'member-not-found': 'That person is no longer a member of this convention.',
  'last-organizer': 'A convention needs an organizer. Make someone else an organizer first.',
  'convention-name-mismatch': 'That isn’t the convention’s name. Check it and try again.',
  'dates-exclude-tables': ({ tableCount }) =>
    `${formatCount(tableCount, 'table')} would fall outside these dates. Move or cancel upcoming tables first. A day with finished games has to stay.`,
  'timezone-has-tables': ({ tableCount }) =>
    `A new time zone would change the time of ${formatCount(tableCount, 'table')}. Cancel upcoming tables first. Once a game has finished, the zone has to stay.`,
  'room-has-tables': ({ tableCount }) =>
    `This room has ${formatCount(tableCount, 'table')}. Move or cancel upcoming tables first. A room with finished games can only be renamed.`,
  'room-name-taken': 'Another room has this name.',
  'room-limit': `A convention can have up to ${LIMITS.roomCount} rooms.`,
  'last-room': 'A convention needs at least one room. Add another first.',
};

export const FIELD_MESSAGES = {
  name: `Enter a name, up to ${LIMITS.nameLength} characters.`,
  startDate: 'Choose the first day.',
  endDate: `A convention can last up to ${LIMITS.conventionDayCount} days.`,
  timezone: 'Choose a time zone.',
  signupOpensAt: 'Choose when sign-up opens.',
  signupClosesAt: 'Sign-up must close after it opens.',
  roomNames: 'Enter at least one room, and give each room its own name.',
  joinCode: `A join code has ${LIMITS.joinCodeLength} letters and digits.`,
};
