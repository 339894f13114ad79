import { useState } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../hooks/useTheme';
import { ConfirmSheet } from './ConfirmSheet';
import { Screen } from './Screen';
import { ScreenFooter } from './ScreenFooter';

// Leaves room under the focused field for its error and, without a footer, for its button.
const ERROR_MARGIN = 40;
const ERROR_AND_BUTTON_MARGIN = 120;

/** `discardGuard` is the result of `useDiscardGuard`. */
export function FormScreen({ footer, discardGuard, scrollRef, children, ...screenProps }) {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Screen leading="close" {...screenProps}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={
          footer
            ? Math.max(footerHeight - insets.bottom, 0) + ERROR_MARGIN
            : ERROR_AND_BUTTON_MARGIN
        }
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          tw`grow gap-4 p-4`,
          !footer && { paddingBottom: insets.bottom + 16 },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </ScreenFooter>
        </KeyboardStickyView>
      )}
      {discardGuard && <ConfirmSheet {...discardGuard.sheetProps} />}
    </Screen>
  );
}
