import { Tabs } from 'expo-router';
import { ScheduleWatcher } from '../../../../../components/notifications/ScheduleWatcher';
import { Icon } from '../../../../../components/ui/Icon';
import { TabBar } from '../../../../../components/ui/TabBar';
import { useUnreadMessageCount } from '../../../../../hooks/useUnreadMessageCount';

function getTabOptions(title, iconName) {
  return {
    title,
    tabBarIcon: ({ focused, color, size }) => (
      <Icon name={focused ? iconName : `${iconName}-outline`} color={color} size={size} />
    ),
  };
}

export default function ConventionTabsLayout() {
  const unreadMessageCount = useUnreadMessageCount();
  return (
    <>
      <ScheduleWatcher />
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        <Tabs.Screen name="tables" options={getTabOptions('Tables', 'dice')} />
        <Tabs.Screen name="schedule" options={getTabOptions('My Schedule', 'calendar')} />
        <Tabs.Screen
          name="chat"
          options={{ ...getTabOptions('Chat', 'chatbubbles'), tabBarBadge: unreadMessageCount }}
        />
        <Tabs.Screen name="looking" options={getTabOptions('Looking', 'people')} />
      </Tabs>
    </>
  );
}
