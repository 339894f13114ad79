import { View } from 'react-native';
import { listSeatMoves } from '../../domain/seating';
import { formatCount } from '../../domain/text';
import { useTableSignups } from '../../hooks/useTableSignups';
import { useTheme } from '../../hooks/useTheme';
import { PlayerRow } from '../tableDetail/PlayerRow';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';

function MovedPlayers({ signups, tone, title }) {
  const { tw } = useTheme();
  if (signups.length === 0) return null;
  return (
    <Card testID="seat-moves" padded={false}>
      <Notice tone={tone} title={title} style={tw`rounded-b-none`} />
      <View style={tw`py-1.5`}>
        {signups.map((signup) => (
          <PlayerRow key={signup.id} player={signup} />
        ))}
      </View>
    </Card>
  );
}

/** Names the players whom saving `table`, the stored table with the form's changes, would move. */
export function SeatMovesNotice({ table }) {
  const { signups } = useTableSignups(table.id);
  const { promoted, movedToReserve } = listSeatMoves(table, signups);
  return (
    <>
      <MovedPlayers
        signups={movedToReserve}
        tone="warning"
        title={`${formatCount(movedToReserve.length, 'player')} will move to the front of the reserve`}
      />
      <MovedPlayers
        signups={promoted}
        tone="success"
        title={`${formatCount(promoted.length, 'player')} in reserve will get a seat`}
      />
    </>
  );
}
