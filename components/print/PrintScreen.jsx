import { useState } from 'react';
import { getErrorMessage } from '../../constants/refusals';
import { useConvention } from '../../context/ConventionContext';
import { getNearestConventionDay, listConventionDays } from '../../domain/time';
import { formatDate } from '../../domain/timeFormat';
import { useConnection } from '../../hooks/useConnection';
import { useNow } from '../../hooks/useNow';
import { usePrintRoomSheets } from '../../hooks/usePrint';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { SelectField } from '../ui/SelectField';
import { PosterCard } from './PosterCard';
import { PrintCard } from './PrintCard';

export function PrintScreen() {
  const { convention, rooms } = useConvention();
  const { isOffline } = useConnection();
  const now = useNow();
  const { mutate: printSheets, reset, isPending, data, error } = usePrintRoomSheets();
  const [selection, setSelection] = useState({
    day: getNearestConventionDay(convention, now),
    roomId: null,
  });

  function updateSelection(changes) {
    reset();
    setSelection({ ...selection, ...changes });
  }

  const footer = (
    <>
      <Notice message={error && getErrorMessage(error)} />
      {data?.sheetCount === 0 && (
        <Notice tone="info" message="There are no tables to print. Try another day or room." />
      )}
      <Button
        icon="print-outline"
        label="Print room sheets"
        pending={isPending}
        disabledReason={isOffline && 'Connect to print the latest players.'}
        onPress={() => printSheets(selection)}
      />
    </>
  );

  return (
    <Screen title="Print" subtitle={convention.name} scroll footer={footer}>
      <PosterCard />
      <PrintCard
        icon="list-outline"
        title="Room sheets"
        description="Each table’s time, players and QR code, for the door of its room."
      >
        <SelectField
          label="Day"
          value={selection.day}
          options={listConventionDays(convention).map((day) => ({
            value: day,
            label: formatDate(day),
          }))}
          disabled={isPending}
          onChange={(day) => updateSelection({ day })}
        />
        <SelectField
          label="Room"
          value={selection.roomId}
          options={[
            { value: null, label: 'All rooms' },
            ...rooms.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          disabled={isPending}
          onChange={(roomId) => updateSelection({ roomId })}
        />
      </PrintCard>
    </Screen>
  );
}
