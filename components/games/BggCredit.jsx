import { Image } from 'expo-image';
import { openBrowserAsync } from 'expo-web-browser';
import { useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const BGG_URL = 'https://boardgamegeek.com';

/** The attribution that BoardGameGeek's terms require. It links to `bggId` when one is given. */
export function BggCredit({ bggId, style }) {
  const { tw } = useTheme();
  const { bggLogoUrl } = useServices().config;
  const [hasLogoFailed, setHasLogoFailed] = useState(false);

  return (
    <Touchable
      accessibilityRole="link"
      accessibilityLabel="Powered by BoardGameGeek"
      onPress={() => openBrowserAsync(bggId ? `${BGG_URL}/boardgame/${bggId}` : BGG_URL)}
      style={[tw`min-h-11 flex-row items-center gap-1.5`, style]}
    >
      {bggLogoUrl && !hasLogoFailed ? (
        <Image
          testID="bgg-logo"
          source={{ uri: bggLogoUrl }}
          contentFit="contain"
          onError={() => setHasLogoFailed(true)}
          style={tw`h-9 w-36 rounded-lg bg-on-brand`}
        />
      ) : (
        <AppText variant="label" tone="muted" maxFontSizeMultiplier={1.4} style={tw`shrink`}>
          Powered by BoardGameGeek
        </AppText>
      )}
      <Icon name="open-outline" size={15} tone="muted" />
    </Touchable>
  );
}
