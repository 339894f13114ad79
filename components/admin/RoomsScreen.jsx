import countBy from 'lodash/countBy';
import { useState } from 'react';
import { View } from 'react-native';
import { useConvention } from '../../context/ConventionContext';
import { listUncancelledTables } from '../../domain/overview';
import { formatCount } from '../../domain/text';
import { useRoomOrder } from '../../hooks/useRoomOrder';
import { useTables } from '../../hooks/useTables';
import { useTheme } from '../../hooks/useTheme';
import { ActionSheet } from '../ui/ActionSheet';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FormScreen } from '../ui/FormScreen';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { useDiscardGuard } from '../ui/useDiscardGuard';
import { DeleteRoomSheet } from './DeleteRoomSheet';
import { RoomNameSheet } from './RoomNameSheet';

function RoomRow({ room, subtitle, isFirst, isLast, onMove, onEdit }) {
  const { tw } = useTheme();
  return (
    <View style={tw.style('flex-row items-center pr-1', !isFirst && 'border-t border-border')}>
      <ListRow title={room.name} subtitle={subtitle} style={tw`flex-1 pr-0`} />
      <IconButton
        icon="arrow-up"
        label={`Move ${room.name} up`}
        variant="plain"
        size={20}
        disabled={isFirst}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon="arrow-down"
        label={`Move ${room.name} down`}
        variant="plain"
        size={20}
        disabled={isLast}
        onPress={() => onMove(1)}
      />
      <IconButton
        icon="create-outline"
        label={`Edit ${room.name}`}
        variant="plain"
        tone="primary"
        onPress={onEdit}
      />
    </View>
  );
}

function OrderFooter({ order }) {
  return (
    <>
      <Notice message={order.errorMessage} />
      <Button label="Save order" pending={order.isSaving} onPress={order.saveOrder} />
      <Button label="Undo" variant="text" disabled={order.isSaving} onPress={order.discardOrder} />
    </>
  );
}

export function RoomsScreen() {
  const { convention } = useConvention();
  const order = useRoomOrder();
  const tables = useTables();
  const discardGuard = useDiscardGuard(order.isDirty);
  const [openSheet, setOpenSheet] = useState(null);
  const [selectedRoom, setSelectedRoom] = useState(null);

  const hasTableCounts = tables.status === 'ready' && !tables.isPartial;
  const tableCounts = countBy(listUncancelledTables(tables.tablesById), 'roomId');

  function showSheet(sheet, room) {
    setSelectedRoom(room);
    setOpenSheet(sheet);
  }

  function closeSheet() {
    setOpenSheet(null);
  }

  const selectedRoomId = selectedRoom?.id;
  const isFirstRoomSelected = selectedRoomId === order.rooms[0]?.id;
  const actions = [
    { label: 'Rename', icon: 'create-outline', onPress: () => setOpenSheet('name') },
    !isFirstRoomSelected && {
      label: 'Move to the top',
      icon: 'arrow-up',
      onPress: () => order.moveRoom(selectedRoomId, 0),
    },
    {
      label: 'Delete',
      icon: 'trash-outline',
      destructive: true,
      onPress: () => setOpenSheet('delete'),
    },
  ];

  return (
    <FormScreen
      title="Rooms"
      subtitle={convention.name}
      leading="back"
      discardGuard={discardGuard}
      footer={
        order.isDirty ? (
          <OrderFooter order={order} />
        ) : (
          <Button label="Add a room" icon="add" onPress={() => showSheet('name', null)} />
        )
      }
    >
      <AppText variant="caption" tone="muted">
        Attendees see the rooms in this order.
      </AppText>
      <Card padded={false}>
        {order.rooms.map((room, roomIndex) => (
          <RoomRow
            key={room.id}
            room={room}
            subtitle={hasTableCounts && formatCount(tableCounts[room.id] ?? 0, 'table')}
            isFirst={roomIndex === 0}
            isLast={roomIndex === order.rooms.length - 1}
            onMove={(offset) => order.moveRoom(room.id, roomIndex + offset)}
            onEdit={() => showSheet('actions', room)}
          />
        ))}
      </Card>
      <ActionSheet
        visible={openSheet === 'actions'}
        title={selectedRoom?.name}
        actions={actions}
        onClose={closeSheet}
      />
      <RoomNameSheet visible={openSheet === 'name'} room={selectedRoom} onClose={closeSheet} />
      <DeleteRoomSheet visible={openSheet === 'delete'} room={selectedRoom} onClose={closeSheet} />
    </FormScreen>
  );
}
