import range from 'lodash/range';
import { View } from 'react-native';
import { useConvention } from '../../context/ConventionContext';
import { getWeightLabel } from '../../domain/games';
import { LIMITS } from '../../domain/limits';
import { getStartBounds } from '../../domain/tableFilter';
import { formatCount } from '../../domain/text';
import { addDays, DAY_START_MINUTE, listConventionDays } from '../../domain/time';
import { formatDate } from '../../domain/timeFormat';
import { useTheme } from '../../hooks/useTheme';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Field } from '../ui/Field';
import { FieldRow } from '../ui/FieldRow';
import { SelectField } from '../ui/SelectField';
import { SwitchField } from '../ui/SwitchField';
import { TimeField } from '../ui/TimeField';

const FREE_SEAT_COUNTS = [0, 1, 2, 3, 4];

const WEIGHT_OPTIONS = range(LIMITS.weight.min, LIMITS.weight.max + 1).map((weight) => ({
  value: weight,
  label: `${weight} · ${getWeightLabel(weight)}`,
}));

/** A time before 05:00 falls on the date after the convention day. */
function getDateHint(day, minuteOfDay) {
  if (minuteOfDay === null || minuteOfDay >= DAY_START_MINUTE) return undefined;
  return day === null ? 'After midnight' : formatDate(addDays(day, 1));
}

function StartTimeFields({ filter, onChange }) {
  const { earliest, latest } = getStartBounds(filter);
  return (
    <FieldRow>
      <TimeField
        label="Starts from"
        placeholder="Any time"
        clearable
        hint={getDateHint(filter.day, filter.earliestStartMinute)}
        value={filter.earliestStartMinute}
        onChange={(earliestStartMinute) => onChange({ earliestStartMinute })}
      />
      <TimeField
        label="Starts by"
        placeholder="Any time"
        clearable
        initialValue={filter.earliestStartMinute ?? undefined}
        hint={getDateHint(filter.day, filter.latestStartMinute)}
        error={latest < earliest ? 'Choose a later time.' : undefined}
        value={filter.latestStartMinute}
        onChange={(latestStartMinute) => onChange({ latestStartMinute })}
      />
    </FieldRow>
  );
}

/** Weights are decimals, so the bounds stay at least 1 apart: "2 to 2" would match almost nothing. */
function WeightFields({ filter, onChange }) {
  return (
    <FieldRow>
      <SelectField
        label="Weight from"
        options={WEIGHT_OPTIONS.slice(0, -1)}
        value={filter.minWeight}
        onChange={(minWeight) =>
          onChange({ minWeight, maxWeight: Math.max(minWeight + 1, filter.maxWeight) })
        }
      />
      <SelectField
        label="Weight to"
        options={WEIGHT_OPTIONS.slice(1)}
        value={filter.maxWeight}
        onChange={(maxWeight) =>
          onChange({ maxWeight, minWeight: Math.min(maxWeight - 1, filter.minWeight) })
        }
      />
    </FieldRow>
  );
}

function getCloseLabel(tableCount) {
  if (tableCount === null) return 'Done';
  return tableCount > 0 ? `Show ${formatCount(tableCount, 'table')}` : 'No tables match';
}

/** Changes apply at once. `tableCount` is the live result, or null while that is unknown. */
export function TableFilterSheet({ visible, filter, tableCount, onChange, onReset, onClose }) {
  const { tw } = useTheme();
  const { convention, rooms } = useConvention();
  const dayOptions = listConventionDays(convention).map((day) => ({
    value: day,
    label: formatDate(day),
  }));
  const roomOptions = rooms.map((room) => ({ value: room.id, label: room.name }));

  return (
    <BottomSheet
      visible={visible}
      title="Filter tables"
      headerAction={
        <Button label="Reset" variant="text" onPress={onReset} style={tw`-my-2 -mr-2`} />
      }
      onClose={onClose}
      footer={
        <Button
          label={getCloseLabel(tableCount)}
          variant={tableCount === 0 ? 'secondary' : 'primary'}
          onPress={onClose}
        />
      }
    >
      <FieldRow>
        <SelectField
          label="Day"
          options={[{ value: null, label: 'All days' }, ...dayOptions]}
          value={filter.day}
          onChange={(day) => onChange({ day })}
        />
        <SelectField
          label="Room"
          options={[{ value: null, label: 'All rooms' }, ...roomOptions]}
          value={filter.roomId}
          onChange={(roomId) => onChange({ roomId })}
        />
      </FieldRow>
      <StartTimeFields filter={filter} onChange={onChange} />
      <WeightFields filter={filter} onChange={onChange} />
      <Field label="Free seats">
        <View style={tw`-my-1 flex-row flex-wrap gap-x-1.5`}>
          {FREE_SEAT_COUNTS.map((seatCount) => (
            <Chip
              key={seatCount}
              label={seatCount === 0 ? 'Any' : `${seatCount}+`}
              accessibilityHint="Free seats"
              selected={seatCount === filter.minFreeSeatCount}
              onPress={() => onChange({ minFreeSeatCount: seatCount })}
            />
          ))}
        </View>
      </Field>
      <SwitchField
        label="Fits my schedule"
        hint="No overlap with your games"
        value={filter.fitsSchedule}
        onChange={(fitsSchedule) => onChange({ fitsSchedule })}
      />
    </BottomSheet>
  );
}
