import { useRouter } from 'expo-router';
import { View } from 'react-native';
import { getErrorMessage } from '../../constants/refusals';
import { useSignIn } from '../../hooks/useSignIn';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Touchable } from '../ui/Touchable';

const START_ACTION = { label: 'Sign in or create an account' };
const PENDING_ACTION = { label: 'Signing in…', pending: true };
const RETRY_ACTION = { label: 'Try again' };

const ACTIONS_BY_STATUS = {
  idle: START_ACTION,
  pending: PENDING_ACTION,
  slow: PENDING_ACTION,
  cancelled: RETRY_ACTION,
  failed: RETRY_ACTION,
};

export function SignInPanel() {
  const { tw } = useTheme();
  const router = useRouter();
  const { status, error, continueSignIn } = useSignIn();

  return (
    <View style={tw`gap-3`}>
      {status === 'slow' && (
        <Notice
          tone="warning"
          icon="hourglass"
          message="This is taking longer than usual."
          action={{ ...RETRY_ACTION, onPress: continueSignIn }}
        />
      )}
      {status === 'cancelled' && (
        <Notice
          tone="info"
          title="You’re not signed in yet"
          message="If you asked for an e-mail link, open it on this phone."
        />
      )}
      {status === 'failed' && <Notice message={getErrorMessage(error)} />}
      <Button {...ACTIONS_BY_STATUS[status]} onPress={continueSignIn} />
      <Touchable
        accessibilityRole="link"
        style={tw`min-h-11 justify-center`}
        onPress={() => router.push('/community-rules')}
      >
        <AppText variant="caption" tone="muted" style={tw`text-center`}>
          No password needed.{'\n'}By continuing you accept the{' '}
          <AppText variant="label" tone="primary">
            community{'\u00a0'}rules
          </AppText>
          .
        </AppText>
      </Touchable>
    </View>
  );
}
