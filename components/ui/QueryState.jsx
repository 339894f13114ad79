import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { EmptyState } from './EmptyState';
import { SkeletonList } from './Skeleton';
import { useAnnouncement } from './useAnnouncement';

const ERROR_TITLE = 'Couldn’t load this';

/**
 * Renders `children` once `query.status` is "ready". Pass a function as `children` when the
 * content cannot be evaluated without `query.data`. `inline` and `contentStyle` go to EmptyState.
 */
export function QueryState({ query, skeleton, inline = false, contentStyle, children }) {
  const { tw } = useTheme();
  useAnnouncement(query.status === 'error' ? ERROR_TITLE : null);

  if (query.status === 'loading') {
    return (
      <View
        accessible
        accessibilityRole="progressbar"
        accessibilityLabel="Loading"
        style={!inline && tw`flex-1 overflow-hidden p-4`}
      >
        {skeleton ?? <SkeletonList />}
      </View>
    );
  }
  if (query.status === 'offline') {
    return (
      <EmptyState
        inline={inline}
        contentStyle={contentStyle}
        icon="cloud-offline-outline"
        tone="warning"
        title="Not downloaded yet"
        message="It will load once you’re online."
      />
    );
  }
  if (query.status === 'error') {
    return (
      <EmptyState
        inline={inline}
        contentStyle={contentStyle}
        icon="alert-circle-outline"
        tone="danger"
        title={ERROR_TITLE}
        message="Check your connection and try again."
        action={{ label: 'Try again', onPress: () => query.retry() }}
      />
    );
  }
  return typeof children === 'function' ? children(query.data) : children;
}
