import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView, useWindowDimensions } from 'react-native-keyboard-controller';
import { useTheme } from '../../hooks/useTheme';
import { useBottomInset } from '../ui/useBottomInset';

/** Fills the window to its bottom edge, and keeps `children` above the keyboard or the bars. */
export function KeyboardInsetView({ children }) {
  const { tw } = useTheme();
  const bottomInset = useBottomInset();
  const { height: windowHeight } = useWindowDimensions();
  const [height, setHeight] = useState(windowHeight);

  // KeyboardAvoidingView knows its position only within its parent. The header above varies with
  // the text size and the offline banner, and the keyboard covers the bars below.
  const keyboardVerticalOffset = windowHeight - height - bottomInset;

  return (
    <View style={tw`flex-1`} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={keyboardVerticalOffset}
        style={tw`flex-1`}
      >
        <View style={[tw`flex-1`, { paddingBottom: bottomInset }]}>{children}</View>
      </KeyboardAvoidingView>
    </View>
  );
}
