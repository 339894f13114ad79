import { useIsDeletingAccount } from '../../hooks/useDeleteAccount';
import { useProfileForm } from '../../hooks/useProfileForm';
import { useSignOut } from '../../hooks/useSignOut';
import { ProfileFields } from '../settings/ProfileFields';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { FormScreen } from '../ui/FormScreen';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { Wordmark } from '../ui/Wordmark';

export function ProfileSetupScreen() {
  const { control, submitForm, isPending, errorMessage } = useProfileForm();
  const signOutMutation = useSignOut();
  const isDeletingAccount = useIsDeletingAccount();

  // A deletion removes the profile, which opens this route, shortly before it signs the user out.
  if (isDeletingAccount) {
    return (
      <Screen title={<Wordmark />} leading="none">
        <EmptyState icon="trash-outline" title="Deleting your account…" />
      </Screen>
    );
  }

  return (
    <FormScreen
      title="Welcome to Tablecall"
      subtitle="Set up your profile"
      leading="none"
      footer={
        <>
          <Notice message={errorMessage} />
          <Button label="Continue" pending={isPending} onPress={() => submitForm()} />
        </>
      }
    >
      <ProfileFields control={control} />
      <Button
        label="Use another account"
        variant="text"
        pending={signOutMutation.isPending}
        onPress={() => signOutMutation.mutate()}
      />
    </FormScreen>
  );
}
