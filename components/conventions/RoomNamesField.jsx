import { View } from 'react-native';
import { LIMITS } from '../../domain/limits';
import { useTheme } from '../../hooks/useTheme';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { TextField } from '../ui/TextField';

export function RoomNamesField({ error, value: roomNames, disabled, onChange }) {
  const { tw } = useTheme();

  function handleRename(roomIndex, newName) {
    onChange(roomNames.map((name, index) => (index === roomIndex ? newName : name)));
  }

  return (
    <Field
      error={error}
      hint={
        disabled
          ? 'These may be saved already. Change them in Convention admin.'
          : 'You can change the rooms later.'
      }
    >
      {roomNames.map((name, roomIndex) => (
        <View key={roomIndex} style={tw`flex-row items-center gap-1`}>
          <TextField
            accessibilityLabel={`Room ${roomIndex + 1}`}
            placeholder="Room name"
            value={name}
            disabled={disabled}
            maxLength={LIMITS.nameLength}
            autoCapitalize="words"
            autoFocus={name === ''}
            returnKeyType="done"
            onChange={(newName) => handleRename(roomIndex, newName)}
            style={tw`flex-1`}
          />
          {roomNames.length > 1 && (
            <IconButton
              icon="trash-outline"
              label={`Remove room ${roomIndex + 1}`}
              variant="plain"
              disabled={disabled}
              onPress={() => onChange(roomNames.filter((_, index) => index !== roomIndex))}
            />
          )}
        </View>
      ))}
      {roomNames.length < LIMITS.roomCount && (
        <Button
          label="Add a room"
          icon="add"
          variant="text"
          disabled={disabled}
          onPress={() => onChange([...roomNames, ''])}
          style={tw`self-start`}
        />
      )}
    </Field>
  );
}
