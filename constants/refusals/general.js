export const REFUSAL_MESSAGES = {
  offline: 'You’re offline. Connect and try again.',
  network: 'We couldn’t reach the server. Check your connection and try again.',
  timeout: 'The server is taking too long to answer. Check your connection and try again.',
  busy: 'Lots of people are doing this right now. Try again.',
  unknown: 'Something went wrong on our side. Try again.',
  'signed-out': 'You’ve been signed out. Sign in and try again.',
  'not-member': 'You’re not a member of this convention.',
  'not-organizer': 'Only an organizer can do this.',
  'profile-missing': 'Set up your profile first.',
  'account-deleted': 'This account has been deleted.',
};

export const FIELD_MESSAGES = {};
