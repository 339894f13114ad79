import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { useConvention } from '../context/ConventionContext';
import { DEFAULT_TABLE_FILTER } from '../domain/tableFilter';
import { getConventionDay, getNearestConventionDay } from '../domain/time';
import { useNow } from './useNow';

/** Returns the path that opens the Tables tab on the tables that fit `gap`. */
export function getGapPath(conventionId, gap) {
  return `/conventions/${conventionId}/tables?gap=${gap.startAt}-${gap.endAt}`;
}

function parseGapParam(gapParam) {
  const match = /^(\d{13})-(\d{13})$/.exec(gapParam);
  return match && { startAt: Number(match[1]), endAt: Number(match[2]) };
}

/**
 * Returns the Tables tab's `filter` and its setters. The day follows the clock until the user
 * chooses one. A `gap` route parameter replaces the whole filter.
 */
export function useTableFilter() {
  const { convention, rooms } = useConvention();
  const now = useNow();
  const navigation = useNavigation();
  const { gap: gapParam } = useLocalSearchParams();
  const [appliedGapParam, setAppliedGapParam] = useState(undefined);
  const [choices, setChoices] = useState({});

  if (gapParam !== appliedGapParam) {
    const gap = parseGapParam(gapParam);
    setAppliedGapParam(gapParam);
    if (gap) setChoices({ gap, day: getConventionDay(gap.startAt, convention.timezone) });
  }

  // Clearing the parameter lets the same gap be applied again.
  useEffect(() => {
    if (gapParam) navigation.setParams({ gap: undefined });
  }, [gapParam, navigation]);

  // An organizer can delete the chosen room or day while this filter is in use.
  const isDayValid =
    choices.day === null ||
    (choices.day >= convention.startDate && choices.day <= convention.endDate);
  const day = isDayValid ? choices.day : getNearestConventionDay(convention, now);
  const roomId = rooms.some((room) => room.id === choices.roomId) ? choices.roomId : null;

  return {
    filter: { ...DEFAULT_TABLE_FILTER, ...choices, day, roomId },
    updateFilter: (changes) =>
      setChoices((current) => ({ ...current, ...('day' in changes && { gap: null }), ...changes })),
    resetFilter: () => setChoices((current) => ({ day: current.day })),
  };
}
