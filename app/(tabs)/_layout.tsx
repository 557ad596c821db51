import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { selectionAsync } from 'expo-haptics';
import { Tabs } from 'expo-router';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { useReminderNotifications } from '@/src/hooks/useReminderNotifications';
import { useColors } from '@/src/theme/colorContext';
import { FONTS } from '@/src/theme/typography';

const TAB_BAR_HEIGHT = 56;

const TABS = [
  { name: 'index', title: 'Home', icon: 'moon' },
  { name: 'journal', title: 'Journal', icon: 'book' },
  { name: 'trends', title: 'Trends', icon: 'stats-chart' },
  { name: 'settings', title: 'Settings', icon: 'settings' },
] as const;

export default function TabsLayout() {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  useReminderNotifications();

  const screenOptions: BottomTabNavigationOptions = {
    headerShown: false,
    tabBarActiveTintColor: colors.ink,
    tabBarInactiveTintColor: colors.inkSecondary,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: {
      fontFamily: FONTS.semibold,
      fontWeight: 'normal',
      fontSize: 11,
      lineHeight: 14,
    },
    tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2, elevation: 0 },
  };

  return (
    <Tabs screenOptions={screenOptions} screenListeners={{ tabPress: () => void selectionAsync() }}>
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={22}
                color={focused ? 'ink' : 'inkSecondary'}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
