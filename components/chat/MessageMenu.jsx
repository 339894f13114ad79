import { ContentMenu } from '../moderation/ContentMenu';
import { copyText } from './copyText';

export function MessageMenu({ message, ...sheetProps }) {
  return (
    <ContentMenu
      targetKind="message"
      target={message}
      subtitle={message.text}
      actions={[{ label: 'Copy', icon: 'copy-outline', onPress: () => copyText(message.text) }]}
      {...sheetProps}
    />
  );
}
