import { View } from 'react-native';
import { useConvention } from '../../context/ConventionContext';
import { canSeeContactNote } from '../../domain/tableAccess';
import { useBlockedUsers } from '../../hooks/useBlockedUsers';
import { usePlayerName } from '../../hooks/usePlayerName';
import { useTheme } from '../../hooks/useTheme';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { ContactNote } from './ContactNote';

function describeRole({ kind, position, guestName }) {
  if (!kind) return 'Host';
  if (kind === 'reserve') return `#${position} in reserve`;
  return guestName ? 'Guest without the app' : 'Seated';
}

/** `player` is a signup, or `{ userId }` for the host. `openSheet` is that of `useSheetSequence`. */
export function PlayerSheet({
  table,
  signups,
  player,
  canManagePlayers,
  openSheet,
  ...sheetProps
}) {
  const { tw } = useTheme();
  const { membership } = useConvention();
  const { blockedUserIds } = useBlockedUsers();
  const name = usePlayerName(player);
  const { userId, kind } = player;
  const isMember = Boolean(userId);
  const canRemove = canManagePlayers && Boolean(kind);
  const canTransfer = canManagePlayers && isMember && kind === 'seated';
  const canBlock = isMember && !blockedUserIds.includes(userId);

  const actions = [
    canTransfer && { sheetName: 'transfer', icon: 'swap-horizontal', title: 'Make them the host' },
    canRemove && {
      sheetName: 'remove-player',
      icon: 'person-remove-outline',
      title: 'Remove from this table',
      destructive: true,
    },
    isMember && { sheetName: 'report-player', icon: 'flag-outline', title: 'Report' },
    canBlock && { sheetName: 'block-player', icon: 'ban-outline', title: 'Block' },
  ].filter(Boolean);

  return (
    <BottomSheet
      title={name}
      subtitle={describeRole(player)}
      footer={<Button label="Close" variant="secondary" onPress={sheetProps.onClose} />}
      {...sheetProps}
    >
      {isMember && canSeeContactNote({ membership, table, signups, userId }) && (
        <ContactNote tableId={table.id} userId={userId} />
      )}
      <View>
        {actions.map(({ sheetName, ...rowProps }, actionIndex) => (
          <ListRow
            key={sheetName}
            divider={actionIndex > 0}
            trailing={null}
            onPress={() => openSheet(sheetName, { player })}
            style={tw`px-0`}
            {...rowProps}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
