import { LinearGradient } from 'expo-linear-gradient';
import { Platform, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { SHADOWS } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { TAB_BAR_HEIGHT, useTabBarOffset } from './useBottomInset';

// VoiceOver presents tabs only inside a "tabbar", a role that Android rejects.
const TAB_BAR_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

function TabButton({ options, isFocused, onPress }) {
  const { tw, colors } = useTheme();
  const { title, tabBarIcon, tabBarBadge } = options;
  const tone = isFocused ? 'onBrand' : 'onBrandMuted';
  return (
    <Touchable
      accessibilityRole="tab"
      accessibilityLabel={title}
      accessibilityValue={tabBarBadge ? { text: 'Unread' } : undefined}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={title}
      aria-selected={isFocused}
      onPress={onPress}
      style={tw.style(
        'grow items-center justify-center gap-0.5 rounded-[20px] px-1',
        isFocused && 'bg-on-brand/12',
      )}
    >
      <View>
        {tabBarIcon({ focused: isFocused, color: colors[tone], size: 22 })}
        {Boolean(tabBarBadge) && (
          <View
            style={tw`absolute -right-2 -top-1 h-3 w-3 rounded-full border-2 border-brand bg-accent`}
          />
        )}
      </View>
      <AppText variant="smallStrong" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.15}>
        {title}
      </AppText>
    </Touchable>
  );
}

export function TabBar({ state, descriptors, navigation }) {
  const { tw, colors, scheme } = useTheme();
  const bottom = useTabBarOffset();
  const isKeyboardVisible = useKeyboardState((keyboardState) => keyboardState.isVisible);

  function handlePress(route, isFocused) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isFocused && !event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  if (isKeyboardVisible) return null;
  return (
    <>
      <LinearGradient
        colors={[tw.color('background/0'), colors.background, colors.background]}
        style={[tw`absolute inset-x-0 bottom-0`, { height: bottom + TAB_BAR_HEIGHT }]}
      />
      <View
        accessibilityRole={TAB_BAR_ROLE}
        style={[
          tw.style(
            'absolute inset-x-4 flex-row rounded-[26px] border bg-brand p-[5px]',
            scheme === 'dark' ? 'border-on-brand/12' : 'border-brand',
          ),
          SHADOWS.floating,
          { bottom, height: TAB_BAR_HEIGHT },
        ]}
      >
        {state.routes.map((route, routeIndex) => (
          <TabButton
            key={route.key}
            options={descriptors[route.key].options}
            isFocused={routeIndex === state.index}
            onPress={() => handlePress(route, routeIndex === state.index)}
          />
        ))}
      </View>
    </>
  );
}
