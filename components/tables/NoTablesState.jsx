import { useKeyboardState } from 'react-native-keyboard-controller';
import { countActiveCriteria } from '../../domain/tableFilter';
import { formatCount } from '../../domain/text';
import { useTheme } from '../../hooks/useTheme';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

/** Explains an empty result. `children` are further actions. */
export function NoTablesState({
  filter,
  hasTables,
  hasEnded,
  otherDayCount,
  onChange,
  onReset,
  onCreateTable,
  children,
}) {
  const { tw } = useTheme();
  // The search field's keyboard would cover the actions of centred content.
  const isKeyboardVisible = useKeyboardState((keyboardState) => keyboardState.isVisible);
  const isNarrowed = filter.searchText.trim() !== '' || countActiveCriteria(filter) > 0;

  function getContent() {
    if (hasTables && isNarrowed) {
      return {
        icon: 'search-outline',
        title: 'No tables match',
        message:
          otherDayCount > 0
            ? 'Try another day or fewer filters.'
            : 'Try another game or fewer filters.',
        action: { label: 'Clear filters', onPress: onReset },
      };
    }
    if (hasEnded) return { icon: 'flag-outline', title: 'This convention has ended' };
    return {
      icon: 'dice-outline',
      title: hasTables ? 'Nothing coming up' : 'No tables yet',
      message: hasTables ? 'Open a table and others can join you.' : 'Be the first to host a game.',
      action: { label: 'Open a table', onPress: onCreateTable },
    };
  }

  const { action: defaultAction, ...content } = getContent();
  const otherDaysAction = otherDayCount > 0 && {
    label: `Show ${formatCount(otherDayCount, 'table')} on other days`,
    onPress: () => onChange({ day: null }),
  };

  return (
    <EmptyState
      {...content}
      action={otherDaysAction || defaultAction}
      contentStyle={isKeyboardVisible && tw`justify-start`}
    >
      {otherDaysAction && defaultAction && <Button variant="text" {...defaultAction} />}
      {children}
    </EmptyState>
  );
}
