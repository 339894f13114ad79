import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { LIMITS } from '../../domain/limits';
import { useTheme } from '../../hooks/useTheme';
import { Avatar } from '../ui/Avatar';
import { FormField } from '../ui/FormField';
import { TextField } from '../ui/TextField';
import { useIsLargeText } from '../ui/useIsLargeText';

export function ProfileFields({ control }) {
  const { tw } = useTheme();
  const isLargeText = useIsLargeText();
  const displayName = useWatch({ control, name: 'displayName' });
  return (
    <>
      {!isLargeText && (
        <View style={tw`items-center pt-2`}>
          <Avatar name={displayName.trim()} size={72} />
        </View>
      )}
      <FormField
        as={TextField}
        control={control}
        name="displayName"
        label="Display name"
        hint="Other members see this at tables and in chat."
        placeholder="Your name"
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        maxLength={LIMITS.displayNameLength.max}
      />
      <FormField
        as={TextField}
        control={control}
        name="contactNote"
        label="Contact note (optional)"
        hint="Shown only to organizers, the hosts of tables you join, and the seated players at tables you host."
        placeholder="Phone, or how to spot you"
        multiline
        maxLength={LIMITS.contactNoteLength}
      />
    </>
  );
}
