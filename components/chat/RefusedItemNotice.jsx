import { View } from 'react-native';
import { getRefusalMessage } from '../../constants/refusals';
import { useOutbox } from '../../hooks/useOutbox';
import { useTheme } from '../../hooks/useTheme';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** Says why the outbox `item`, a message or a post, was refused, and offers what to do next. */
export function RefusedItemNotice({ item, onEdit, style }) {
  const { tw } = useTheme();
  const { retryItem, discardItem } = useOutbox(item.action);
  return (
    <View style={style}>
      <Notice title="Not sent" message={getRefusalMessage(item.refusalReason)} />
      <View style={tw`flex-row flex-wrap justify-end gap-x-2`}>
        <Button label="Discard" variant="dangerText" onPress={() => discardItem(item)} />
        <Button label="Edit" variant="text" onPress={() => onEdit(item)} />
        <Button label="Try again" variant="text" onPress={() => retryItem(item)} />
      </View>
    </View>
  );
}
