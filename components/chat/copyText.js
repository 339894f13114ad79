import { setStringAsync } from 'expo-clipboard';
import { AccessibilityInfo } from 'react-native';

export async function copyText(text) {
  await setStringAsync(text);
  AccessibilityInfo.announceForAccessibility('Copied');
}
