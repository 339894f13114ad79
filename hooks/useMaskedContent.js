import isMatch from 'lodash/isMatch';
import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';
import { useState } from 'react';
import { useSession } from '../context/SessionContext';
import { maskProfanity } from '../domain/profanity';

const TEXT_FIELDS = ['text', 'gameTitle', 'note'];

/**
 * Returns `[content, revealContent]` for a message or a post. While another user's profanity is
 * masked, `revealContent()` restores the original; otherwise `revealContent` is null.
 */
export function useMaskedContent(content) {
  const { userId } = useSession();
  // An id and not a flag, because FlashList reuses a row's state for other content.
  const [revealedId, setRevealedId] = useState(null);
  if (content.userId === userId || content.id === revealedId) return [content, null];

  const maskedFields = mapValues(pickBy(pick(content, TEXT_FIELDS)), maskProfanity);
  if (isMatch(content, maskedFields)) return [content, null];
  return [{ ...content, ...maskedFields }, () => setRevealedId(content.id)];
}
