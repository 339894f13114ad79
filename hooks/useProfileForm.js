import { useForm } from 'react-hook-form';
import { profileSchema } from '../domain/schemas/profile';
import { saveProfile } from '../firebase/profileWrites';
import { createFormResolver } from '../utils/formResolver';
import { useProfile } from './useProfile';
import { useProfileMutation } from './useProfileMutation';

/** The form that creates the profile or edits it. `submitForm(onSaved)` validates and saves. */
export function useProfileForm() {
  const { data: profile } = useProfile();
  const { control, handleSubmit } = useForm({
    resolver: createFormResolver(profileSchema),
    defaultValues: {
      displayName: profile?.displayName ?? '',
      contactNote: profile?.contactNote ?? '',
    },
  });
  const { mutate, isPending, errorMessage } = useProfileMutation(saveProfile);

  function submitForm(onSaved) {
    return handleSubmit((fields) => mutate(fields, { onSuccess: onSaved }))();
  }

  return { control, submitForm, isPending, errorMessage };
}
