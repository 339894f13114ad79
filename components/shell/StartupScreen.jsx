import { useSession } from '../../context/SessionContext';
import { Button } from '../ui/Button';
import { QueryState } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { Wordmark } from '../ui/Wordmark';

/** Shows between sign-in and the first reply for `profile`, the only wait that has no cache. */
export function StartupScreen({ profile }) {
  const { signOut } = useSession();
  const isUnavailable = profile.status !== 'loading';
  return (
    <Screen
      title={<Wordmark />}
      leading="none"
      footer={isUnavailable && <Button label="Sign out" variant="secondary" onPress={signOut} />}
    >
      <QueryState query={profile} />
    </Screen>
  );
}
