import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Wordmark } from '../ui/Wordmark';
import { SignInPanel } from './SignInPanel';
import { TileArt } from './TileArt';

const MIN_ART_WIDTH = 96;
const MAX_ART_WIDTH = 380;
// A larger tagline pushes the sign-in button off a small phone.
const MAX_TAGLINE_FONT_SCALE = 1.3;

export function SignInScreen() {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const [artWidth, setArtWidth] = useState(0);

  function handleArtLayout({ nativeEvent: { layout } }) {
    setArtWidth(Math.min(layout.width, layout.height, MAX_ART_WIDTH));
  }

  return (
    <View style={[tw`flex-1 bg-brand`, { paddingTop: insets.top }]}>
      <ScrollView bounces={false} contentContainerStyle={tw`grow`}>
        <View onLayout={handleArtLayout} style={tw`m-3 grow`}>
          <View style={tw`absolute inset-0 items-center justify-center`}>
            {artWidth >= MIN_ART_WIDTH && <TileArt width={artWidth} />}
          </View>
        </View>
        <View style={tw`gap-1 px-6 pb-6`}>
          <Wordmark large />
          <AppText
            tone="onBrandMuted"
            maxFontSizeMultiplier={MAX_TAGLINE_FONT_SCALE}
            style={tw`text-[16px] leading-6`}
          >
            Find a table, take a seat, and play more of your convention.
          </AppText>
        </View>
        <View
          style={[
            tw`rounded-t-sheet bg-background px-5 pt-6`,
            { paddingBottom: insets.bottom + 16 },
          ]}
        >
          <SignInPanel />
        </View>
      </ScrollView>
    </View>
  );
}
