import { useMutation } from '@tanstack/react-query';
import { Linking } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { ListRow } from '../ui/ListRow';

export function ContactRow({ divider }) {
  const { operatorEmail } = useServices().config;
  const { mutate: openMailApp, isError } = useMutation({
    mutationFn: () => Linking.openURL(`mailto:${operatorEmail}`),
  });
  // Zero-width spaces let a long address wrap between its parts instead of inside a word.
  const address = operatorEmail.replace(/[@.]/g, '\u200b$&');
  return (
    <ListRow
      icon="mail-outline"
      title="Contact us"
      subtitle={isError ? `This phone has no mail app. Write to ${address}.` : address}
      divider={divider}
      onPress={() => openMailApp()}
    />
  );
}
