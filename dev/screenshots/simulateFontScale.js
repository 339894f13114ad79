import { Dimensions, StyleSheet, Text, TextInput, useWindowDimensions } from 'react-native';

function getScaledStyle({ style, allowFontScaling = true, maxFontSizeMultiplier }, fontScale) {
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  if (!allowFontScaling || !fontSize) return null;
  const multiplier = Math.min(fontScale, maxFontSizeMultiplier ?? fontScale);
  return { fontSize: fontSize * multiplier, lineHeight: lineHeight && lineHeight * multiplier };
}

function enableFontScaling(component) {
  const renderUnscaled = component.render;
  component.render = function ScaledText(props, ref) {
    const { fontScale } = useWindowDimensions();
    const style = [props.style, getScaledStyle(props, fontScale)];
    return renderUnscaled({ ...props, style }, ref);
  };
}

/**
 * Makes the browser preview scale text as a phone does, which react-native-web omits. Returns
 * `setFontScale(fontScale)`, the equivalent of the phone's text size setting.
 */
export function simulateFontScale() {
  let currentFontScale = 1;
  // This listener is the first, so the app's listeners receive the changed value.
  Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = currentFontScale;
  });
  enableFontScaling(Text);
  enableFontScaling(TextInput);

  return function setFontScale(fontScale) {
    currentFontScale = fontScale;
    window.visualViewport.dispatchEvent(new Event('resize'));
  };
}
