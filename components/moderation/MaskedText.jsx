import { View } from 'react-native';
import { useMaskedContent } from '../../hooks/useMaskedContent';
import { AppText } from '../ui/AppText';
import { RevealButton } from './RevealButton';

/** Shows the `text` that `authorId` wrote, with its profanity masked until the user reveals it. */
export function MaskedText({ text, authorId, ...textProps }) {
  const [content, revealContent] = useMaskedContent({ id: text, userId: authorId, text });
  return (
    <View>
      <AppText {...textProps}>{content.text}</AppText>
      <RevealButton onReveal={revealContent} />
    </View>
  );
}
