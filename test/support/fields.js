import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressButton } from './buttons';

export async function selectOption(label, optionLabel) {
  // On Android the native picker covers the field and opens itself.
  if (Platform.OS === 'ios') await pressButton(label);
  const picker = await screen.findByTestId(`${label} picker`, { includeHiddenElements: true });
  const itemIndex = picker.props.items.findIndex((item) => item.label === optionLabel);
  if (itemIndex < 0) throw new Error(`The "${label}" picker has no option "${optionLabel}"`);

  if (Platform.OS === 'android') {
    fireEvent(picker, 'select', { nativeEvent: { position: itemIndex } });
    return;
  }
  fireEvent(picker, 'change', { nativeEvent: { newValue: itemIndex, newIndex: itemIndex } });
  await pressButton('Done');
}

/** The mock of the native module that shows Android's time dialog. */
export function getAndroidTimeDialog() {
  return jest.requireMock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker')
    .default;
}

/** Opens Android's time dialog, which answers with `getResult(options)`. */
export async function answerTimeDialog(label, getResult) {
  getAndroidTimeDialog().open.mockImplementationOnce(async (options) => getResult(options));
  const fieldButton = await screen.findByRole('button', { name: label });
  await fireEventAsync.press(fieldButton);
}

export async function selectTime(label, minuteOfDay) {
  if (Platform.OS === 'android') {
    await answerTimeDialog(label, ({ value }) => ({
      action: 'timeSetAction',
      timestamp: new Date(value).setUTCHours(0, minuteOfDay),
    }));
    return;
  }
  await pressButton(label);
  const picker = screen.getByTestId(`${label} picker`);
  const timestamp = new Date(picker.props.date).setUTCHours(0, minuteOfDay);
  fireEvent(picker, 'change', { nativeEvent: { timestamp } });
  await pressButton('Done');
}

function pressCalendarDay(date) {
  const firstDay = screen.getAllByTestId(/^calendar-day-/)[0].props.testID.slice(-10);
  const monthOffset = date.slice(0, 7).localeCompare(firstDay.slice(0, 7));
  if (monthOffset === 0) {
    fireEvent.press(screen.getByTestId(`calendar-day-${date}`));
    return;
  }
  fireEvent.press(screen.getByLabelText(monthOffset > 0 ? 'Next month' : 'Previous month'));
  pressCalendarDay(date);
}

export async function selectDate(label, date) {
  await pressButton(label);
  pressCalendarDay(date);
}

export async function selectDateRange(label, startDate, endDate) {
  await selectDate(label, startDate);
  pressCalendarDay(endDate);
  await pressButton('Done');
}
