import { useState } from 'react';
import { Linking } from 'react-native';
import { ActionSheet } from '../../components/ui/ActionSheet';
import { Icon } from '../../components/ui/Icon';
import { Touchable } from '../../components/ui/Touchable';
import { useTheme } from '../../hooks/useTheme';
import { PORTS } from '../environment';
import { DEFAULT_NAMESPACE, getSeedUserId, TEST_LOGINS } from '../testLogins';
import { BACK_END_HOST } from './devServices';
import { signInAsUser } from './signInAsUser';

/** A tab on the screen's left edge that signs in as a seeded user. */
export function LoginSwitcher({ auth }) {
  const { tw } = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  const loginActions = Object.values(TEST_LOGINS).map(({ person, label }) => ({
    label,
    icon: 'person-outline',
    onPress: () => signInAsUser(auth, getSeedUserId(DEFAULT_NAMESPACE, person)),
  }));
  const inboxAction = {
    label: 'Sign-in e-mails',
    icon: 'mail-outline',
    onPress: () => Linking.openURL(`http://${BACK_END_HOST}:${PORTS.identity}/inbox`),
  };

  return (
    <>
      <Touchable
        accessibilityLabel="Test logins"
        hitSlop={{ right: 24 }}
        onPress={() => setIsOpen(true)}
        style={tw`absolute left-0 top-1/2 h-11 w-5 items-center justify-center rounded-r-lg bg-accent`}
      >
        <Icon name="key" size={13} tone="onAccent" />
      </Touchable>
      <ActionSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title="Test logins"
        actions={[...loginActions, inboxAction]}
      />
    </>
  );
}
