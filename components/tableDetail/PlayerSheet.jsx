import { View } from 'react-native';
import { getErrorMessage } from '../../constants/refusals';
import { useContactNote } from '../../hooks/useContactNote';
import { usePlayerName } from '../../hooks/usePlayerName';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Skeleton } from '../ui/Skeleton';

function ContactNote({ tableId, userId }) {
  const { tw } = useTheme();
  const { data: contactNote, error, isPending, refetch } = useContactNote(tableId, userId);

  if (error) {
    const action = { label: 'Try again', onPress: () => refetch() };
    return <Notice tone="warning" message={getErrorMessage(error)} action={action} />;
  }
  return (
    <View style={tw`gap-1 rounded-button bg-background p-3.5`}>
      <AppText variant="label" tone="muted">
        Contact note
      </AppText>
      {isPending ? (
        <Skeleton width="60%" height={21} />
      ) : (
        <AppText selectable tone={contactNote ? 'text' : 'muted'}>
          {contactNote ?? 'They haven’t added one.'}
        </AppText>
      )}
    </View>
  );
}

function describeRole({ kind, position, guestName }) {
  if (!kind) return 'Host';
  if (kind === 'reserve') return `#${position} in reserve`;
  return guestName ? 'Guest without the app' : 'Seated';
}

/** `player` is a signup, or `{ userId }` for the host. */
export function PlayerSheet({
  tableId,
  player,
  canManagePlayers,
  onTransfer,
  onRemove,
  ...sheetProps
}) {
  const { tw } = useTheme();
  const name = usePlayerName(player);
  const canBecomeHost = Boolean(player.userId) && player.kind === 'seated';

  return (
    <BottomSheet
      title={name}
      subtitle={describeRole(player)}
      footer={<Button label="Close" variant="secondary" onPress={sheetProps.onClose} />}
      {...sheetProps}
    >
      {player.userId && <ContactNote tableId={tableId} userId={player.userId} />}
      {canManagePlayers && player.kind && (
        <View>
          {canBecomeHost && (
            <ListRow
              icon="swap-horizontal"
              title="Make them the host"
              trailing={null}
              onPress={onTransfer}
              style={tw`px-0`}
            />
          )}
          <ListRow
            destructive
            icon="person-remove-outline"
            title="Remove from this table"
            divider={canBecomeHost}
            trailing={null}
            onPress={onRemove}
            style={tw`px-0`}
          />
        </View>
      )}
    </BottomSheet>
  );
}
