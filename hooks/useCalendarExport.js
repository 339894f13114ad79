import { useMutation } from '@tanstack/react-query';
import { useConvention } from '../context/ConventionContext';
import { createScheduleCalendar } from '../domain/scheduleCalendar';
import { shareCalendar } from '../services/shareCalendar';
import { useNow } from './useNow';

/** Returns the mutation that shares the schedule `entries` as an .ics file. It works offline. */
export function useCalendarExport(entries) {
  const { convention, rooms } = useConvention();
  const now = useNow();
  return useMutation({
    mutationFn: () => shareCalendar(createScheduleCalendar({ entries, convention, rooms, now })),
    networkMode: 'always',
  });
}
