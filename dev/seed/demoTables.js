export const ROOM_NAMES = {
  hall: 'Main Hall',
  library: 'Library',
  terrace: 'Terrace',
  quiet: 'Quiet Room',
  family: 'Family Corner',
};

// `start` is minutes after the current half hour, so that today has tables in every state at any
// time of day, or `[dayOffset, 'HH:mm']`. `players` are in sign-up order; those past the seats are
// the reserve. The host plays unless `hostPlays` is false. A null host is "Run by the organizers".
function defineTable(gameTitle, room, start, durationMin, seats, host, players, options) {
  const playerKeys = players.split(' ').filter(Boolean);
  return { gameTitle, room, start, durationMin, seats, host, playerKeys, ...options };
}

// prettier-ignore
export const DEMO_TABLES = {
  finished: defineTable('Ticket to Ride', 'hall', -180, 60, 5, 'hugo', 'sam mei ben yara'),
  morning: defineTable('Patchwork', 'quiet', -120, 30, 2, 'ingrid', 'kofi'),
  started: defineTable('Scythe', 'hall', -30, 150, 5, 'jonas', 'ravi elena diego'),
  startedFull: defineTable('Gloomhaven', 'quiet', -60, 180, 4, 'finn', 'chloe hana ingrid kofi'),
  seated: defineTable('Wingspan', 'hall', 60, 90, 4, 'mei', 'sam amara ben priya yara', { note: 'I’ll teach. European expansion included.' }),
  overlapping: defineTable('Azul', 'library', 120, 60, 4, 'lucia', 'sam kofi'),
  hosted: defineTable('Catan', 'hall', 60, 90, 4, 'hugo', 'tomasz olivia', { note: 'Beginners welcome. Look for the yellow flag.' }),
  hostedFull: defineTable('Terraforming Mars', 'hall', 180, 180, 4, 'hugo', 'jonas elena priya ravi diego', { note: 'With Prelude, drafting variant.', removedKeys: ['finn'] }),
  reserve: defineTable('Brass: Birmingham', 'quiet', 240, 150, 4, 'tomasz', 'ingrid finn chloe ben sam', { note: 'Best if you’ve played once before.' }),
  open: defineTable('Cascadia', 'terrace', 195, 45, 4, 'amara', 'hana', { note: 'Ten minutes to learn.' }),
  full: defineTable('Spirit Island', 'library', 210, 120, 4, 'mateo', 'mei lucia yara kofi'),
  wouldOverlap: defineTable('7 Wonders', 'terrace', 75, 45, 7, 'mateo', 'yara priya'),
  cancelled: defineTable('Root', 'library', 330, 90, 4, 'ravi', 'sam hana', { isCancelled: true }),
  large: defineTable('Blood on the Clocktower', 'terrace', 420, 120, 15, 'olivia', 'amara ben chloe diego elena finn hana ingrid kofi lucia mei', { hostPlays: false, note: 'I’m the storyteller. No experience needed.' }),
  noCover: defineTable('Harbor Masters (prototype)', 'quiet', 150, 60, 4, 'diego', '', { note: 'Playtest of my own design. Honest feedback wanted!' }),
  noHost: defineTable('Learn to play: Carcassonne', 'family', 120, 60, 6, null, 'ravi chloe', { guestNames: ['Robin'] }),
  family: defineTable('Ticket to Ride', 'family', 210, 60, 5, 'olivia', ''),
  party: defineTable('Codenames', 'terrace', 300, 45, 8, 'yara', 'amara hana lucia'),
  evening: defineTable('Everdell', 'library', 360, 90, 4, 'priya', 'mateo'),
  late: defineTable('Dune: Imperium', 'hall', 390, 120, 4, 'jonas', 'tomasz ravi'),

  yesterdayCatan: defineTable('Catan', 'hall', [-1, '11:00'], 90, 4, 'hugo', 'sam priya ben'),
  yesterdayPandemic: defineTable('Pandemic', 'library', [-1, '12:00'], 60, 4, 'amara', 'kofi yara lucia'),
  yesterdayArkNova: defineTable('Ark Nova', 'quiet', [-1, '13:00'], 180, 4, 'tomasz', 'elena ravi jonas finn'),
  yesterdaySplendor: defineTable('Splendor', 'terrace', [-1, '14:00'], 45, 4, 'hana', 'chloe'),
  yesterdayDixit: defineTable('Dixit', 'family', [-1, '15:00'], 45, 6, 'olivia', 'mei diego ingrid ben'),
  yesterdayCancelled: defineTable('Agricola', 'hall', [-1, '16:00'], 120, 5, 'jonas', 'kofi', { isCancelled: true }),
  yesterdayAzul: defineTable('Azul', 'library', [-1, '18:00'], 45, 4, 'lucia', 'amara priya hana'),
  yesterdayCodenames: defineTable('Codenames', 'terrace', [-1, '20:00'], 60, 8, 'mateo', 'sam yara finn chloe diego mei'),

  tomorrow: defineTable('Ark Nova', 'quiet', [1, '10:00'], 180, 4, 'elena', 'sam jonas'),
  tomorrowCarcassonne: defineTable('Carcassonne', 'family', [1, '10:00'], 60, 5, 'olivia', 'ben'),
  tomorrowHosted: defineTable('Orléans', 'hall', [1, '11:00'], 120, 4, 'hugo', 'tomasz ingrid'),
  tomorrowPandemic: defineTable('Pandemic', 'library', [1, '11:30'], 60, 4, 'amara', 'kofi yara lucia hana'),
  tomorrowSplendor: defineTable('Splendor', 'terrace', [1, '12:00'], 45, 4, 'chloe', ''),
  tomorrowWingspan: defineTable('Wingspan', 'library', [1, '13:30'], 90, 5, 'mei', 'priya finn'),
  tomorrowDixit: defineTable('Dixit', 'family', [1, '14:00'], 45, 6, 'yara', 'diego'),
  tomorrowTournament: defineTable('Catan championship', 'hall', [1, '14:30'], 180, 20, null, 'hugo ben ravi kofi lucia amara jonas ingrid hana'),
  tomorrowSamHosts: defineTable('Everdell', 'terrace', [1, '16:00'], 90, 4, 'sam', 'mei priya'),
  tomorrowRoot: defineTable('Root', 'quiet', [1, '17:00'], 120, 4, 'finn', 'tomasz elena diego'),
  tomorrowScythe: defineTable('Scythe', 'hall', [1, '19:00'], 150, 5, 'jonas', 'ravi'),
  pastMidnight: defineTable('Terraforming Mars', 'library', [1, '22:30'], 180, 5, 'tomasz', 'ingrid', { note: 'For night owls. The hall stays open.' }),
};
