import { isCommitment } from '../../domain/schedule';
import { useReminderRefresh } from '../../hooks/useReminders';
import { useSchedule } from '../../hooks/useSchedule';

/** Reschedules the reminders after the user's own changes, which produce no notification. */
export function ScheduleWatcher() {
  const { entries } = useSchedule();
  useReminderRefresh(
    entries
      .filter(isCommitment)
      .map(({ table }) => [
        table.id,
        table.gameTitle,
        table.startAt,
        table.durationMin,
        table.roomId,
      ]),
  );
  return null;
}
