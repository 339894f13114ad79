import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useCalendars } from 'expo-localization';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo, Platform } from 'react-native';
import { Button } from '../../components/ui/Button';
import { FormField } from '../../components/ui/FormField';
import { SelectField } from '../../components/ui/SelectField';
import { Stepper } from '../../components/ui/Stepper';
import { SwitchField } from '../../components/ui/SwitchField';
import { TextField } from '../../components/ui/TextField';
import { TimeField } from '../../components/ui/TimeField';
import { pressButton } from '../support/buttons';
import {
  answerTimeDialog,
  getAndroidTimeDialog,
  selectOption,
  selectTime,
} from '../support/fields';

const ROOM_OPTIONS = [
  { value: null, label: 'All rooms' },
  { value: 'library', label: 'Library' },
];

const onChange = jest.fn();

beforeEach(() => {
  onChange.mockClear();
  useCalendars.mockReturnValue([{ timeZone: 'America/Los_Angeles', uses24hourClock: true }]);
});

afterEach(() => jest.useRealTimers());

describe('SelectField', () => {
  test('reports the value of the chosen option', async () => {
    render(<SelectField label="Room" options={ROOM_OPTIONS} value={null} onChange={onChange} />);

    await selectOption('Room', 'Library');

    expect(onChange.mock.calls).toEqual([['library']]);
  });

  test('gives a screen reader its error', () => {
    render(<SelectField label="Room" options={ROOM_OPTIONS} error="Choose a room." />);

    expect(screen.getByHintText('Choose a room.')).toHaveAccessibleName('Room');
  });

  test('lets an empty field choose its first option', async () => {
    render(
      <SelectField label="Room" options={ROOM_OPTIONS} value={undefined} onChange={onChange} />,
    );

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
    await pressButton('Starts');
    const { date, timeZoneName } = screen.getByTestId('Starts picker').props;
    return { timestamp: date, timeZoneName };
  }

  async function pressPickerButton({ androidAction, iosButtonName }) {
    if (Platform.OS === 'android') {
      await answerTimeDialog('Starts', () => ({ action: androidAction }));
      return;
    }
    await pressButton('Starts');
    await pressButton(iosButtonName);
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

// Each platform has its own picker, so these behaviours exist on one of them only.
if (Platform.OS === 'android') {
  test.each([true, false])(
    'the time dialog has is24Hour=%s as the phone does',
    async (is24Hour) => {
      useCalendars.mockReturnValue([{ timeZone: 'UTC', uses24hourClock: is24Hour }]);
      render(<TimeField label="Starts" value={600} onChange={onChange} />);

      await selectTime('Starts', 630);

      expect(getAndroidTimeDialog().open.mock.lastCall[0]).toMatchObject({ is24Hour });
    },
  );
} else {
  describe.each([
    {
      name: 'SelectField',
      field: <SelectField label="Choice" options={ROOM_OPTIONS} value={null} />,
      nativeEvent: { newValue: 1, newIndex: 1 },
    },
    {
      name: 'TimeField',
      field: <TimeField label="Choice" value={600} />,
      nativeEvent: { timestamp: 0 },
    },
  ])('the wheel of $name', ({ field, nativeEvent }) => {
    test('has the field’s label', async () => {
      render(field);

      await pressButton('Choice');

      expect(screen.getByTestId('Choice picker')).toHaveAccessibleName('Choice');
    });

    test('does not reopen its sheet when it stops turning after a dismissal', async () => {
      render(field);
      await pressButton('Choice');
      const handleNativeChange = screen.getByTestId('Choice picker').props.onChange;
      await pressButton('Close sheet');

      act(() => handleNativeChange({ nativeEvent }));

      expect(screen.queryByTestId('Choice picker')).not.toBeOnTheScreen();
    });
  });
}

test('Stepper stops at its maximum', async () => {
  render(<Stepper label="Duration" value={590} min={15} max={600} step={15} onChange={onChange} />);

  await pressButton('Increase Duration');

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

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent('Too short.');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('S');
});
