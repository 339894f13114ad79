import { LIMITS } from '../../domain/limits';

export const REFUSAL_MESSAGES = {
  'table-not-found': 'This table is no longer on the programme.',
  'table-cancelled': 'This table was cancelled.',
  'table-finished': 'This game has finished.',
  'table-started': 'This game has already started.',
  'table-full': 'The last seat has just been taken.',
  'signup-not-open': 'Sign-up hasn’t opened yet.',
  'signup-closed': 'Sign-up has closed.',
  'reserve-full': `The reserve is full. It holds ${LIMITS.reserveCount} players.`,
  'removed-from-table': 'You were removed from this table. Ask the host to allow you back.',
  'host-cannot-sign-up': 'The host takes a seat by switching on “I’m playing too”.',
  'not-signed-up': 'You’re no longer signed up for the other table, so there’s nothing to leave.',
  'current-table-started': 'Your other game has started, so you can’t leave it now.',
  'not-host': 'Only the host or an organizer can do this.',
  'player-not-member': 'They’re no longer a member of this convention.',
  'player-not-seated': 'You can only hand the table to a seated player.',
  'contact-note-hidden': 'This contact note isn’t shared with you.',
  'table-id-taken': 'This table couldn’t be saved. Close the form and start again.',
  'table-limit-reached': `A convention can have up to ${LIMITS.tableCount.toLocaleString('en')} tables.`,
  'host-table-limit-reached': `You can open up to ${LIMITS.tablesPerAttendee} tables at one convention.`,
  'room-not-found': 'That room no longer exists. Choose another.',
  'table-outside-convention': 'The game must start and end within the convention’s days.',
  'table-in-past': 'That time has already passed. Choose a later one.',
  'host-required': 'This table has no host. Choose a host first.',
};

export const FIELD_MESSAGES = {
  roomId: 'Choose a room.',
  gameBggId: 'Choose the game again.',
  gameTitle: `Enter the game’s name, up to ${LIMITS.nameLength} characters.`,
  startAt: 'Choose a start time.',
  durationMin: `A game can last from ${LIMITS.durationMin.min} minutes to ${LIMITS.durationMin.max / 60} hours.`,
  seats: `A table can have ${LIMITS.seats.min} to ${LIMITS.seats.max} seats.`,
  note: `A note can have up to ${LIMITS.noteLength} characters.`,
  guestName: `Enter the guest’s name, up to ${LIMITS.displayNameLength.max} characters.`,
};
