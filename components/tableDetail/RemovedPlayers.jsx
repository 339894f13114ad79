import { useCallable } from '../../hooks/useCallable';
import { usePlayerName } from '../../hooks/usePlayerName';
import { useTheme } from '../../hooks/useTheme';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { SectionHeader } from '../ui/SectionHeader';
import { PlayerRow } from './PlayerRow';

function RemovedPlayerRow({ tableId, userId }) {
  const { tw } = useTheme();
  const name = usePlayerName({ userId });
  const allowPlayer = useCallable('allowPlayer');
  return (
    <>
      <PlayerRow
        player={{ userId }}
        action={
          <Button
            variant="text"
            label="Allow"
            accessibilityLabel={`Allow ${name} to sign up again`}
            pending={allowPlayer.isPending}
            onPress={() => allowPlayer.mutate({ tableId, userId })}
          />
        }
      />
      <Notice message={allowPlayer.errorMessage} style={tw`mx-2`} />
    </>
  );
}

export function RemovedPlayers({ table }) {
  const { tw } = useTheme();
  if (table.removedUserIds.length === 0) return null;
  return (
    <>
      <SectionHeader title="Removed" detail="Can’t sign up" />
      <Card padded={false} style={tw`py-2`}>
        {table.removedUserIds.map((userId) => (
          <RemovedPlayerRow key={userId} tableId={table.id} userId={userId} />
        ))}
      </Card>
    </>
  );
}
