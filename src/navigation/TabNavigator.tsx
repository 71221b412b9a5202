import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TimerBar } from '../components/timer/TimerBar';
import { HoursScreen } from '../screens/HoursScreen';
import { OrdersScreen } from '../screens/OrdersScreen';
import { RemindersScreen } from '../screens/RemindersScreen';
import type { TabParamList } from '../types/navigation';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

function renderBottomBars(props: BottomTabBarProps) {
  return (
    <>
      <TimerBar />
      <TabBar {...props} />
    </>
  );
}

export function TabNavigator() {
  return (
    <Tabs.Navigator tabBar={renderBottomBars} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Orders" component={OrdersScreen} />
      <Tabs.Screen name="Hours" component={HoursScreen} />
      <Tabs.Screen name="Reminders" component={RemindersScreen} />
    </Tabs.Navigator>
  );
}
