import { Share } from 'react-native';
import { useConvention } from '../../context/ConventionContext';
import { getTableLink } from '../../domain/links';
import { getRoomName } from '../../domain/rooms';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';

/** Returns `shareTable(table)`, which opens the share sheet with the table's link. */
export function useShareTable() {
  const { convention, rooms } = useConvention();
  const { formatDateTime } = useTimeFormatter();

  return (table) => {
    const roomName = getRoomName(rooms, table.roomId);
    const lines = [
      `${table.gameTitle} at ${convention.name}`,
      [formatDateTime(table.startAt), roomName].filter(Boolean).join(' · '),
      getTableLink(convention.id, table.id),
    ];
    return Share.share({ message: lines.join('\n') });
  };
}
