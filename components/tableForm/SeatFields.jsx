import { useWatch } from 'react-hook-form';
import { DURATION_STEP_MIN } from '../../domain/games';
import { LIMITS } from '../../domain/limits';
import { getPlayerCapacity } from '../../domain/seating';
import { formatCount } from '../../domain/text';
import { formatDuration } from '../../domain/timeFormat';
import { FieldRow } from '../ui/FieldRow';
import { FormField } from '../ui/FormField';
import { Stepper } from '../ui/Stepper';
import { SwitchField } from '../ui/SwitchField';

/** Calls `onEdit(name)` when the user changes the duration or the seats. */
export function SeatFields({ control, hasHost, isHost, onEdit }) {
  const [seats, hostPlays] = useWatch({ control, name: ['seats', 'hostPlays'] });
  const capacity = getPlayerCapacity({ seats, hostPlays });
  return (
    <>
      <FieldRow hasWideFirstField>
        <FormField
          as={Stepper}
          control={control}
          name="durationMin"
          label="Duration"
          {...LIMITS.durationMin}
          step={DURATION_STEP_MIN}
          formatValue={formatDuration}
          onChange={() => onEdit('durationMin')}
        />
        <FormField
          as={Stepper}
          control={control}
          name="seats"
          label="Seats"
          {...LIMITS.seats}
          onChange={() => onEdit('seats')}
        />
      </FieldRow>
      {hasHost && (
        <FormField
          as={SwitchField}
          control={control}
          name="hostPlays"
          label={isHost ? 'I’m playing too' : 'The host plays too'}
          hint={`Leaves ${capacity === 0 ? 'no seats' : formatCount(capacity, 'seat')} for others`}
        />
      )}
    </>
  );
}
