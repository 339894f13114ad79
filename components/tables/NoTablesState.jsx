import { countActiveCriteria } from '../../domain/tableFilter';
import { formatCount } from '../../domain/text';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

/** Explains an empty result in a convention that has tables. `children` are further actions. */
export function NoTablesState({
  filter,
  otherDayCount,
  onChange,
  onReset,
  onCreateTable,
  children,
}) {
  const isNarrowed = filter.searchText.trim() !== '' || countActiveCriteria(filter) > 0;
  const content = isNarrowed
    ? {
        icon: 'search-outline',
        title: 'No tables match',
        message: 'Try another game or fewer filters.',
        action: { label: 'Clear filters', onPress: onReset },
      }
    : {
        icon: 'dice-outline',
        title: 'Nothing coming up',
        message: 'Open a table and others can join you.',
        action: { label: 'Open a table', onPress: onCreateTable },
      };

  return (
    <EmptyState {...content}>
      {otherDayCount > 0 && (
        <Button
          variant="text"
          label={`Show ${formatCount(otherDayCount, 'table')} on other days`}
          onPress={() => onChange({ day: null })}
        />
      )}
      {children}
    </EmptyState>
  );
}
