import { LIMITS } from '../../domain/limits';

export const REFUSAL_MESSAGES = {
  'sign-in-expired': 'That sign-in has expired. Start again; it only takes a moment.',
  'sign-in-refused': 'We couldn’t sign you in with that account. Try again, or choose another way.',
  'sign-in-rate-limited':
    'Too many sign-ins from this network. Switch between Wi-Fi and mobile data, or try again later.',
  'sign-in-other-method':
    'That e-mail address already has an account. Sign in with an e-mail link instead.',
  'browser-unavailable': 'We couldn’t open the sign-in page. Check that this phone has a browser.',
  'block-limit': `You can block up to ${LIMITS.blockedUserCount} people. Unblock someone in Settings first.`,
};

export const FIELD_MESSAGES = {
  displayName: `Use ${LIMITS.displayNameLength.min} to ${LIMITS.displayNameLength.max} characters.`,
  contactNote: `Use up to ${LIMITS.contactNoteLength} characters.`,
};
