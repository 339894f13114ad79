import { View } from 'react-native';
import { useConnection } from '../../hooks/useConnection';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { useAnnouncement } from '../ui/useAnnouncement';

function StatusLine({ icon, tone, text }) {
  const { tw } = useTheme();
  useAnnouncement(text);
  return (
    <View style={tw`flex-row items-center justify-center gap-1.5`}>
      <Icon name={icon} size={18} tone={tone} />
      <AppText variant="bodyStrong" tone={tone} style={tw`shrink`}>
        {text}
      </AppText>
    </View>
  );
}

/** `reply` is the result of a sign-up or switch, or null for leaving. */
function describeReply(reply) {
  if (!reply) return 'You’ve left this table';
  return reply.kind === 'seated' ? 'You have a seat' : `You’re #${reply.position} in reserve`;
}

/** States where the user stands at a table. `request` is the result of `useSeatRequest`. */
export function SeatStatus({ entry, request }) {
  const { isOffline } = useConnection();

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
        title={describeReply(request.reply)}
        message="This screen will update once you’re back online."
      />
    );
  }
  if (!entry) return null;
  if (entry.role === 'seated') {
    return <StatusLine icon="checkmark-circle" tone="success" text="You have a seat." />;
  }

  const positionText = `You’re #${entry.position} in reserve.`;
  if (request.hasLostLastSeat) {
    return (
      <Notice tone="warning" title="Someone took the last seat first" message={positionText} />
    );
  }
  return <StatusLine icon="hourglass" tone="warning" text={positionText} />;
}
