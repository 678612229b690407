import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { CalendarScreen } from '@Screens/Calendar/CalendarScreen';
import { FoodScreen } from '@Screens/Food/FoodScreen';
import { HoursScreen } from '@Screens/Hours/HoursScreen';
import { MoreScreen } from '@Screens/More/MoreScreen';
import { WorkoutsScreen } from '@Screens/Workouts/WorkoutsScreen';
import type { TabParams } from '@Types/routes';

import { BackgroundTasks } from './Components/BackgroundTasks';
import { TabBar } from './Components/TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator(): React.ReactNode {
  return (
    <>
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tabs.Screen name="Calendar" component={CalendarScreen} />
        <Tabs.Screen name="Workouts" component={WorkoutsScreen} />
        <Tabs.Screen name="Food" component={FoodScreen} />
        <Tabs.Screen name="Hours" component={HoursScreen} />
        <Tabs.Screen name="More" component={MoreScreen} />
      </Tabs.Navigator>
      <BackgroundTasks />
    </>
  );
}
