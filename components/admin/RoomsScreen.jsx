import countBy from 'lodash/countBy';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useConvention } from '../../context/ConventionContext';
import { listUncancelledTables } from '../../domain/overview';
import { formatCount } from '../../domain/text';
import { useRoomOrder } from '../../hooks/useRoomOrder';
import { useTables } from '../../hooks/useTables';
import { ActionSheet } from '../ui/ActionSheet';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FormScreen } from '../ui/FormScreen';
import { Notice } from '../ui/Notice';
import { useDiscardGuard } from '../ui/useDiscardGuard';
import { DeleteRoomSheet } from './DeleteRoomSheet';
import { RoomNameSheet } from './RoomNameSheet';
import { RoomRow } from './RoomRow';

function OrderFooter({ order }) {
  return (
    <>
      <Notice message={order.errorMessage} />
      <Button label="Save order" pending={order.isSaving} onPress={order.saveOrder} />
      <Button
        label="Discard changes"
        variant="text"
        disabled={order.isSaving}
        onPress={order.discardOrder}
      />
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

  function handleMove(room, index) {
    order.moveRoom(room.id, index);
    AccessibilityInfo.announceForAccessibility(
      `${room.name} is now number ${index + 1} of ${order.rooms.length}`,
    );
  }

  const isFirstRoomSelected = selectedRoom?.id === order.rooms[0]?.id;
  const actions = [
    { label: 'Rename', icon: 'create-outline', onPress: () => setOpenSheet('name') },
    !isFirstRoomSelected && {
      label: 'Move to the top',
      icon: 'arrow-up',
      onPress: () => handleMove(selectedRoom, 0),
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
        Everyone sees the rooms in this order.
      </AppText>
      <Card padded={false}>
        {order.rooms.map((room, roomIndex) => (
          <RoomRow
            key={room.id}
            room={room}
            subtitle={hasTableCounts && formatCount(tableCounts[room.id] ?? 0, 'table')}
            isFirst={roomIndex === 0}
            isLast={roomIndex === order.rooms.length - 1}
            onMove={(offset) => handleMove(room, roomIndex + offset)}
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
