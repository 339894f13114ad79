import { useRouter } from 'expo-router';
import { useNow } from '../../hooks/useNow';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { Conversation } from './Conversation';

export function TableThread({ table }) {
  const router = useRouter();
  const { formatStartDay, formatTime } = useTimeFormatter();
  const now = useNow();
  const startText = `${formatStartDay(table.startAt, now)} ${formatTime(table.startAt)}`;

  return (
    <Screen
      title={table.gameTitle}
      subtitle={`Thread · ${table.status === 'cancelled' ? 'Cancelled' : startText}`}
      actions={
        <IconButton
          icon="dice-outline"
          label="View table"
          onPress={() => router.dismissTo(`/conventions/${table.conventionId}/table/${table.id}`)}
        />
      }
    >
      <Conversation
        threadId={table.id}
        hostId={table.hostId}
        placeholder="Message the table"
        emptyMessage="Ask about the game, or say that you’re running late."
      />
    </Screen>
  );
}
