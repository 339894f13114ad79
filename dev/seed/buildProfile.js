/** Returns a `users` document with a new user's settings. `fields` needs displayName and createdAt. */
export function buildProfile(fields) {
  return {
    contactNote: null,
    pushNewTables: true,
    pushMyGames: true,
    remindersEnabled: true,
    blockedUserIds: [],
    ...fields,
  };
}
