import { useFormState, useWatch } from 'react-hook-form';
import { LIMITS } from '../../domain/limits';
import { getConventionInterval } from '../../domain/time';
import { DateRangeField } from '../ui/DateRangeField';
import { FormField } from '../ui/FormField';
import { SectionHeader } from '../ui/SectionHeader';
import { TextField } from '../ui/TextField';
import { InstantField } from './InstantField';
import { TimezoneField } from './TimezoneField';

/** The fields of `conventionSchema`, bound to `form`, the result of `useForm`. */
export function ConventionFields({ form, minDate }) {
  const { control, setValue, trigger } = form;
  const { errors } = useFormState({ control });
  const [startDate, endDate, timezone, signupClosesAt] = useWatch({
    control,
    name: ['startDate', 'endDate', 'timezone', 'signupClosesAt'],
  });
  const interval = getConventionInterval({ startDate, endDate, timezone });
  const closesWithConvention = signupClosesAt === interval.endAt;

  function setField(name, value) {
    setValue(name, value, { shouldDirty: true, shouldValidate: true });
  }

  /** A closing time at the end of the last day moves with it; any other stays as it was chosen. */
  function handleIntervalChange(changes) {
    Object.entries(changes).forEach(([name, value]) => setField(name, value));
    if (closesWithConvention) {
      const { endAt } = getConventionInterval({ startDate, endDate, timezone, ...changes });
      setField('signupClosesAt', endAt);
    }
  }

  return (
    <>
      <FormField
        as={TextField}
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <DateRangeField
        label="Dates"
        hint={`Up to ${LIMITS.conventionDayCount} days.`}
        error={(errors.startDate ?? errors.endDate)?.message}
        value={{ startDate, endDate }}
        minDate={minDate}
        onChange={handleIntervalChange}
      />
      <TimezoneField
        label="Time zone"
        hint="Everyone sees times in this zone."
        error={errors.timezone?.message}
        value={timezone}
        instant={interval.startAt}
        onChange={(newTimezone) => handleIntervalChange({ timezone: newTimezone })}
      />
      <SectionHeader title="Sign-up" />
      <FormField
        as={InstantField}
        control={control}
        name="signupOpensAt"
        dateLabel="Opens on"
        timeLabel="Opens at"
        timezone={timezone}
        onChange={() => trigger('signupClosesAt')}
      />
      <FormField
        as={InstantField}
        control={control}
        name="signupClosesAt"
        dateLabel="Closes on"
        timeLabel="Closes at"
        hint={
          closesWithConvention
            ? 'That’s when the last day ends, early the next morning.'
            : 'After this, nobody can sign up for a table or leave one.'
        }
        timezone={timezone}
      />
    </>
  );
}
