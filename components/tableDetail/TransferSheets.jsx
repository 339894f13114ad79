import { View } from 'react-native';
import { useConvention } from '../../context/ConventionContext';
import { usePlayerName } from '../../hooks/usePlayerName';
import { useTheme } from '../../hooks/useTheme';
import { MemberPickerSheet } from '../members/MemberPickerSheet';
import { AppText } from '../ui/AppText';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { CallableConfirmSheet } from '../ui/CallableConfirmSheet';
import { PlayerRow } from './PlayerRow';

const TITLE = 'Choose the new host';

function SeatedPlayerPickerSheet({ signups, onSelect, ...sheetProps }) {
  const { tw } = useTheme();
  const candidates = signups.filter(({ kind, userId }) => kind === 'seated' && userId !== null);
  return (
    <BottomSheet
      title={TITLE}
      footer={<Button label="Not now" variant="secondary" onPress={sheetProps.onClose} />}
      {...sheetProps}
    >
      <AppText tone="muted">
        {candidates.length > 0
          ? 'You can hand the table to any seated player.'
          : 'Once a player is seated, you can hand them the table. Until then, ask an organizer.'}
      </AppText>
      <View style={tw`-mx-3.5`}>
        {candidates.map((signup) => (
          <PlayerRow key={signup.id} player={signup} onPress={() => onSelect(signup)} />
        ))}
      </View>
    </BottomSheet>
  );
}

function describeTransfer(table, viewerId) {
  if (table.hostId === null) return 'They’ll be able to edit and cancel the table.';
  const previousHost = table.hostId === viewerId ? 'You leave' : 'The current host leaves';
  return `${previousHost} the table, and the players are told.`;
}

/** The flow starts at the sheet "choose-host", which selects `player`. See `useSheetSequence`. */
export function TransferSheets({ table, signups, player, sheets }) {
  const { convention, membership, isOrganizer } = useConvention();
  const { openSheet, getSheetProps } = sheets;
  const name = usePlayerName(player);

  function handleSelect({ userId }) {
    openSheet('transfer', { player: { userId } });
  }

  return (
    <>
      {isOrganizer ? (
        <MemberPickerSheet
          title={TITLE}
          conventionId={convention.id}
          excludedUserIds={[table.hostId]}
          onSelect={handleSelect}
          {...getSheetProps('choose-host')}
        />
      ) : (
        <SeatedPlayerPickerSheet
          signups={signups}
          onSelect={handleSelect}
          {...getSheetProps('choose-host')}
        />
      )}
      <CallableConfirmSheet
        callableName="transferTable"
        data={{ tableId: table.id, hostId: player.userId }}
        title={`Make ${name} the host?`}
        message={describeTransfer(table, membership.userId)}
        confirmLabel="Hand over"
        {...getSheetProps('transfer')}
      />
    </>
  );
}
