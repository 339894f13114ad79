import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { ScreenFooter } from '../ui/ScreenFooter';
import { ScreenHeader } from '../ui/ScreenHeader';

const TITLE_SCROLL_OFFSET = 80;

/** A Screen whose `hero` scrolls away with the sheet; `title` then appears in the header. */
export function TableDetailLayout({ title, actions, backdrop, hero, footer, children }) {
  const { tw } = useTheme();
  const [isHeroHidden, setIsHeroHidden] = useState(false);

  function handleScroll(event) {
    setIsHeroHidden(event.nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET);
  }

  return (
    <View style={tw`flex-1 overflow-hidden bg-brand`}>
      {backdrop}
      <ScreenHeader title={isHeroHidden ? title : null} actions={actions} />
      <View style={tw.style('flex-1 overflow-hidden', isHeroHidden && 'rounded-t-sheet')}>
        {/* A bounce on iOS would show the backdrop below the end of the sheet. */}
        <ScrollView
          bounces={false}
          onScroll={handleScroll}
          scrollEventThrottle={32}
          contentContainerStyle={tw`grow`}
        >
          {hero}
          <View style={tw`grow gap-3 rounded-t-sheet bg-background p-4`}>{children}</View>
        </ScrollView>
      </View>
      <ScreenFooter>{footer}</ScreenFooter>
    </View>
  );
}
