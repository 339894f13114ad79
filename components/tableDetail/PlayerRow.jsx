import { View } from 'react-native';
import { useSession } from '../../context/SessionContext';
import { usePlayerName } from '../../hooks/usePlayerName';
import { useTheme } from '../../hooks/useTheme';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';

/** `player` is a signup, or `{ userId }`. An `action` replaces the badges. */
export function PlayerRow({ player, isHost = false, subtitle, action, onPress }) {
  const { tw } = useTheme();
  const { userId } = useSession();
  const name = usePlayerName(player);

  const badges = [
    player.userId === userId && { label: 'You', tone: 'info' },
    isHost && { label: 'Host' },
    player.guestName && { label: 'Guest' },
    player.position && { label: `#${player.position}`, tone: 'warning' },
  ].filter(Boolean);
  const badgeRow = badges.length > 0 && (
    <View style={tw`flex-row flex-wrap gap-1.5`}>
      {badges.map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
    </View>
  );

  return (
    <ListRow
      testID="player-row"
      accessible={!action}
      leading={<Avatar name={name} />}
      title={name}
      subtitle={subtitle}
      accessory={action ?? badgeRow}
      onPress={onPress}
      style={tw`min-h-12 py-1`}
    />
  );
}
