import { useWindowDimensions, View } from 'react-native';
import { formatCount } from '../../domain/text';
import { useTheme } from '../../hooks/useTheme';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { AppText } from '../ui/AppText';

// Both widths are for the default text size.
const TIME_COLUMN_WIDTH = 60;
const COUNT_COLUMN_WIDTH = 36;
// Larger text would leave the bars no width.
const MAX_FONT_SCALE = 1.4;

function HourBar({ hour, maxSeatCount }) {
  const { tw } = useTheme();
  const textScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const time = useTimeFormatter().formatTime(hour.startAt);
  const { seatCount, freeSeatCount } = hour;
  const description =
    seatCount === 0
      ? 'no tables start'
      : `${freeSeatCount} of ${formatCount(seatCount, 'seat')} free`;
  return (
    <View
      accessible
      accessibilityLabel={`${time}: ${description}`}
      style={tw`min-h-6 flex-row items-center gap-2`}
    >
      <AppText
        variant="small"
        tone="muted"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={{ width: TIME_COLUMN_WIDTH * textScale }}
      >
        {time}
      </AppText>
      <View style={tw`flex-1`}>
        <View
          style={[
            tw`h-3.5 flex-row overflow-hidden rounded-full bg-muted/35`,
            { width: `${(seatCount / maxSeatCount) * 100}%` },
          ]}
        >
          <View style={[tw`bg-primary`, { flexGrow: freeSeatCount }]} />
          <View style={{ flexGrow: seatCount - freeSeatCount }} />
        </View>
      </View>
      <AppText
        variant="label"
        tone={freeSeatCount > 0 ? 'text' : 'muted'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[tw`text-right`, { width: COUNT_COLUMN_WIDTH * textScale }]}
      >
        {seatCount === 0 ? '–' : freeSeatCount}
      </AppText>
    </View>
  );
}

function LegendEntry({ label, fillClass }) {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row items-center gap-1.5`}>
      <View style={tw.style('h-2.5 w-2.5 rounded-full', fillClass)} />
      <AppText variant="small" tone="muted">
        {label}
      </AppText>
    </View>
  );
}

/** `hours` is a non-empty result of `listSeatsPerHour`. */
export function FreeSeatsChart({ hours }) {
  const { tw } = useTheme();
  const maxSeatCount = Math.max(...hours.map((hour) => hour.seatCount));
  return (
    <View style={tw`gap-1`}>
      <AppText variant="caption" tone="muted" style={tw`mb-1`}>
        Seats at the tables that start in each hour.
      </AppText>
      {hours.map((hour) => (
        <HourBar key={hour.startAt} hour={hour} maxSeatCount={maxSeatCount} />
      ))}
      <View aria-hidden style={tw`mt-2 flex-row justify-center gap-4`}>
        <LegendEntry label="Free" fillClass="bg-primary" />
        <LegendEntry label="Taken" fillClass="bg-muted/35" />
      </View>
    </View>
  );
}
