import { useCalendars } from 'expo-localization';
import { createContext, use } from 'react';
import { View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { FONT_FAMILIES } from '../../constants/theme';
import { formatDate } from '../../domain/timeFormat';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

// A `dayComponent` that closed over the range would remount, and lose the screen reader's focus.
const RangeContext = createContext(null);

function CalendarDay({ date, state }) {
  const { tw } = useTheme();
  const { startDate, endDate, minDate, onSelect } = use(RangeContext);
  const { dateString, day } = date;
  const isStart = dateString === startDate;
  const isEnd = dateString === endDate;
  const isSelected = startDate !== null && dateString >= startDate && dateString <= endDate;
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
          maxFontSizeMultiplier={1.4}
        >
          {day}
        </AppText>
      </View>
    </Touchable>
  );
}

/** A month calendar that highlights `startDate` to `endDate`, which are both null or both set. */
export function RangeCalendar({ startDate, endDate, minDate, initialDate, onSelect }) {
  const { tw, colors, scheme } = useTheme();
  const [{ firstWeekday }] = useCalendars();
  return (
    <RangeContext value={{ startDate, endDate, minDate, onSelect }}>
      <Calendar
        // Calendar reads its theme only when it mounts.
        key={scheme}
        testID="calendar"
        current={startDate ?? initialDate ?? minDate}
        firstDay={(firstWeekday ?? 2) - 1}
        hideExtraDays
        enableSwipeMonths
        renderArrow={(direction) => (
          <Icon
            name={direction === 'left' ? 'chevron-back' : 'chevron-forward'}
            size={24}
            tone="primary"
          />
        )}
        dayComponent={CalendarDay}
        style={tw`-mx-4 min-h-91`}
        theme={{
          calendarBackground: colors.surface,
          monthTextColor: colors.text,
          textSectionTitleColor: colors.muted,
          textMonthFontFamily: FONT_FAMILIES.bold,
          textMonthFontWeight: 'normal',
          textDayHeaderFontFamily: FONT_FAMILIES.medium,
        }}
      />
    </RangeContext>
  );
}
