import { useState } from 'react';
import { Linking, Modal, View } from 'react-native';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { Touchable } from '../../components/ui/Touchable';
import { useTheme } from '../../hooks/useTheme';
import { PORTS } from '../environment';
import { DEFAULT_NAMESPACE, getSeedUserId, TEST_LOGINS } from '../testLogins';
import { BACK_END_HOST } from './devServices';
import { signInAsUser } from './signInAsUser';

/**
 * A tab on the screen's left edge that signs in as a seeded user. It renders outside the app's
 * providers, which the app's own sheets need.
 */
export function LoginSwitcher({ auth }) {
  const { tw } = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  function closeMenu() {
    setIsOpen(false);
  }

  function switchLogin(person) {
    closeMenu();
    return signInAsUser(auth, getSeedUserId(DEFAULT_NAMESPACE, person));
  }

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
      <Modal transparent visible={isOpen} onRequestClose={closeMenu}>
        <View style={tw`flex-1 justify-center bg-scrim/50 p-4`}>
          <Card padded={false}>
            {Object.values(TEST_LOGINS).map(({ person, label }) => (
              <ListRow
                key={person}
                title={label}
                icon="person-outline"
                onPress={() => switchLogin(person)}
              />
            ))}
            <ListRow
              divider
              title="Sign-in e-mails"
              icon="mail-outline"
              onPress={() => Linking.openURL(`http://${BACK_END_HOST}:${PORTS.identity}/inbox`)}
            />
            <ListRow divider title="Close" icon="close" trailing={null} onPress={closeMenu} />
          </Card>
        </View>
      </Modal>
    </>
  );
}
