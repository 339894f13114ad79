import { Stack, useLocalSearchParams } from 'expo-router';
import { ConventionGate } from '../../../../components/shell/ConventionGate';
import { UnknownLinkScreen } from '../../../../components/shell/UnknownLinkScreen';
import { useStackOptions } from '../../../../components/shell/useStackOptions';
import { clientIdSchema } from '../../../../domain/schemas/fields';

// The tabs lie under whichever screen a link opens.
export const unstable_settings = { anchor: '(tabs)' };

export default function ConventionLayout() {
  const { conventionId } = useLocalSearchParams();
  const stackOptions = useStackOptions();

  if (!clientIdSchema.safeParse(conventionId).success) return <UnknownLinkScreen />;

  return (
    <ConventionGate key={conventionId} conventionId={conventionId}>
      <Stack screenOptions={stackOptions} />
    </ConventionGate>
  );
}
