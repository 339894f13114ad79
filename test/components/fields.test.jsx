import { fireEvent, render, screen } from '@testing-library/react-native';
import { useCalendars } from 'expo-localization';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo, Platform } from 'react-native';
import { Button } from '../../components/ui/Button';
import { DateField } from '../../components/ui/DateField';
import { DateRangeField } from '../../components/ui/DateRangeField';
import { FormField } from '../../components/ui/FormField';
import { SelectField } from '../../components/ui/SelectField';
import { Stepper } from '../../components/ui/Stepper';
import { SwitchField } from '../../components/ui/SwitchField';
import { TextField } from '../../components/ui/TextField';
import { TimeField } from '../../components/ui/TimeField';
import {
  answerTimeDialog,
  getAndroidTimeDialog,
  selectDate,
  selectDateRange,
  selectOption,
  selectTime,
} from '../support/fields';

const onChange = jest.fn();

beforeEach(() => {
  onChange.mockClear();
  useCalendars.mockReturnValue([{ timeZone: 'America/Los_Angeles', uses24hourClock: true }]);
});

afterEach(() => jest.useRealTimers());

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

describe('SelectField', () => {
  const options = [
    { value: null, label: 'All rooms' },
    { value: 'library', label: 'Library' },
  ];

  test('reports the value of the chosen option', async () => {
    render(<SelectField label="Room" options={options} value={null} onChange={onChange} />);

    await selectOption('Room', 'Library');

    expect(onChange.mock.calls).toEqual([['library']]);
  });

  test('gives a screen reader its error', () => {
    render(<SelectField label="Room" options={options} error="Choose a room." />);

    expect(screen.getByHintText('Choose a room.')).toHaveAccessibleName('Room');
  });

  test('lets an empty field choose its first option', async () => {
    render(<SelectField label="Room" options={options} value={undefined} onChange={onChange} />);

    await selectOption('Room', 'All rooms');

    expect(onChange.mock.calls).toEqual([[null]]);
  });
});

describe('TimeField', () => {
  async function openPicker() {
    if (Platform.OS === 'android') {
      await answerTimeDialog('Starts', () => ({ action: 'dismissedAction' }));
      const [{ value, timeZoneName }] = getAndroidTimeDialog().open.mock.lastCall;
      return { timestamp: value, timeZoneName };
    }
    pressButton('Starts');
    const { date, timeZoneName } = screen.getByTestId('Starts picker').props;
    return { timestamp: date, timeZoneName };
  }

  async function pressPickerButton({ androidAction, iosButtonName }) {
    if (Platform.OS === 'android') {
      await answerTimeDialog('Starts', () => ({ action: androidAction }));
      return;
    }
    pressButton('Starts');
    pressButton(iosButtonName);
  }

  test.each([0, 150, 1439])('reports minute %i whatever the phone’s zone', async (minuteOfDay) => {
    render(<TimeField label="Starts" value={null} onChange={onChange} />);

    await selectTime('Starts', minuteOfDay);

    expect(onChange.mock.calls).toEqual([[minuteOfDay]]);
  });

  test('opens the picker at the current value, in UTC', async () => {
    render(<TimeField label="Starts" value={14 * 60 + 30} onChange={onChange} />);

    const { timestamp, timeZoneName } = await openPicker();

    expect(timeZoneName).toBe('UTC');
    expect(new Date(timestamp).toISOString()).toContain('T14:30');
  });

  test('follows the phone’s 12-hour setting', () => {
    useCalendars.mockReturnValue([{ timeZone: 'UTC', uses24hourClock: false }]);

    render(<TimeField label="Starts" value={0} onChange={onChange} />);

    expect(screen.getByText('12:00 AM')).toBeOnTheScreen();
  });

  test('keeps the value when the picker is dismissed', async () => {
    render(<TimeField label="Starts" value={600} onChange={onChange} />);

    await pressPickerButton({ androidAction: 'dismissedAction', iosButtonName: 'Close sheet' });

    expect(onChange).not.toHaveBeenCalled();
  });

  test('reports null when it is cleared', async () => {
    render(<TimeField label="Starts" value={600} clearable onChange={onChange} />);

    await pressPickerButton({ androidAction: 'neutralButtonAction', iosButtonName: 'Clear' });

    expect(onChange.mock.calls).toEqual([[null]]);
  });
});

