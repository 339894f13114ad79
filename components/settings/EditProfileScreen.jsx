import { useRouter } from 'expo-router';
import { useFormState } from 'react-hook-form';
import { useProfileForm } from '../../hooks/useProfileForm';
import { Button } from '../ui/Button';
import { FormScreen } from '../ui/FormScreen';
import { Notice } from '../ui/Notice';
import { useDiscardGuard } from '../ui/useDiscardGuard';
import { ProfileFields } from './ProfileFields';

export function EditProfileScreen() {
  const router = useRouter();
  const { control, submitForm, isPending, errorMessage } = useProfileForm();
  const { isDirty } = useFormState({ control });
  const discardGuard = useDiscardGuard(isDirty);

  function handleSaved() {
    discardGuard.allowRemoval();
    router.dismissTo('/settings');
  }

  return (
    <FormScreen
      title="Edit profile"
      discardGuard={discardGuard}
      footer={
        <>
          <Notice message={errorMessage} />
          <Button
            label="Save changes"
            pending={isPending}
            onPress={() => submitForm(handleSaved)}
          />
        </>
      }
    >
      <ProfileFields control={control} />
    </FormScreen>
  );
}
