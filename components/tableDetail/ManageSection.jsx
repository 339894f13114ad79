import { getFreeSeatCount } from '../../domain/tableState';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { useTableNavigation } from './useTableNavigation';

/** What the host or an organizer can do with an active table. The host edits from the footer. */
export function ManageSection({ table, isHost, openSheet }) {
  const { openEditForm, openCopyForm } = useTableNavigation(table.id);
  const isFull = getFreeSeatCount(table) === 0;
  return (
    <>
      <SectionHeader title="Manage this table" />
      <Card padded={false}>
        <ListRow
          icon="person-add-outline"
          title="Seat a walk-in"
          subtitle={isFull ? 'Needs a free seat' : null}
          onPress={isFull ? undefined : () => openSheet('walk-in')}
        />
        {isHost ? (
          <ListRow divider icon="repeat" title="Host again" onPress={openCopyForm} />
        ) : (
          <ListRow divider icon="create-outline" title="Edit table" onPress={openEditForm} />
        )}
        <ListRow
          divider
          icon="swap-horizontal"
          title={table.hostId ? 'Change host' : 'Choose a host'}
          onPress={() => openSheet('choose-host')}
        />
        <ListRow
          divider
          destructive
          icon="close-circle-outline"
          title="Cancel table"
          onPress={() => openSheet('cancel')}
        />
      </Card>
    </>
  );
}
