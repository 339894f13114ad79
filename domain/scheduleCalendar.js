import { ICalCalendar, ICalEventStatus, ICalEventTransparency } from 'ical-generator';
import { getRoomName } from './rooms.js';
import { isCommitment } from './schedule.js';
import { getTableEndAt } from './tableState.js';
import { MINUTE_MS } from './time.js';

function getEventLabels({ table, role }) {
  if (table.status === 'cancelled') {
    return { summary: `${table.gameTitle} (cancelled)`, status: ICalEventStatus.CANCELLED };
  }
  if (role === 'reserve') {
    return { summary: `${table.gameTitle} (reserve)`, status: ICalEventStatus.TENTATIVE };
  }
  const summary = role === 'host' ? `${table.gameTitle} (hosting)` : table.gameTitle;
  return { summary, status: ICalEventStatus.CONFIRMED };
}

/** Returns the schedule `entries` as iCalendar text, with UTC instants and one UID per table. */
export function createScheduleCalendar({ entries, convention, rooms, now }) {
  const calendar = new ICalCalendar({
    prodId: { company: 'Tablecall', product: 'Schedule', language: 'EN' },
  });
  for (const entry of entries) {
    const { table } = entry;
    const roomName = getRoomName(rooms, table.roomId);
    calendar.createEvent({
      id: `${table.id}@tablecall`,
      // A calendar replaces an imported event only with one of a higher sequence number.
      sequence: Math.floor(now / MINUTE_MS),
      stamp: new Date(now),
      start: new Date(table.startAt),
      end: new Date(getTableEndAt(table)),
      location: roomName ? `${roomName}, ${convention.name}` : convention.name,
      description: table.note,
      transparency: isCommitment(entry)
        ? ICalEventTransparency.OPAQUE
        : ICalEventTransparency.TRANSPARENT,
      ...getEventLabels(entry),
    });
  }
  return calendar.toString();
}
