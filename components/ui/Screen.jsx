import { ScrollView, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { ScreenFooter } from './ScreenFooter';
import { ScreenHeader } from './ScreenHeader';
import { useBottomInset } from './useBottomInset';

/** With `scroll`, the children are padded and scroll; without it they fill the sheet. */
export function Screen({ scroll = false, footer, children, ...headerProps }) {
  const { tw } = useTheme();
  const bottomInset = useBottomInset();
  return (
    <View style={tw`flex-1 bg-brand`}>
      <ScreenHeader {...headerProps} />
      <View style={tw`flex-1 overflow-hidden rounded-t-sheet bg-background`}>
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              tw`grow gap-3 p-4`,
              !footer && { paddingBottom: bottomInset + 16 },
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={tw`flex-1`}>{children}</View>
        )}
        {footer && <ScreenFooter>{footer}</ScreenFooter>}
      </View>
    </View>
  );
}
