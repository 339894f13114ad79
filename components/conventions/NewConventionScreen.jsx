import { useRouter } from 'expo-router';
import { useForm, useFormState } from 'react-hook-form';
import { newConventionSchema } from '../../domain/schemas/convention';
import { addDays, getCalendarDate, getConventionInterval } from '../../domain/time';
import { useClientId } from '../../hooks/useClientId';
import { useCreateConvention } from '../../hooks/useCreateConvention';
import { useNow } from '../../hooks/useNow';
import { usePhoneTimeSettings } from '../../hooks/useTimeFormatter';
import { createFormResolver } from '../../utils/formResolver';
import { FormField } from '../ui/FormField';
import { FormScreen } from '../ui/FormScreen';
import { SectionHeader } from '../ui/SectionHeader';
import { useDiscardGuard } from '../ui/useDiscardGuard';
import { ConventionFields } from './ConventionFields';
import { ConventionFormFooter } from './ConventionFormFooter';
import { RoomNamesField } from './RoomNamesField';

const DEFAULT_DAY_COUNT = 3;

const resolveSchema = createFormResolver(newConventionSchema);

function resolveForm(values, ...parameters) {
  const roomNames = values.roomNames.filter((name) => name.trim() !== '');
  return resolveSchema({ ...values, roomNames }, ...parameters);
}

function getDefaultValues(now, timezone) {
  const startDate = getCalendarDate(now, timezone);
  const days = { startDate, endDate: addDays(startDate, DEFAULT_DAY_COUNT - 1), timezone };
  return {
    ...days,
    name: '',
    signupOpensAt: now,
    signupClosesAt: getConventionInterval(days).endAt,
    roomNames: ['Main Hall'],
  };
}

export function NewConventionScreen() {
  const router = useRouter();
  const now = useNow();
  const { timezone } = usePhoneTimeSettings();
  const conventionId = useClientId();
  const createConvention = useCreateConvention(conventionId);
  const form = useForm({ resolver: resolveForm, defaultValues: getDefaultValues(now, timezone) });
  const { isDirty } = useFormState({ control: form.control });
  const discardGuard = useDiscardGuard(isDirty);

  function handleCreated() {
    discardGuard.allowRemoval();
    router.replace(`/conventions/${conventionId}/tables`);
  }

  function handleCreate(values) {
    createConvention.mutate(values, { onSuccess: handleCreated });
  }

  return (
    <FormScreen
      title="New convention"
      subtitle="You’ll be its organizer"
      discardGuard={discardGuard}
      footer={
        <ConventionFormFooter
          form={form}
          label="Create convention"
          mutation={createConvention}
          onSubmit={handleCreate}
        />
      }
    >
      <ConventionFields form={form} minDate={addDays(getCalendarDate(now, timezone), -1)} />
      <SectionHeader title="Rooms" />
      <FormField
        as={RoomNamesField}
        control={form.control}
        name="roomNames"
        disabled={createConvention.mayExist}
      />
    </FormScreen>
  );
}
