import { useProfileForm } from '../../hooks/useProfileForm';
import { useIsSigningOut, useSignOut } from '../../hooks/useSignOut';
import { ProfileFields } from '../settings/ProfileFields';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { FormScreen } from '../ui/FormScreen';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { Wordmark } from '../ui/Wordmark';

export function ProfileSetupScreen() {
  const { control, submitForm, isPending, errorMessage } = useProfileForm();
  const { mutate: signOut } = useSignOut();
  const isSigningOut = useIsSigningOut();

  // An account deletion also opens this route, between the profile's removal and the sign-out.
  if (isSigningOut) {
    return (
      <Screen title={<Wordmark />} leading="none">
        <EmptyState icon="log-out-outline" title="Signing out…" />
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
      <Button label="Use another account" variant="text" onPress={() => signOut()} />
    </FormScreen>
  );
}
