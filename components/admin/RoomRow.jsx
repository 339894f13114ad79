import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { useIsLargeText } from '../ui/useIsLargeText';

function MoveButton({ room, direction, ...buttonProps }) {
  return (
    <IconButton
      icon={`arrow-${direction}`}
      label={`Move ${room.name} ${direction}`}
      variant="plain"
      size={20}
      {...buttonProps}
    />
  );
}

/** `onMove(offset)` receives -1 for up and 1 for down. */
export function RoomRow({ room, subtitle, isFirst, isLast, onMove, onEdit }) {
  const { tw } = useTheme();
  const isRow = !useIsLargeText();
  return (
    <View style={tw.style(isRow && 'flex-row items-center', !isFirst && 'border-t border-border')}>
      <ListRow
        accessible
        title={room.name}
        subtitle={subtitle}
        style={isRow ? tw`flex-1 pr-0` : tw`pb-0`}
      />
      <View style={tw`flex-row justify-end pr-1`}>
        <MoveButton room={room} direction="up" disabled={isFirst} onPress={() => onMove(-1)} />
        <MoveButton room={room} direction="down" disabled={isLast} onPress={() => onMove(1)} />
        <IconButton
          icon="create-outline"
          label={`Edit ${room.name}`}
          variant="plain"
          tone="primary"
          onPress={onEdit}
        />
      </View>
    </View>
  );
}
