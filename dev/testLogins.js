/** The accounts that the seed creates and the switcher offers. `person` is a key of PEOPLE. */
export const TEST_LOGINS = {
  organizer: { person: 'olivia', label: 'Olivia, organizer' },
  host: { person: 'hugo', label: 'Hugo, host' },
  attendee: { person: 'sam', label: 'Sam, attendee' },
  reserve: { person: 'priya', label: 'Priya, first reserve for Sam’s seat' },
  noConventions: { person: 'noor', label: 'Noor, no conventions' },
  newAccount: { person: 'new', label: 'New account' },
};

export const DEFAULT_NAMESPACE = 'demo';

/** Seeds with different values of `namespace` share no user and no document. */
export function getSeedUserId(namespace, person) {
  return `${namespace}-${person}`;
}
