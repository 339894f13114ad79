import { View } from 'react-native';
import { formatWeight, getWeightLabel } from '../../domain/games';
import { LIMITS } from '../../domain/limits';
import { useNow } from '../../hooks/useNow';
import { useTheme } from '../../hooks/useTheme';
import { getTableBadge } from '../tables/tableBadges';
import { AppText, MaxFontScaleContext } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Cover } from '../ui/Cover';
import { Icon } from '../ui/Icon';
import { useIsCompact } from '../ui/useIsCompact';
import { useIsLargeText } from '../ui/useIsLargeText';

export const HERO_COVER_SIZE = 108;
const COMPACT_COVER_SIZE = 80;
const LARGE_TEXT_COVER_SIZE = 56;
const MAX_FONT_SCALE = 1.3;

/** The title shares its row with the cover, so a longer one is set smaller. */
function getTitleVariant(title) {
  if (title.length <= 9) return 'display';
  return title.length <= 48 ? 'title' : 'heading';
}

function useCoverSize() {
  const isCompact = useIsCompact();
  const isLargeText = useIsLargeText();
  if (isLargeText) return LARGE_TEXT_COVER_SIZE;
  return isCompact ? COMPACT_COVER_SIZE : HERO_COVER_SIZE;
}

export function TableHero({ table }) {
  const { tw } = useTheme();
  const coverSize = useCoverSize();
  const now = useNow();
  const { gameTitle, thumbUrl, weight } = table;
  return (
    <MaxFontScaleContext value={MAX_FONT_SCALE}>
      <View testID="table-hero" style={tw`flex-row items-end gap-3.5 px-4 pb-4`}>
        <Cover title={gameTitle} uri={thumbUrl} size={coverSize} />
        <View style={tw`flex-1 items-start gap-1`}>
          <Badge {...getTableBadge({ table, now })} />
          <AppText
            accessibilityRole="header"
            variant={getTitleVariant(gameTitle)}
            tone="onBrand"
            style={tw`self-stretch`}
          >
            {gameTitle}
          </AppText>
          {weight !== null && (
            <View accessible style={tw`flex-row flex-wrap items-center gap-x-1.5`}>
              <Icon name="barbell" size={16} tone="onBrand" />
              <AppText variant="label" tone="onBrand">
                {`Weight ${formatWeight(weight)} / ${LIMITS.weight.max}`}
              </AppText>
              <AppText variant="caption" tone="onBrand">
                {getWeightLabel(weight)}
              </AppText>
            </View>
          )}
        </View>
      </View>
    </MaxFontScaleContext>
  );
}
