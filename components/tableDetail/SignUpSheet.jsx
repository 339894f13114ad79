import { View } from 'react-native';
import { getErrorMessage } from '../../constants/refusals';
import { useConvention } from '../../context/ConventionContext';
import { shortenTitle } from '../../domain/games';
import { getRoomName } from '../../domain/rooms';
import { findOverlappingEntries } from '../../domain/schedule';
import { getFreeSeatCount, getTableEndAt } from '../../domain/tableState';
import { useNow } from '../../hooks/useNow';
import { useSchedule } from '../../hooks/useSchedule';
import { useTheme } from '../../hooks/useTheme';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { AppText } from '../ui/AppText';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { OverlapNotice } from './OverlapNotice';

const MAX_SWITCH_COUNT = 2;

function getConfirmLabel(offersSeat, hasOverlap) {
  if (!offersSeat) return 'Join the reserve';
  return hasOverlap ? 'Sign up anyway' : 'Take the seat';
}

function getRefusalText(error) {
  const message = getErrorMessage(error);
  return error.reason === 'table-full' ? `${message} You keep your other seat.` : message;
}

/** `request` is the result of `useSeatRequest`. */
export function SignUpSheet({ table, request, disabledReason, visible }) {
  const { tw } = useTheme();
  const { rooms } = useConvention();
  const { formatStartDay, formatTimeRange } = useTimeFormatter();
  const now = useNow();
  const overlappingEntries = findOverlappingEntries(useSchedule().entries, table);
  const { isSending, sentRequest, error } = request;

  // The user's own sign-up can fill the table before the sheet closes.
  const offersSeat = isSending ? sentRequest.expectsSeat : getFreeSeatCount(table) > 0;
  const switchableTables = overlappingEntries
    .filter((entry) => offersSeat && entry.role === 'seated' && now < entry.table.startAt)
    .slice(0, MAX_SWITCH_COUNT)
    .map((entry) => entry.table);
  const roomName = getRoomName(rooms, table.roomId);
  const timeText = `${formatStartDay(table.startAt, now)}, ${formatTimeRange(table.startAt, getTableEndAt(table))}`;

  function getProgressProps(fromTableId) {
    const pending = isSending && sentRequest.data.fromTableId === fromTableId;
    return { pending, disabled: isSending ? !pending : Boolean(disabledReason) };
  }

  function handleClose() {
    if (!isSending) request.closeConfirmation();
  }

  return (
    <BottomSheet
      visible={visible}
      onClose={handleClose}
      title={`${offersSeat ? 'Take a seat at' : 'Join the reserve for'} ${table.gameTitle}?`}
      subtitle={[timeText, roomName].filter(Boolean).join(' · ')}
    >
      {!offersSeat && (
        <AppText tone="muted">
          The table is full. If a seat frees up, the first in reserve gets it and is told at once.
        </AppText>
      )}
      <OverlapNotice entries={overlappingEntries} />
      {/* The buttons scroll: with large text, four of them would not fit a fixed footer. */}
      <View style={tw`gap-2`}>
        <Notice message={error && getRefusalText(error)} />
        <Button
          label={getConfirmLabel(offersSeat, overlappingEntries.length > 0)}
          disabledReason={disabledReason}
          onPress={() => request.signUp(offersSeat)}
          {...getProgressProps(undefined)}
        />
        {switchableTables.map(({ id, gameTitle }) => (
          <Button
            key={id}
            variant="secondary"
            label={`Leave ${shortenTitle(gameTitle)} and take this seat`}
            onPress={() => request.switchFromTable(id)}
            {...getProgressProps(id)}
          />
        ))}
        <Button
          label="Not now"
          variant={switchableTables.length > 0 ? 'text' : 'secondary'}
          disabled={isSending}
          onPress={handleClose}
        />
      </View>
    </BottomSheet>
  );
}
