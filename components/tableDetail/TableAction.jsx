import { getRefusalMessage } from '../../constants/refusals';
import { getInactiveTableReason } from '../../domain/tableState';
import { useNow } from '../../hooks/useNow';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { useChangeAnnouncement } from '../ui/useChangeAnnouncement';
import { SeatAction } from './SeatAction';
import { useTableNavigation } from './useTableNavigation';

/** The main action of table detail. */
export function TableAction({ table, isHost }) {
  const { tw } = useTheme();
  const { openEditForm, openCopyForm, openTableList } = useTableNavigation(table.id);
  const inactiveReason = getInactiveTableReason(table, useNow());
  const inactiveText = inactiveReason && getRefusalMessage(inactiveReason);
  useChangeAnnouncement(inactiveReason, inactiveText);

  if (!inactiveReason) {
    return isHost ? (
      <Button label="Edit table" onPress={openEditForm} />
    ) : (
      <SeatAction table={table} />
    );
  }
  return (
    <>
      <AppText variant="caption" tone="muted" style={tw`text-center`}>
        {inactiveText}
      </AppText>
      {isHost ? (
        <Button label="Host again" onPress={openCopyForm} />
      ) : (
        <Button label="Find another table" onPress={openTableList} />
      )}
    </>
  );
}
