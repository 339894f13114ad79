import { View } from 'react-native';
import { useSession } from '../../context/SessionContext';
import { usePlayerName } from '../../hooks/usePlayerName';
import { useTheme } from '../../hooks/useTheme';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

/** `player` is a signup, or `{ userId }`. An `action` replaces the badges. */
export function PlayerRow({ player, isHost = false, subtitle, action, onPress }) {
  const { tw } = useTheme();
  const { userId } = useSession();
  const name = usePlayerName(player);

  const badges = (
    <View style={tw`max-w-1/2 flex-row items-center gap-1.5`}>
      <View style={tw`shrink flex-row flex-wrap justify-end gap-1.5`}>
        {player.userId === userId && <Badge label="You" tone="info" />}
        {isHost && <Badge label="Host" />}
        {player.guestName && <Badge label="Guest" />}
        {player.position && <Badge label={`#${player.position}`} tone="warning" />}
      </View>
      {onPress && <Icon name="chevron-forward" size={18} tone="muted" />}
    </View>
  );

  return (
    <ListRow
      testID="player-row"
      accessible={!action}
      leading={<Avatar name={name} />}
      title={name}
      subtitle={subtitle}
      trailing={action ?? badges}
      onPress={onPress}
      style={tw`min-h-12 py-1`}
    />
  );
}
