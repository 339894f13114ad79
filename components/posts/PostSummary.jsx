import { View } from 'react-native';
import { useSession } from '../../context/SessionContext';
import { getPostTitle } from '../../domain/posts';
import { useAuthorName } from '../../hooks/useAuthorName';
import { useMember } from '../../hooks/useMember';
import { useNow } from '../../hooks/useNow';
import { useTheme } from '../../hooks/useTheme';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { useIsLargeText } from '../ui/useIsLargeText';

function formatPostWindow({ fromAt, toAt }, formatter, now) {
  if (fromAt <= now && now < toAt) {
    return `Now until ${formatter.formatTime(toAt)} ${formatter.formatDateOffset(now, toAt)}`.trim();
  }
  return `${formatter.formatStartDay(fromAt, now)} ${formatter.formatTimeRange(fromAt, toAt)}`;
}

/** Shows the game, author and time window of `post`, followed by `trailing`. */
export function PostSummary({ post, titleLineCount, trailing }) {
  const { tw } = useTheme();
  const { userId } = useSession();
  const author = useMember(post.userId);
  const authorName = useAuthorName(post.userId);
  const formatter = useTimeFormatter();
  const now = useNow();
  const isLargeText = useIsLargeText();

  return (
    <View style={tw`flex-row items-start gap-2.5`}>
      {!isLargeText && <Avatar name={author?.displayName} />}
      <View accessible style={tw`flex-1`}>
        <AppText variant="heading" numberOfLines={titleLineCount}>
          {getPostTitle(post)}
        </AppText>
        <View style={tw`flex-row flex-wrap gap-x-2`}>
          <AppText variant="label" tone="muted" numberOfLines={1} style={tw`max-w-full`}>
            {post.userId === userId ? 'You' : authorName}
          </AppText>
          <AppText variant="caption" tone="muted" style={tw`max-w-full`}>
            {formatPostWindow(post, formatter, now)}
          </AppText>
        </View>
      </View>
      {trailing}
    </View>
  );
}
