import { useCalendars } from 'expo-localization';
import { createContext, use } from 'react';
import { View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { formatDate } from '../../domain/timeFormat';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';
import { useIsCompact } from './useIsCompact';

const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const MONDAY = 2;
const CALENDAR_THEME = { calendarBackground: 'transparent' };
// Seven columns share the width, so the text scales less than elsewhere.
const MAX_FONT_SCALE = 1.4;

// A `dayComponent` that closed over the range would remount, and lose the screen reader's focus.
const RangeContext = createContext(null);

function CalendarDay({ date, state }) {
  const { tw } = useTheme();
  const { startDate, endDate, minDate, onSelect } = use(RangeContext);
  const { dateString, day } = date;
  const isStart = dateString === startDate;
  const isEnd = dateString === endDate;
  const isSelected = dateString >= startDate && dateString <= endDate;
  // Calendar's own `minDate` never disables today.
  const isDisabled = Boolean(minDate) && dateString < minDate;
  const restingTone = state === 'today' ? 'primary' : 'text';
  return (
    <Touchable
      testID={`calendar-day-${dateString}`}
      accessibilityLabel={formatDate(dateString)}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onSelect(dateString)}
      style={tw.style(
        '-my-1.5 h-11 self-stretch',
        isSelected && 'bg-success-fill',
        isStart && 'rounded-l-button',
        isEnd && 'rounded-r-button',
        isDisabled && 'opacity-30',
      )}
    >
      <View
        style={tw.style(
          'flex-1 items-center justify-center rounded-button',
          (isStart || isEnd) && 'bg-primary',
        )}
      >
        <AppText
          variant={isSelected || state === 'today' ? 'bodyStrong' : 'body'}
          tone={isStart || isEnd ? 'onPrimary' : restingTone}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {day}
        </AppText>
      </View>
    </Touchable>
  );
}

/** Calendar's own header has unlabelled arrows, no name for TalkBack, and text that never scales. */
function CalendarHeader({ month, addMonth, firstDay }) {
  const { tw } = useTheme();
  return (
    <View style={tw`gap-1 pb-1`}>
      <View style={tw`flex-row items-center`}>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          variant="plain"
          tone="primary"
          onPress={() => addMonth(-1)}
        />
        <AppText
          accessibilityRole="header"
          variant="heading"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={tw`flex-1 text-center`}
        >
          {month.toString('MMMM yyyy')}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          variant="plain"
          tone="primary"
          onPress={() => addMonth(1)}
        />
      </View>
      <View aria-hidden style={tw`flex-row`}>
        {[...WEEKDAY_NAMES.slice(firstDay), ...WEEKDAY_NAMES.slice(0, firstDay)].map((name) => (
          <AppText
            key={name}
            variant="small"
            tone="muted"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={tw`flex-1 text-center`}
          >
            {name}
          </AppText>
        ))}
      </View>
    </View>
  );
}

/** A month calendar that highlights `startDate` to `endDate`. Dates are YYYY-MM-DD strings. */
export function RangeCalendar({ startDate, endDate, minDate, onSelect }) {
  const { tw } = useTheme();
  // A narrow window has 44 points for each day only when the calendar covers the sheet's padding.
  const isNarrow = useIsCompact();
  // expo-localization counts weekdays from 1 for Sunday, and Calendar from 0.
  const [{ firstWeekday }] = useCalendars();
  return (
    <RangeContext value={{ startDate, endDate, minDate, onSelect }}>
      <Calendar
        current={startDate}
        firstDay={(firstWeekday ?? MONDAY) - 1}
        hideExtraDays
        customHeader={CalendarHeader}
        dayComponent={CalendarDay}
        theme={CALENDAR_THEME}
        style={tw.style('min-h-87 px-0', isNarrow ? '-mx-4' : '-mx-1')}
      />
    </RangeContext>
  );
}
