import { useRouter } from 'expo-router';
import { InboxButton } from '../notifications/InboxButton';
import { Screen } from '../ui/Screen';
import { ConventionMenu } from './ConventionMenu';

/** The Screen of a convention's tab. It takes every Screen prop except `actions` and `onBack`. */
export function ConventionTabScreen(screenProps) {
  const router = useRouter();
  return (
    <Screen
      {...screenProps}
      onBack={() => router.dismissTo('/conventions')}
      actions={
        <>
          <InboxButton />
          <ConventionMenu />
        </>
      }
    />
  );
}
