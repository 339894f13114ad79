import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

async function openField(label) {
  fireEvent.press(await screen.findByRole('button', { name: label }));
}

function pressDone() {
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}

export async function selectOption(label, optionLabel) {
  await openField(label);
  const picker = screen.getByTestId(`${label} picker`, { includeHiddenElements: true });
  const itemIndex = picker.props.items.findIndex((item) => item.label === optionLabel);
  if (itemIndex < 0) throw new Error(`The "${label}" picker has no option "${optionLabel}"`);

  if (Platform.OS === 'android') {
    fireEvent(picker, 'select', { nativeEvent: { position: itemIndex } });
    return;
  }
  fireEvent(picker, 'change', { nativeEvent: { newValue: itemIndex, newIndex: itemIndex } });
  pressDone();
}

export async function selectTime(label, minuteOfDay) {
  await openField(label);
  const [picker] = screen.UNSAFE_getAllByProps({ testID: `${label} picker` });
  const date = new Date(picker.props.value);
  date.setUTCHours(0, minuteOfDay);
  fireEvent(picker, 'change', { type: 'set' }, date);
  if (Platform.OS === 'ios') pressDone();
}

function pressCalendarDay(date) {
  const firstDay = screen.getAllByTestId(/^calendar-day-/)[0].props.testID.slice(-10);
  const monthOffset = date.slice(0, 7).localeCompare(firstDay.slice(0, 7));
  if (monthOffset === 0) {
    fireEvent.press(screen.getByTestId(`calendar-day-${date}`));
    return;
  }
  const arrowTestId = `calendar.header.${monthOffset > 0 ? 'rightArrow' : 'leftArrow'}`;
  fireEvent.press(screen.getByTestId(arrowTestId, { includeHiddenElements: true }));
  pressCalendarDay(date);
}

export async function selectDate(label, date) {
  await openField(label);
  pressCalendarDay(date);
}

export async function selectDateRange(label, startDate, endDate) {
  await selectDate(label, startDate);
  pressCalendarDay(endDate);
  pressDone();
}
