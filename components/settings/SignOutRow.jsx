import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { formatCount } from '../../domain/text';
import { useConnection } from '../../hooks/useConnection';
import { useUnsentCount } from '../../hooks/useOutbox';
import { useSignOut } from '../../hooks/useSignOut';
import { useTheme } from '../../hooks/useTheme';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ListRow } from '../ui/ListRow';

/** Signs out at once, and asks first only when that would lose something. */
export function SignOutRow() {
  const { tw, colors } = useTheme();
  const unsentCount = useUnsentCount();
  const { isOffline } = useConnection();
  const { mutate: signOut, isPending } = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);

  const warnings = [
    unsentCount > 0 &&
      `You have ${formatCount(unsentCount, 'unsent message or post', 'unsent messages or posts')}. Signing out discards what hasn’t been sent.`,
    isOffline && 'You’re offline, so you won’t see your schedule until you can sign in again.',
  ].filter(Boolean);

  return (
    <>
      <ListRow
        icon="log-out-outline"
        title={isPending ? 'Signing out…' : 'Sign out'}
        trailing={isPending ? <ActivityIndicator color={colors.primary} /> : null}
        aria-busy={isPending}
        disabled={isPending}
        style={tw`opacity-100`}
        onPress={() => (warnings.length > 0 ? setIsConfirming(true) : signOut())}
      />
      <ConfirmSheet
        visible={isConfirming}
        title="Sign out?"
        message={warnings.join('\n\n')}
        confirmLabel="Sign out anyway"
        cancelLabel="Stay signed in"
        destructive
        pending={isPending}
        onConfirm={signOut}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