describe('date fields', () => {
  test('DateField ignores a date before minDate', async () => {
    render(<DateField label="Day" value={null} minDate="2027-03-12" onChange={onChange} />);

    await selectDate('Day', '2027-03-11');

    expect(onChange).not.toHaveBeenCalled();
  });

  test('DateField ignores today when it is before minDate', async () => {
    jest.useFakeTimers({ now: new Date(2027, 2, 11, 12) });
    render(<DateField label="Day" value={null} minDate="2027-03-12" onChange={onChange} />);

    await selectDate('Day', '2027-03-11');

    expect(onChange).not.toHaveBeenCalled();
  });

  test('DateRangeField keeps a pressed day mounted, and so in the screen reader’s focus', () => {
    render(<DateRangeField label="Dates" value={null} initialDate="2027-03-01" />);
    pressButton('Dates');
    const dayButton = screen.getByTestId('calendar-day-2027-03-12');

    fireEvent.press(dayButton);

    expect(dayButton).toBeOnTheScreen();
    expect(dayButton).toBeSelected();
  });

  test('DateRangeField reports a range that spans two months', async () => {
    render(
      <DateRangeField label="Dates" value={null} initialDate="2027-03-01" onChange={onChange} />,
    );

    await selectDateRange('Dates', '2027-03-31', '2027-04-02');

    expect(onChange.mock.calls).toEqual([[{ startDate: '2027-03-31', endDate: '2027-04-02' }]]);
  });

  test('DateRangeField starts again when the second date is earlier', async () => {
    render(
      <DateRangeField label="Dates" value={null} initialDate="2027-03-01" onChange={onChange} />,
    );

    await selectDateRange('Dates', '2027-03-14', '2027-03-12');

    expect(onChange.mock.calls).toEqual([[{ startDate: '2027-03-12', endDate: '2027-03-12' }]]);
  });
});

test('Stepper stops at its maximum', () => {
  render(<Stepper label="Duration" value={590} min={15} max={600} step={15} onChange={onChange} />);

  pressButton('Increase Duration');

  expect(onChange.mock.calls).toEqual([[600]]);
});

test('Stepper announces a new value, but not its first', () => {
  jest.useFakeTimers();
  AccessibilityInfo.announceForAccessibility.mockClear();
  render(<Stepper label="Seats" value={4} min={1} max={20} />);
  jest.runOnlyPendingTimers();

  screen.rerender(<Stepper label="Seats" value={5} min={1} max={20} />);
  jest.runOnlyPendingTimers();

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Seats: 5']]);
});

test.each([
  [false, [[true]]],
  [true, []],
])(
  'a press on the label of a SwitchField with disabled=%s reports %j',
  (disabled, expectedCalls) => {
    render(<SwitchField label="Reminders" value={false} disabled={disabled} onChange={onChange} />);

    fireEvent.press(screen.getByText('Reminders'));

    expect(onChange.mock.calls).toEqual(expectedCalls);
  },
);

test('FormField shows the form’s error and keeps the text', async () => {
  function NameForm() {
    const { control, handleSubmit } = useForm({
      defaultValues: { name: '' },
      resolver: () => ({ values: {}, errors: { name: { type: 'min', message: 'Too short.' } } }),
    });
    return (
      <>
        <FormField as={TextField} control={control} name="name" label="Name" />
        <Button label="Save" onPress={handleSubmit(onChange)} />
      </>
    );
  }
  render(<NameForm />);
  fireEvent.changeText(screen.getByLabelText('Name'), 'S');

  pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent('Too short.');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('S');
});
