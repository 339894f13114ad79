import { Image } from 'expo-image';
import compact from 'lodash/compact';
import { useEffect } from 'react';
import { isTableActive } from '../../domain/tableState';
import { useGame } from '../../hooks/useGame';
import { useMember } from '../../hooks/useMember';
import { useNow } from '../../hooks/useNow';
import { useSchedule } from '../../hooks/useSchedule';
import { useTableSignups } from '../../hooks/useTableSignups';

// Each table needs several listeners, and an organizer can host thousands of tables.
const MAX_TABLE_COUNT = 30;

function MemberDownloader({ userId }) {
  useMember(userId);
  return null;
}

function TableDownloader({ table }) {
  const { signups } = useTableSignups(table.id);
  const { thumbUrl } = table;
  useGame(table.gameBggId);

  useEffect(() => {
    if (thumbUrl) Image.prefetch(thumbUrl, 'disk');
  }, [thumbUrl]);

  const seatedUserIds = signups.filter(({ kind }) => kind === 'seated').map(({ userId }) => userId);
  return compact([table.hostId, ...seatedUserIds]).map((userId) => (
    <MemberDownloader key={userId} userId={userId} />
  ));
}

/** Keeps the players, details and covers of the user's next games cached, for reading offline. */
export function ScheduleDownloader() {
  const { entries } = useSchedule();
  const now = useNow();
  return entries
    .filter(({ table }) => isTableActive(table, now))
    .slice(0, MAX_TABLE_COUNT)
    .map(({ table }) => <TableDownloader key={table.id} table={table} />);
}
