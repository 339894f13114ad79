import { fireEvent, render, screen } from '@testing-library/react-native';
import { useCalendars } from 'expo-localization';
import { AccessibilityInfo } from 'react-native';
import { DateField } from '../../components/ui/DateField';
import { DateRangeField } from '../../components/ui/DateRangeField';
import { pressButton } from '../support/buttons';
import { selectDate } from '../support/fields';

const onChange = jest.fn();

beforeEach(() => {
  onChange.mockClear();
  useCalendars.mockReturnValue([{ timeZone: 'America/Los_Angeles', uses24hourClock: true }]);
});

afterEach(() => jest.useRealTimers());

test('DateField reports a date in an earlier month', async () => {
  render(<DateField label="Day" value="2027-03-12" onChange={onChange} />);

  await selectDate('Day', '2027-02-28');

  expect(onChange.mock.calls).toEqual([['2027-02-28']]);
});

describe('DateRangeField', () => {
  async function openCalendar({ minDate } = {}) {
    const value = { startDate: '2027-03-20', endDate: '2027-03-21' };
    render(<DateRangeField label="Dates" value={value} minDate={minDate} onChange={onChange} />);
    await pressButton('Dates');
  }

  test('disables a date before minDate', async () => {
    await openCalendar({ minDate: '2027-03-12' });

    expect(screen.getByLabelText('Thu 11 March')).toBeDisabled();
    expect(screen.getByLabelText('Fri 12 March')).toBeEnabled();
  });

  test('disables today when it is before minDate', async () => {
    jest.useFakeTimers({ now: new Date(2027, 2, 11, 12) });

    await openCalendar({ minDate: '2027-03-12' });

    expect(screen.getByLabelText('Thu 11 March')).toBeDisabled();
  });

  test('keeps a pressed day mounted, and so in the screen reader’s focus', async () => {
    await openCalendar();
    const dayButton = screen.getByLabelText('Fri 12 March');

    fireEvent.press(dayButton);

    expect(dayButton).toBeOnTheScreen();
    expect(dayButton).toBeSelected();
  });

  test('announces that the last day is next', async () => {
    jest.useFakeTimers();
    await openCalendar();

    await pressButton('Fri 12 March');
    jest.runOnlyPendingTimers();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Now tap the last day.',
    );
  });

  test('reports a range that spans two months', async () => {
    await openCalendar();

    await pressButton('Wed 31 March');
    await pressButton('Next month');
    await pressButton('Fri 2 April');
    await pressButton('Done');

    expect(onChange.mock.calls).toEqual([[{ startDate: '2027-03-31', endDate: '2027-04-02' }]]);
  });

  test('starts again when the second date is earlier', async () => {
    await openCalendar();

    await pressButton('Sun 14 March');
    await pressButton('Fri 12 March');
    await pressButton('Done');

    expect(onChange.mock.calls).toEqual([[{ startDate: '2027-03-12', endDate: '2027-03-12' }]]);
  });

  test('keeps the value when the calendar is dismissed', async () => {
    await openCalendar();

    await pressButton('Fri 12 March');
    await pressButton('Close sheet');

    expect(onChange).not.toHaveBeenCalled();
  });

  test.each([
    [1, 'Sun'],
    [2, 'Mon'],
    [7, 'Sat'],
  ])('with the phone’s firstWeekday %i, starts the week on %s', async (firstWeekday, name) => {
    useCalendars.mockReturnValue([{ firstWeekday }]);

    await openCalendar();

    const [firstHeading] = screen.getAllByText(/^[A-Z][a-z]{2}$/, { includeHiddenElements: true });
    expect(firstHeading).toHaveTextContent(name);
  });
});
