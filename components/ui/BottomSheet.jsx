import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useRef, useState } from 'react';
import { Modal, Platform, Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../hooks/useTheme';
import { AppText, DEFAULT_MAX_FONT_SCALE, MaxFontScaleContext } from './AppText';
import { IconButton } from './IconButton';

// Reanimated skips this animation when the system asks for reduced motion.
const ENTERING_ANIMATION = SlideInDown.duration(220);
const CLOSING_SWIPE_DISTANCE = 32;
// With less height above the keyboard, divided by the font scale, a fixed footer hides the content.
const MIN_SCALED_HEIGHT_FOR_FIXED_FOOTER = 450;

function SheetHeader({ title, subtitle, headerAction, hasCloseButton, onClose }) {
  const { tw } = useTheme();
  const swipeStartYRef = useRef(0);

  function handleSwipeStart(event) {
    swipeStartYRef.current = event.nativeEvent.pageY;
  }

  function handleSwipeEnd(event) {
    if (event.nativeEvent.pageY - swipeStartYRef.current > CLOSING_SWIPE_DISTANCE) onClose();
  }

  return (
    <View
      onStartShouldSetResponder={() => true}
      onResponderGrant={handleSwipeStart}
      onResponderRelease={handleSwipeEnd}
      style={tw`px-5 pb-3`}
    >
      <View style={tw`mb-3 mt-2.5 h-[5px] w-10 self-center rounded-full bg-border`} />
      {Boolean(title) && (
        <View style={tw`flex-row items-center gap-2`}>
          <AppText
            accessibilityRole="header"
            variant="title"
            numberOfLines={3}
            maxFontSizeMultiplier={1.4}
            style={tw`flex-1`}
          >
            {title}
          </AppText>
          {headerAction}
          {hasCloseButton && (
            <IconButton
              icon="close"
              label="Cancel"
              variant="plain"
              onPress={onClose}
              style={tw`-my-2`}
            />
          )}
        </View>
      )}
      {Boolean(subtitle) && (
        <AppText tone="muted" numberOfLines={3} maxFontSizeMultiplier={1.4} style={tw`mt-0.5`}>
          {subtitle}
        </AppText>
      )}
    </View>
  );
}

function SheetContent({ scroll = true, footer, children, ...headerProps }) {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef(null);
  const { height, fontScale } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const scaledHeight = (height - keyboardHeight) / fontScale;
  const isFooterFixed = !scroll || scaledHeight >= MIN_SCALED_HEIGHT_FOR_FIXED_FOOTER;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[tw`flex-1 bg-scrim/55`, { paddingTop: insets.top }]}
    >
      <Pressable
        accessibilityRole="button"
        accessibilityLabel="Close sheet"
        onPress={headerProps.onClose}
        style={tw`min-h-11 grow`}
      />
      <Animated.View
        entering={ENTERING_ANIMATION}
        onAccessibilityEscape={headerProps.onClose}
        style={[
          tw.style('shrink rounded-t-sheet bg-surface', !scroll && 'h-full'),
          { paddingBottom: insets.bottom + 12 },
        ]}
      >
        <SheetHeader hasCloseButton={!scroll} {...headerProps} />
        {scroll ? (
          <ScrollView
            ref={scrollViewRef}
            // Large text can push the footer out of view, and only the indicator shows that.
            persistentScrollbar
            onContentSizeChange={() => scrollViewRef.current?.flashScrollIndicators()}
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={tw`gap-3 px-5 pb-1`}
          >
            {children}
            {footer && !isFooterFixed && <View style={tw`gap-2`}>{footer}</View>}
          </ScrollView>
        ) : (
          <View style={tw`flex-1 gap-3 px-5`}>{children}</View>
        )}
        {footer && isFooterFixed && <View style={tw`gap-2 px-5 pt-3`}>{footer}</View>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/**
 * `onClose` asks the parent to clear `visible`. `onClosed` fires once the sheet has left the
 * screen: iOS cannot present another modal before then.
 */
export function BottomSheet(props) {
  const { visible, onClose, onClosed } = props;
  const wasVisibleRef = useRef(false);

  // The content keeps its last visible props while the modal fades out.
  const [contentProps, setContentProps] = useState(props);
  if (visible && contentProps !== props) setContentProps(props);

  // A modal would otherwise cover the screen that a notification or a link opens.
  const navigation = use(NavigationContext);
  useEffect(
    () => (visible ? navigation?.addListener('blur', () => onClose()) : undefined),
    [visible, navigation, onClose],
  );

  // Modal calls onDismiss only on iOS.
  useEffect(() => {
    const hasClosed = wasVisibleRef.current && !visible;
    wasVisibleRef.current = visible;
    if (hasClosed && Platform.OS !== 'ios') onClosed?.();
  }, [visible, onClosed]);

  return (
    <Modal
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
      onDismiss={Platform.OS === 'ios' ? onClosed : undefined}
    >
      {/* A sheet can be opened from a bar, whose lower limit does not apply to it. */}
      <MaxFontScaleContext value={DEFAULT_MAX_FONT_SCALE}>
        <SheetContent {...contentProps} />
      </MaxFontScaleContext>
    </Modal>
  );
}
