import { View } from 'react-native';
import { getConventionInterval, toDateMoment, toZonedMoment } from '../../domain/time';
import { formatDateRange } from '../../domain/timeFormat';
import { useConventionDetails } from '../../hooks/useConventionDetails';
import { useNow } from '../../hooks/useNow';
import { useTheme } from '../../hooks/useTheme';
import { RoleBadge } from '../members/RoleBadge';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { SkeletonList } from '../ui/Skeleton';
import { useIsLargeText } from '../ui/useIsLargeText';

function DateTile({ date, isMuted }) {
  const { tw } = useTheme();
  const tone = isMuted ? 'muted' : 'success';
  return (
    <View
      aria-hidden
      style={tw.style(
        'h-17 w-17 items-center justify-center rounded-cover',
        isMuted ? 'bg-subtle' : 'bg-success-fill',
      )}
    >
      <AppText variant="smallStrong" tone={tone} maxFontSizeMultiplier={1.3} style={tw`uppercase`}>
        {toDateMoment(date).format('MMM')}
      </AppText>
      <AppText variant="title" tone={tone} maxFontSizeMultiplier={1.3}>
        {toDateMoment(date).date()}
      </AppText>
    </View>
  );
}

export function ConventionCard({ membership, onPress }) {
  const { tw } = useTheme();
  const now = useNow();
  const isLargeText = useIsLargeText();
  const { data: convention, status, retry } = useConventionDetails(membership.conventionId);

  if (status === 'loading') return <SkeletonList rowCount={1} />;
  if (!convention) {
    return (
      <Card padded={false}>
        <ListRow
          icon="cloud-offline-outline"
          title={status === 'offline' ? 'Not downloaded yet' : 'Couldn’t load this convention'}
          subtitle={status === 'offline' ? 'It will load once you’re online.' : 'Tap to try again.'}
          trailing={null}
          onPress={() => retry()}
        />
      </Card>
    );
  }

  const { name, startDate, endDate, timezone } = convention;
  const { startAt, endAt } = getConventionInterval(convention);
  const hasEnded = now >= endAt;
  const year = toDateMoment(endDate).year();
  const yearSuffix = year === toZonedMoment(now, timezone).year() ? '' : ` ${year}`;
  return (
    <Card onPress={onPress} style={tw`flex-row items-center gap-3 p-2.5`}>
      {!isLargeText && <DateTile date={startDate} isMuted={hasEnded} />}
      <View style={tw`flex-1 gap-0.5`}>
        <AppText variant="heading" numberOfLines={isLargeText ? 4 : 2}>
          {name}
        </AppText>
        <AppText variant="caption" tone="muted">
          {`${formatDateRange(startDate, endDate)}${yearSuffix}`}
        </AppText>
        <View style={tw`mt-1 flex-row flex-wrap gap-1.5`}>
          <RoleBadge role={membership.role} />
          {now >= startAt && !hasEnded && <Badge label="On now" tone="success" />}
          {hasEnded && <Badge label="Ended" />}
        </View>
      </View>
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Card>
  );
}
