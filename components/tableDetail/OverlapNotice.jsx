import { shortenTitle } from '../../domain/games';
import { getTableEndAt } from '../../domain/tableState';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { Notice } from '../ui/Notice';

const MAX_LISTED_COUNT = 4;

/** `entries` are the user's overlapping commitments. Renders nothing without any. */
export function OverlapNotice({ entries }) {
  const { formatTime, formatTimeRange } = useTimeFormatter();
  if (entries.length === 0) return null;

  if (entries.length === 1) {
    const [{ table, role }] = entries;
    const commitment = role === 'host' ? 'You’re hosting it' : 'You have a seat there';
    return (
      <Notice
        tone="warning"
        title={`This overlaps ${table.gameTitle}`}
        message={`${commitment} from ${formatTime(table.startAt)} to ${formatTime(getTableEndAt(table))}.`}
      />
    );
  }

  const lines = entries
    .slice(0, MAX_LISTED_COUNT)
    .map(
      ({ table }) =>
        `${formatTimeRange(table.startAt, getTableEndAt(table))} · ${shortenTitle(table.gameTitle)}`,
    );
  if (entries.length > MAX_LISTED_COUNT) {
    lines.push(`and ${entries.length - MAX_LISTED_COUNT} more`);
  }
  return (
    <Notice
      tone="warning"
      title={`This overlaps ${entries.length} of your games`}
      message={lines.join('\n')}
    />
  );
}
