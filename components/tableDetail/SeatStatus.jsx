import { View } from 'react-native';
import { useConnection } from '../../hooks/useConnection';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { useChangeAnnouncement } from '../ui/useChangeAnnouncement';

function StatusLine({ icon, tone, text }) {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row items-center justify-center gap-1.5`}>
      <Icon name={icon} size={18} tone={tone} />
      <AppText variant="bodyStrong" tone={tone} style={tw`shrink`}>
        {text}
      </AppText>
    </View>
  );
}

/** `signup` is `{ kind, position }`, or absent for a user who has left the table. */
function describeSignup(signup) {
  if (!signup) return 'You’re no longer signed up';
  return signup.kind === 'seated' ? 'You have a seat' : `You’re #${signup.position} in reserve`;
}

/** Shows and announces the user's signup at a table. `request` is the result of `useSeatRequest`. */
export function SeatStatus({ entry, request }) {
  const { isOffline } = useConnection();
  const statusText = `${describeSignup(entry && { kind: entry.role, position: entry.position })}.`;
  const showsLostSeatNotice = entry?.role === 'reserve' && request.hasLostLastSeat;
  // A Notice announces its own text.
  useChangeAnnouncement(statusText, showsLostSeatNotice ? null : statusText);

  if (request.status === 'unanswered') {
    const currentState = entry ? 'you’re still signed up' : 'you’re not signed up';
    return (
      <Notice
        tone="warning"
        title="We didn’t get an answer"
        message={
          isOffline
            ? 'You’ll see here whether it went through once you’re back online.'
            : `So far ${currentState}. It’s safe to try again.`
        }
      />
    );
  }
  if (request.status === 'accepted' && isOffline) {
    return (
      <Notice
        tone="info"
        title={describeSignup(request.reply)}
        message="This screen will update once you’re back online."
      />
    );
  }
  if (!entry) return null;
  if (entry.role === 'seated') {
    return <StatusLine icon="checkmark-circle" tone="success" text={statusText} />;
  }
  if (showsLostSeatNotice) {
    return <Notice tone="warning" title="Someone took the last seat first" message={statusText} />;
  }
  return <StatusLine icon="hourglass" tone="warning" text={statusText} />;
}
