import partition from 'lodash/partition';
import { useState } from 'react';
import { useConvention } from '../../context/ConventionContext';
import { getPlayerCapacity } from '../../domain/seating';
import { isTableActive } from '../../domain/tableState';
import { formatCount } from '../../domain/text';
import { useNow } from '../../hooks/useNow';
import { useTableSignups } from '../../hooks/useTableSignups';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { formatSeatCount } from '../ui/SeatMeter';
import { SectionHeader } from '../ui/SectionHeader';
import { useChangeAnnouncement } from '../ui/useChangeAnnouncement';
import { FreeSeatRows } from './FreeSeatRows';
import { PlayerListSkeleton } from './PlayerListSkeleton';
import { PlayerRow } from './PlayerRow';
import { SectionQueryState } from './SectionQueryState';

// Each row reads one membership, and a reserve can hold 100.
const INITIAL_RESERVE_ROW_COUNT = 5;

function ReserveSection({ signups, getPressHandler }) {
  const { tw } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const listedSignups = isExpanded ? signups : signups.slice(0, INITIAL_RESERVE_ROW_COUNT);
  return (
    <>
      <SectionHeader title="Reserve" detail={formatCount(signups.length, 'player')} />
      <Card testID="reserve-players" padded={false} style={tw`py-2`}>
        {listedSignups.map((signup) => (
          <PlayerRow key={signup.id} player={signup} onPress={getPressHandler(signup)} />
        ))}
        {listedSignups.length < signups.length && (
          <Button
            variant="text"
            label={`Show all ${signups.length}`}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Card>
    </>
  );
}

/** Calls `onSelectPlayer(player)` for another member, or for a guest whom the user can manage. */
export function PlayerSections({ table, canManagePlayers, onSelectPlayer }) {
  const { tw } = useTheme();
  const { membership } = useConvention();
  const isActive = isTableActive(table, useNow());
  const { signups, ...query } = useTableSignups(table.id);
  const [seatedSignups, reserveSignups] = partition(signups, { kind: 'seated' });
  const host = table.hostId && { userId: table.hostId };
  const countText = `${formatSeatCount(table.seatedCount, table.seats)}, ${table.reserveCount} in reserve`;
  useChangeAnnouncement(countText, canManagePlayers ? countText : null);

  function getPressHandler(player) {
    const isSelectable = player.userId ? player.userId !== membership.userId : canManagePlayers;
    return isSelectable ? () => onSelectPlayer(player) : undefined;
  }

  return (
    <>
      <SectionHeader title="Players" detail={`${table.seatedCount}/${table.seats} seated`} />
      <SectionQueryState query={query} subject="the players" skeleton={<PlayerListSkeleton />}>
        <Card testID="seated-players" padded={false} style={tw`py-2`}>
          {host && (
            <PlayerRow
              isHost
              player={host}
              subtitle={table.hostPlays ? null : 'Not playing'}
              onPress={getPressHandler(host)}
            />
          )}
          {seatedSignups.map((signup) => (
            <PlayerRow key={signup.id} player={signup} onPress={getPressHandler(signup)} />
          ))}
          {isActive && (
            <FreeSeatRows freeSeatCount={getPlayerCapacity(table) - seatedSignups.length} />
          )}
          {!isActive && !host && signups.length === 0 && (
            <AppText tone="muted" style={tw`px-3.5 py-2`}>
              Nobody signed up.
            </AppText>
          )}
        </Card>
      </SectionQueryState>
      {reserveSignups.length > 0 && (
        <ReserveSection signups={reserveSignups} getPressHandler={getPressHandler} />
      )}
    </>
  );
}
