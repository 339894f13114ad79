import { FlashList } from '@shopify/flash-list';
import groupBy from 'lodash/groupBy';
import { INBOX_LENGTH } from '../../firebase/notificationQueries';
import { useInbox } from '../../hooks/useInbox';
import { useNow } from '../../hooks/useNow';
import { useTheme } from '../../hooks/useTheme';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { AppText } from '../ui/AppText';
import { EmptyState } from '../ui/EmptyState';
import { QueryState } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { SectionHeader } from '../ui/SectionHeader';
import { SkeletonList } from '../ui/Skeleton';
import { useBottomInset } from '../ui/useBottomInset';
import { InboxRow } from './InboxRow';
import { PermissionNotice } from './PermissionNotice';

function InboxList({ notifications, newIds }) {
  const { tw } = useTheme();
  const bottomInset = useBottomInset();
  const now = useNow();
  const { formatDay } = useTimeFormatter();
  const notificationsByDay = groupBy(notifications, ({ sentAt }) => formatDay(sentAt, now));
  const items = Object.entries(notificationsByDay).flatMap(([dayLabel, dayNotifications]) => [
    { key: dayLabel, dayLabel },
    ...dayNotifications.map((notification) => ({
      key: notification.id,
      notification,
      isNew: newIds.includes(notification.id),
    })),
  ]);

  return (
    <FlashList
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ dayLabel }) => (dayLabel ? 'day' : 'notification')}
      renderItem={({ item: { dayLabel, notification, isNew } }) =>
        dayLabel ? (
          <SectionHeader title={dayLabel} style={tw`pb-2.5`} />
        ) : (
          <InboxRow notification={notification} isNew={isNew} />
        )
      }
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: 80 }}
      ListHeaderComponent={<PermissionNotice style={tw`mb-2 mt-1`} />}
      ListFooterComponent={
        notifications.length === INBOX_LENGTH && (
          <AppText variant="caption" tone="muted" style={tw`pt-2 text-center`}>
            The inbox shows your latest {INBOX_LENGTH} notifications.
          </AppText>
        )
      }
      contentContainerStyle={{ ...tw`px-4 pt-3`, paddingBottom: bottomInset + 16 }}
    />
  );
}

export function InboxScreen() {
  const { tw } = useTheme();
  const inbox = useInbox();

  return (
    <Screen title="Inbox" subtitle="News about your games">
      <QueryState query={inbox} skeleton={<SkeletonList imageSize={44} imageRadius={22} />}>
        {(notifications) =>
          notifications.length > 0 ? (
            <InboxList notifications={notifications} newIds={inbox.newIds} />
          ) : (
            <EmptyState
              icon="notifications-outline"
              title="Nothing new yet"
              message="When you get a seat, a game moves or someone replies, you’ll see it here."
            >
              <PermissionNotice style={tw`mt-4 self-stretch`} />
            </EmptyState>
          )
        }
      </QueryState>
    </Screen>
  );
}
