import { spacing, Text, useTheme } from '@homnay/design';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  Calendar,
  Droplet,
  House,
  MessageCircle,
  Wallet,
  type LucideIcon,
} from 'lucide-react-native';
import { createElement, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { TabParamList } from '../routes';
import { CalendarScreen } from '../screens/CalendarScreen';
import { ChatScreen } from '../screens/ChatScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { MoneyScreen } from '../screens/MoneyScreen';
import { WaterScreen } from '../screens/WaterScreen';
import { useBackgroundTasks } from './useBackgroundTasks';

const TAB_BAR_HEIGHT = 58;

const TAB_ICONS: Record<keyof TabParamList, LucideIcon> = {
  Home: House,
  Money: Wallet,
  Chat: MessageCircle,
  Water: Droplet,
  Calendar,
};

const Tabs = createBottomTabNavigator<TabParamList>();

function renderTabLabel({
  focused,
  children,
}: {
  focused: boolean;
  children: string;
}): ReactElement {
  return (
    <Text
      variant="caption"
      tone={focused ? 'accent' : 'muted'}
      weight={focused ? 'semibold' : 'regular'}
      allowFontScaling={false}
      numberOfLines={1}
      style={styles.label}
    >
      {children}
    </Text>
  );
}

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  useBackgroundTasks();

  return (
    <Tabs.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`common.tabs.${route.name}`),
        tabBarIcon: ({ color }) => createElement(TAB_ICONS[route.name], { color, size: 22 }),
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabel: renderTabLabel,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      })}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Money" component={MoneyScreen} />
      <Tabs.Screen name="Chat" component={ChatScreen} />
      <Tabs.Screen name="Water" component={WaterScreen} />
      <Tabs.Screen name="Calendar" component={CalendarScreen} />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  // Cancels the tab's padding, without which long labels are cut at a width of 320.
  label: { marginHorizontal: -spacing.xs, maxWidth: 'auto' },
});
