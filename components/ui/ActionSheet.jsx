import { useRef } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { ListRow } from './ListRow';

/**
 * `actions` are `{ label, icon, subtitle, destructive, disabled, onPress }`; falsy ones are skipped.
 * An action runs after the sheet has closed, so the sheet must stay mounted while it is hidden.
 */
export function ActionSheet({ actions, onClose, ...sheetProps }) {
  const { tw } = useTheme();
  const selectedActionRef = useRef(null);

  function handleSelect(action) {
    selectedActionRef.current = action;
    onClose();
  }

  function handleClosed() {
    const action = selectedActionRef.current;
    selectedActionRef.current = null;
    action?.onPress();
  }

  return (
    <BottomSheet
      onClose={onClose}
      onClosed={handleClosed}
      footer={<Button label="Cancel" variant="secondary" onPress={onClose} />}
      {...sheetProps}
    >
      <View>
        {actions.filter(Boolean).map((action, actionIndex) => (
          <ListRow
            key={action.label}
            accessibilityLabel={action.label}
            accessibilityHint={action.subtitle}
            title={action.label}
            subtitle={action.subtitle}
            icon={action.icon}
            destructive={action.destructive}
            disabled={action.disabled}
            divider={actionIndex > 0}
            trailing={null}
            onPress={() => handleSelect(action)}
            style={tw`px-0`}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
