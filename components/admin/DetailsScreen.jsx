import { useRouter } from 'expo-router';
import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';
import { useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useConvention } from '../../context/ConventionContext';
import { conventionDetailsSchema } from '../../domain/schemas/convention';
import { useCallable } from '../../hooks/useCallable';
import { createFormResolver } from '../../utils/formResolver';
import { ConventionFields } from '../conventions/ConventionFields';
import { ConventionFormFooter } from '../conventions/ConventionFormFooter';
import { JoinCodeField } from '../conventions/JoinCodeField';
import { Card } from '../ui/Card';
import { FormField } from '../ui/FormField';
import { FormScreen } from '../ui/FormScreen';
import { SectionHeader } from '../ui/SectionHeader';
import { useDiscardGuard } from '../ui/useDiscardGuard';

const resolveForm = createFormResolver(conventionDetailsSchema);

export function DetailsScreen() {
  const router = useRouter();
  const { convention } = useConvention();
  const updateConvention = useCallable('updateConvention');
  const [initialValues] = useState(() =>
    pick(convention, Object.keys(conventionDetailsSchema.shape)),
  );
  const form = useForm({ resolver: resolveForm, defaultValues: initialValues });
  const { isDirty } = useFormState({ control: form.control });
  const discardGuard = useDiscardGuard(isDirty);

  function handleSaved() {
    discardGuard.allowRemoval();
    router.dismissTo(`/conventions/${convention.id}/admin`);
  }

  // Sending only the changes keeps what another organizer has saved meanwhile. The fields of a
  // failed attempt count as changed, because a call without a reply may have committed.
  function handleSave(values) {
    const previousAttempt = updateConvention.variables ?? {};
    const changes = pickBy(
      values,
      (value, name) => value !== initialValues[name] || name in previousAttempt,
    );
    updateConvention.mutate(
      { ...changes, conventionId: convention.id },
      { onSuccess: handleSaved },
    );
  }

  return (
    <FormScreen
      title="Details and sign-up"
      subtitle={convention.name}
      discardGuard={discardGuard}
      footer={
        <ConventionFormFooter
          form={form}
          label="Save changes"
          mutation={updateConvention}
          onSubmit={handleSave}
        />
      }
    >
      <ConventionFields form={form} />
      <SectionHeader title="Joining" />
      <Card>
        <FormField
          as={JoinCodeField}
          control={form.control}
          name="joinCode"
          label="Join code"
          hint="If you change it, the old code stops working, on posters and in links too. Members stay."
          returnKeyType="done"
        />
      </Card>
    </FormScreen>
  );
}
