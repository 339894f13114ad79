import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Screen } from '../ui/Screen';
import { useIsLargeText } from '../ui/useIsLargeText';
import { ContactRow } from './ContactRow';

export function PolicyScreen({ title, subtitle, sections }) {
  const { tw } = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <Screen title={title} subtitle={subtitle} scroll>
      {sections.map((section) => (
        <Card key={section.title} style={tw`flex-row gap-3`}>
          {!isLargeText && (
            <View style={tw`h-10 w-10 items-center justify-center rounded-cover bg-success-fill`}>
              <Icon name={section.icon} tone="success" />
            </View>
          )}
          <View style={tw`flex-1 gap-0.5`}>
            <AppText accessibilityRole="header" variant="heading">
              {section.title}
            </AppText>
            <AppText tone="muted">{section.text}</AppText>
          </View>
        </Card>
      ))}
      <Card padded={false}>
        <ContactRow />
      </Card>
    </Screen>
  );
}
