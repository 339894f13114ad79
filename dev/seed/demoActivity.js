// `ageMin` counts back from now. `from` and `to` are minutes after the current half hour.

// prettier-ignore
export const DEMO_POSTS = {
  answered: { author: 'tomasz', gameTitle: 'Brass: Birmingham', from: 420, to: 600, playersWanted: 2, note: 'I have the box. Best if you’ve played once before.' },
  anyGame: { author: 'priya', gameTitle: null, from: 0, to: 120, playersWanted: 3, note: 'First convention! Something light and loud, please.' },
  own: { author: 'sam', gameTitle: 'Spirit Island', from: 480, to: 660, playersWanted: 2, note: 'Base game, low difficulty.' },
  noNote: { author: 'hana', gameTitle: 'Patchwork', from: 60, to: 180, playersWanted: 1, note: null },
  expired: { author: 'ben', gameTitle: 'Splendor', from: -240, to: -120, playersWanted: 2, note: null, status: 'expired' },
};

// A message is in the main channel unless it names a `table` or a `post`.
// prettier-ignore
export const DEMO_MESSAGES = {
  welcome: { author: 'olivia', ageMin: 1560, text: 'Welcome to Harbor Con! Badges are at the info desk, and the library opens at 10.' },
  coffee: { author: 'ben', ageMin: 1490, text: 'Where’s the best coffee around here?' },
  coffeeReply: { author: 'mei', ageMin: 1486, text: 'The cart on the terrace. Get there before the lunch queue.' },
  thanks: { author: 'sam', ageMin: 1200, text: 'Thanks for teaching Catan, Hugo. I’ll get that longest road next time.' },
  announcement: { author: 'olivia', ageMin: 150, text: 'The raffle is drawn tonight in the Main Hall. Keep your badge with you!', isAnnouncement: true },
  lost: { author: 'amara', ageMin: 64, text: 'Did anyone find a bag of blue dice in the Library?' },
  lostDetail: { author: 'amara', ageMin: 63, text: 'Velvet, with a silver drawstring.' },
  found: { author: 'mateo', ageMin: 55, text: 'It’s safe at the info desk, Amara.' },
  deleted: { author: 'victor', ageMin: 48, text: '', deleted: true },
  reported: { author: 'finn', ageMin: 36, text: 'Selling sealed promo packs in the car park, cash only. Message me.' },
  seats: { author: 'hugo', ageMin: 18, text: 'One seat left at my Catan table. Happy to teach.' },
  own: { author: 'sam', ageMin: 12, text: 'Is there a water refill point near the Main Hall?' },
  latest: { author: 'priya', ageMin: 9, text: 'Yes, just behind the demo tables.' },
  tableQuestion: { author: 'sam', ageMin: 40, table: 'seated', text: 'Should I bring my bird feeder tray?' },
  tableDelay: { author: 'mei', ageMin: 6, table: 'seated', text: 'Yes please! Running ten minutes late, start shuffling.' },
  hostedQuestion: { author: 'tomasz', ageMin: 25, table: 'hosted', text: 'Base game only, or with Seafarers?' },
  postAnswer: { author: 'ingrid', ageMin: 30, post: 'answered', text: 'I’m in! I’ve played twice.' },
  ownPostAnswer: { author: 'kofi', ageMin: 45, post: 'own', text: 'I’m in! Can I play the river spirit?' },
  ownPostSecondAnswer: { author: 'yara', ageMin: 21, post: 'own', text: 'I’m in!' },
};

// prettier-ignore
export const DEMO_NOTIFICATIONS = {
  hostMessage: { recipient: 'sam', type: 'thread-message', message: 'tableDelay' },
  postAnswer: { recipient: 'sam', type: 'thread-message', message: 'ownPostSecondAnswer' },
  promoted: { recipient: 'sam', type: 'promoted', table: 'overlapping', ageMin: 28, params: { overlapTitle: 'Wingspan' } },
  cancelled: { recipient: 'sam', type: 'table-cancelled', table: 'cancelled', ageMin: 95, isRead: true },
  roomChanged: { recipient: 'sam', type: 'table-changed', table: 'tomorrow', ageMin: 1300, isRead: true, params: { changedFields: ['roomId'] } },
  tableQuestion: { recipient: 'hugo', type: 'thread-message', message: 'hostedQuestion' },
  movedToReserve: { recipient: 'priya', type: 'moved-to-reserve', table: 'seated', ageMin: 70, params: { position: 1 } },
};

// prettier-ignore
export const DEMO_REPORTS = [
  { reporter: 'mei', targetKind: 'message', target: 'reported', category: 'spam', note: 'Trading isn’t allowed outside the market.', ageMin: 30 },
  { reporter: 'ben', targetKind: 'message', target: 'reported', category: 'spam', note: null, ageMin: 22 },
  { reporter: 'kofi', targetKind: 'table', target: 'late', category: 'other', note: 'This looks like a duplicate.', ageMin: 80 },
];
