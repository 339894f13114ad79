import omit from 'lodash/omit';
import { useRef } from 'react';
import { suggestTableFields } from '../domain/games';
import { useCallable } from './useCallable';

/**
 * Writes a chosen game to the table form through `setValue`, then its suggested seats and duration.
 * A suggestion never replaces a field in `initialLockedFields`, or one passed to `lockField`.
 */
export function useGameSelection(setValue, initialLockedFields) {
  const gameDetails = useCallable('getGameDetails');
  const lockedFieldsRef = useRef(new Set(initialLockedFields));

  function setFields(fields) {
    for (const [name, value] of Object.entries(fields)) {
      setValue(name, value, { shouldDirty: true, shouldValidate: true });
    }
  }

  function applySuggestions({ game }) {
    setFields(omit(suggestTableFields(game), [...lockedFieldsRef.current]));
  }

  return {
    isLoadingDetails: gameDetails.isPending,

    lockField(name) {
      lockedFieldsRef.current.add(name);
    },

    /** `bggId` is null for a free-text title. */
    selectGame({ bggId, title }) {
      setFields({ gameBggId: bggId, gameTitle: title });
      if (bggId) gameDetails.mutate({ bggId }, { onSuccess: applySuggestions });
      else gameDetails.reset();
    },
  };
}
