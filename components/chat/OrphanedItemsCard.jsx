import { View } from 'react-native';
import { getPostTitle } from '../../domain/posts';
import { useOrphanedItems } from '../../hooks/useOutbox';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { copyText } from './copyText';

const MAX_LINE_COUNT = 6;

function getItemText({ action, payload }) {
  if (action === 'sendMessage') return payload.text;
  return [getPostTitle(payload), payload.note].filter(Boolean).join(': ');
}

/** Shows the unsent messages and posts whose convention the user can no longer open. */
export function OrphanedItemsCard() {
  const { tw } = useTheme();
  const { items, discardItems } = useOrphanedItems();
  if (items.length === 0) return null;

  const text = items.map(getItemText).join('\n');
  return (
    <Card style={tw`gap-2.5 pb-1.5`}>
      <Notice title="Not sent" message="You wrote this in a convention that you’re no longer in." />
      <AppText numberOfLines={MAX_LINE_COUNT}>{text}</AppText>
      <View style={tw`flex-row flex-wrap justify-end gap-x-2`}>
        <Button label="Discard" variant="dangerText" onPress={discardItems} />
        <Button label="Copy" variant="text" onPress={() => copyText(text)} />
      </View>
    </Card>
  );
}
