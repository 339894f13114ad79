import { View } from 'react-native';
import { getErrorMessage } from '../../constants/refusals';
import { useContactNote } from '../../hooks/useContactNote';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';
import { Skeleton } from '../ui/Skeleton';

export function ContactNote({ tableId, userId }) {
  const { tw } = useTheme();
  const { data: contactNote, error, isPending, refetch } = useContactNote(tableId, userId);

  if (error) {
    const action = { label: 'Try again', onPress: () => refetch() };
    return (
      <Notice
        tone="warning"
        title="Couldn’t load the contact note"
        message={getErrorMessage(error)}
        action={action}
      />
    );
  }
  return (
    <View style={tw`gap-1 rounded-button bg-background p-3.5`}>
      <AppText variant="label" tone="muted">
        Contact note
      </AppText>
      {isPending ? (
        <Skeleton width="60%" height={21} />
      ) : (
        <AppText selectable tone={contactNote ? 'text' : 'muted'}>
          {contactNote ?? 'They haven’t added one.'}
        </AppText>
      )}
    </View>
  );
}
