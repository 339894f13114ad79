import ICAL from 'ical.js';
import { createScheduleCalendar } from '../../domain/scheduleCalendar.js';
import { buildEntry, CONVENTION, getInstant, ROOMS } from '../support/tableRows.js';

function exportEvents(entries, now = getInstant('09:00')) {
  const calendarText = createScheduleCalendar({
    entries,
    convention: CONVENTION,
    rooms: ROOMS,
    now,
  });
  return new ICAL.Component(ICAL.parse(calendarText))
    .getAllSubcomponents('vevent')
    .map((component) => new ICAL.Event(component));
}

test('exports UTC instants before, across and after a daylight-saving change', () => {
  const events = exportEvents([
    buildEntry('Before', { day: '2027-03-27', time: '14:00' }),
    buildEntry('Across', { day: '2027-03-27', time: '02:30', durationMin: 90 }),
    buildEntry('After', { day: '2027-03-28', time: '14:00' }),
  ]);

  expect(events.map((event) => [String(event.startDate), String(event.endDate)])).toEqual([
    ['2027-03-27T12:00:00Z', '2027-03-27T13:00:00Z'],
    ['2027-03-28T00:30:00Z', '2027-03-28T02:00:00Z'],
    ['2027-03-28T11:00:00Z', '2027-03-28T12:00:00Z'],
  ]);
});

test('exports a moved game as a later version of the same event', () => {
  const [firstEvent] = exportEvents([buildEntry('Catan')], getInstant('09:00'));
  const [secondEvent] = exportEvents([buildEntry('Catan', { time: '16:00' })], getInstant('09:05'));

  expect(secondEvent.uid).toBe(firstEvent.uid);
  expect(secondEvent.sequence).toBeGreaterThan(firstEvent.sequence);
});

test.each([
  [{ role: 'seated' }, 'Catan', 'CONFIRMED'],
  [{ role: 'host' }, 'Catan (hosting)', 'CONFIRMED'],
  [{ role: 'reserve' }, 'Catan (reserve)', 'TENTATIVE'],
  [{ status: 'cancelled' }, 'Catan (cancelled)', 'CANCELLED'],
])('exports %j as "%s" with status %s', (fields, expectedSummary, expectedStatus) => {
  const [event] = exportEvents([buildEntry('Catan', fields)]);

  expect(event.summary).toBe(expectedSummary);
  expect(event.component.getFirstPropertyValue('status')).toBe(expectedStatus);
});

test('keeps calendar syntax in a title or note as text', () => {
  const gameTitle = 'Ticket, Ride; Märklin \\ 🎲'.repeat(4);
  const note = 'Welcome\nEND:VEVENT\nBEGIN:VEVENT';

  const events = exportEvents([buildEntry(gameTitle, { id: 'table', note })]);

  expect(events.map((event) => [event.summary, event.description])).toEqual([[gameTitle, note]]);
});

test('names the room and the convention as the location', () => {
  expect(exportEvents([buildEntry('Catan')])[0].location).toBe('Main Hall, Harbor Con');
});

test('exports without the global crypto object, which Hermes lacks', () => {
  const descriptor = Object.getOwnPropertyDescriptor(globalThis, 'crypto');
  Object.defineProperty(globalThis, 'crypto', { value: undefined, configurable: true });
  try {
    expect(exportEvents([buildEntry('Catan')])).toHaveLength(1);
  } finally {
    Object.defineProperty(globalThis, 'crypto', descriptor);
  }
});
