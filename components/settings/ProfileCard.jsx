import { useRouter } from 'expo-router';
import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { useIsLargeText } from '../ui/useIsLargeText';

export function ProfileCard({ profile: { displayName, contactNote } }) {
  const { tw } = useTheme();
  const isLargeText = useIsLargeText();
  const router = useRouter();
  return (
    <Card
      accessibilityLabel={`Edit profile, ${displayName}`}
      style={tw`flex-row items-center gap-3`}
      onPress={() => router.push('/settings/profile')}
    >
      {!isLargeText && <Avatar name={displayName} size={56} />}
      <View style={tw`flex-1`}>
        <AppText variant="heading">{displayName}</AppText>
        <AppText variant="caption" tone="muted" numberOfLines={2}>
          {contactNote ?? 'Add a contact note so that hosts can find you'}
        </AppText>
      </View>
      <Icon name="create-outline" size={22} tone="primary" />
    </Card>
  );
}
