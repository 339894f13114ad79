import { useConvention } from '../../context/ConventionContext';
import { usePlayerName } from '../../hooks/usePlayerName';
import { MemberPickerSheet } from '../members/MemberPickerSheet';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { CallableConfirmSheet } from './CallableConfirmSheet';
import { GuestSheet } from './GuestSheet';

/** `sheets` is the result of `useSheetSequence`. The flow starts at the sheet "walk-in". */
export function WalkInSheets({ table, signups, sheets }) {
  const { convention } = useConvention();
  const { params, openSheet, getSheetProps } = sheets;
  const { userId } = params;
  const name = usePlayerName({ userId });

  return (
    <>
      <MemberPickerSheet
        title="Seat a walk-in"
        conventionId={convention.id}
        excludedUserIds={[table.hostId, ...signups.map((signup) => signup.userId)]}
        onSelect={(member) => openSheet('seat-member', { userId: member.userId })}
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
        data={{ tableId: table.id, userId }}
        title={`Seat ${name}?`}
        message={`${table.gameTitle} goes into their schedule, and they’ll be told.`}
        confirmLabel="Seat them"
        {...getSheetProps('seat-member')}
      />
      <GuestSheet tableId={table.id} {...getSheetProps('seat-guest')} />
    </>
  );
}
