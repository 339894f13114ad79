import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Writes `calendarText` to an .ics file in the cache directory and opens the share sheet. */
export async function shareCalendar(calendarText) {
  const file = new File(Paths.cache, 'tablecall-schedule.ics');
  file.create({ overwrite: true });
  file.write(calendarText);
  await shareAsync(file.uri, {
    mimeType: 'text/calendar',
    UTI: 'com.apple.ical.ics',
    dialogTitle: 'Export my schedule',
  });
}
