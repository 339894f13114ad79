import { useConvention } from '../../context/ConventionContext';
import { usePlayerName } from '../../hooks/usePlayerName';
import { MemberPickerSheet } from '../members/MemberPickerSheet';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { CallableConfirmSheet } from '../ui/CallableConfirmSheet';
import { GuestSheet } from './GuestSheet';

/** The flow starts at the sheet "walk-in", which selects `player`. See `useSheetSequence`. */
export function WalkInSheets({ table, signups, player, sheets }) {
  const { convention } = useConvention();
  const { openSheet, getSheetProps } = sheets;
  const name = usePlayerName(player);

  return (
    <>
      <MemberPickerSheet
        title="Seat a walk-in"
        conventionId={convention.id}
        excludedUserIds={[table.hostId, ...signups.map((signup) => signup.userId)]}
        onSelect={({ userId }) => openSheet('seat-member', { player: { userId } })}
        {...getSheetProps('walk-in')}
      >
        <Card padded={false}>
          <ListRow
            icon="person-add-outline"
            title="A guest without the app"
            onPress={() => openSheet('seat-guest')}
          />
        </Card>
      </MemberPickerSheet>
      <CallableConfirmSheet
        callableName="seatWalkIn"
        data={{ tableId: table.id, userId: player.userId }}
        title={`Seat ${name}?`}
        message={`${table.gameTitle} goes into their schedule, and they’ll be told.`}
        confirmLabel="Seat them"
        {...getSheetProps('seat-member')}
      />
      <GuestSheet tableId={table.id} {...getSheetProps('seat-guest')} />
    </>
  );
}
