import { View } from 'react-native';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';

/** A QueryState for one section of a screen. `subject` names its content, as in "the players". */
export function SectionQueryState({ query, subject, skeleton, children }) {
  if (query.status === 'loading') {
    return (
      <View accessible accessibilityRole="progressbar" accessibilityLabel={`Loading ${subject}`}>
        {skeleton}
      </View>
    );
  }
  if (query.status === 'offline') {
    return <AppText tone="muted">{`You’ll see ${subject} once you’re online.`}</AppText>;
  }
  if (query.status === 'error') {
    const action = { label: 'Try again', onPress: () => query.retry() };
    return <Notice tone="neutral" message={`Couldn’t load ${subject}.`} action={action} />;
  }
  return children;
}
