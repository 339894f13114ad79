import { setStringAsync } from 'expo-clipboard';
import { AccessibilityInfo } from 'react-native';
import { ContentMenu } from '../moderation/ContentMenu';

export function MessageMenu({ message, ...sheetProps }) {
  async function handleCopy() {
    await setStringAsync(message.text);
    AccessibilityInfo.announceForAccessibility('Copied');
  }

  return (
    <ContentMenu
      targetKind="message"
      target={message}
      subtitle={message.text}
      actions={[{ label: 'Copy', icon: 'copy-outline', onPress: handleCopy }]}
      {...sheetProps}
    />
  );
}
