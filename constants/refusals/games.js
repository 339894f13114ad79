export const REFUSAL_MESSAGES = {
  'game-data-unavailable': 'BoardGameGeek isn’t answering right now.',
  'game-not-found': 'BoardGameGeek no longer lists this game.',
  'too-many-game-lookups': 'That’s a lot of searches. Try again in a minute.',
};

export const FIELD_MESSAGES = {};
