import { useState } from 'react';
import { formatCount } from '../../domain/text';
import { useNow } from '../../hooks/useNow';
import { AppText } from '../ui/AppText';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';

const NAMED_ROOM_COUNT = 3;
const EARLY_START_MINUTE = 8 * 60;

function formatRoomNames(names) {
  const namedRooms = names.slice(0, NAMED_ROOM_COUNT).join(', ');
  const omittedCount = names.length - NAMED_ROOM_COUNT;
  return omittedCount > 0 ? `${namedRooms} and ${omittedCount}\u00a0more` : namedRooms;
}

export function ImportSummary({ preview }) {
  const now = useNow();
  const [areRoomsVisible, setAreRoomsVisible] = useState(false);
  const { createdRows, updatedRows, unchangedCount, rejectedRows, newRoomNames } = preview;
  const startedCount = createdRows.filter((row) => row.startAt <= now).length;
  // "2:30" is read as 02:30, which its author may not have meant.
  const earlyCount = [...createdRows, ...updatedRows].filter(
    (row) => row.minuteOfDay < EARLY_START_MINUTE,
  ).length;
  const lines = [
    createdRows.length > 0 && {
      icon: 'add-circle-outline',
      title: formatCount(createdRows.length, 'new table'),
    },
    updatedRows.length > 0 && {
      icon: 'sync-outline',
      title: formatCount(updatedRows.length, 'changed table'),
      subtitle: 'Players are told of a new time, room or game.',
    },
    unchangedCount > 0 && {
      icon: 'checkmark-circle-outline',
      title: `${formatCount(unchangedCount, 'table')} already imported`,
    },
    newRoomNames.length > 0 && {
      icon: 'location-outline',
      title: formatCount(newRoomNames.length, 'new room'),
      subtitle: formatRoomNames(newRoomNames),
      onPress: newRoomNames.length > NAMED_ROOM_COUNT ? () => setAreRoomsVisible(true) : undefined,
    },
    rejectedRows.length > 0 && {
      icon: 'alert-circle-outline',
      destructive: true,
      title: `${formatCount(rejectedRows.length, 'row')} left out`,
      subtitle: 'Fix the file and import it again. Nothing is added twice.',
    },
  ].filter(Boolean);

  return (
    <>
      <Card padded={false}>
        {lines.map((line, index) => (
          <ListRow key={line.icon} divider={index > 0} {...line} />
        ))}
      </Card>
      {startedCount > 0 && (
        <Notice
          tone="warning"
          message={`Nobody can sign up for ${formatCount(startedCount, 'table')} whose start has passed.`}
        />
      )}
      {earlyCount > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(earlyCount, 'table')} between midnight and 08:00`}
          message="2:30 is read as a time at night. For the afternoon, write 14:30 or 2:30 PM."
        />
      )}
      {preview.ignoredHeadings.length > 0 && (
        <Notice
          tone="neutral"
          title="Columns not used"
          message={preview.ignoredHeadings.join(', ')}
        />
      )}
      <BottomSheet
        visible={areRoomsVisible}
        title="New rooms"
        onClose={() => setAreRoomsVisible(false)}
        footer={
          <Button label="Close" variant="secondary" onPress={() => setAreRoomsVisible(false)} />
        }
      >
        {newRoomNames.map((name) => (
          <AppText key={name}>{name}</AppText>
        ))}
      </BottomSheet>
    </>
  );
}
