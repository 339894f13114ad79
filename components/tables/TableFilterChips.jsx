import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useConvention } from '../../context/ConventionContext';
import { getConventionDay, listConventionDays, toDateMoment } from '../../domain/time';
import { formatDate, formatWeekday } from '../../domain/timeFormat';
import { useNow } from '../../hooks/useNow';
import { useTheme } from '../../hooks/useTheme';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { Chip } from '../ui/Chip';

const DAYS_PER_WEEK = 7;
const LEADING_CHIPS_WIDTH = 200;

/** Deselecting the day's chip shows all days. */
export function TableFilterChips({ filter, onChange }) {
  const { tw } = useTheme();
  const { convention } = useConvention();
  const { formatTimeRange } = useTimeFormatter();
  const today = getConventionDay(useNow(), convention.timezone);
  const days = listConventionDays(convention);
  const scrollRef = useRef(null);

  function getDayLabel(day) {
    if (day === today) return 'Today';
    const weekday = formatWeekday(day);
    return days.length > DAYS_PER_WEEK ? `${weekday} ${toDateMoment(day).date()}` : weekday;
  }

  function handleSelectedDayLayout({ nativeEvent }) {
    const x = Math.max(nativeEvent.layout.x - LEADING_CHIPS_WIDTH, 0);
    scrollRef.current?.scrollTo({ x, animated: false });
  }

  return (
    <View style={tw`pt-3`}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={tw`items-center gap-1.5 px-4`}
      >
        {days.length > 1 &&
          days.map((day) => (
            <Chip
              key={day}
              label={getDayLabel(day)}
              accessibilityHint={formatDate(day)}
              selected={day === filter.day}
              onPress={() => onChange({ day: day === filter.day ? null : day })}
              onLayout={day === filter.day ? handleSelectedDayLayout : undefined}
            />
          ))}
        <Chip
          label="Free seats"
          selected={filter.minFreeSeatCount > 0}
          onPress={() => onChange({ minFreeSeatCount: filter.minFreeSeatCount > 0 ? 0 : 1 })}
        />
        <Chip
          label="Fits my schedule"
          selected={filter.fitsSchedule}
          onPress={() => onChange({ fitsSchedule: !filter.fitsSchedule })}
        />
      </ScrollView>
      {filter.gap && (
        <View style={tw`flex-row px-4`}>
          <Chip
            label={`Fits ${formatTimeRange(filter.gap.startAt, filter.gap.endAt)}`}
            accessibilityHint="Removes this filter"
            trailingIcon="close"
            selected
            onPress={() => onChange({ gap: null })}
          />
        </View>
      )}
    </View>
  );
}
