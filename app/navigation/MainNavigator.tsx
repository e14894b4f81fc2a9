import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createDrawerNavigator } from '@react-navigation/drawer';

import { SideMenu } from '@/components/navigation/SideMenu';
import { TabBar } from '@/components/navigation/TabBar';

import { CustomersScreen } from '../tabs/customers-screen';
import { DashboardScreen } from '../tabs/dashboard-screen';
import { InvoicesScreen } from '../tabs/invoices-screen';
import { QuotesScreen } from '../tabs/quotes-screen';
import { ScheduleScreen } from '../tabs/schedule-screen';

const Drawer = createDrawerNavigator<DrawerParamList>();
const Tabs = createBottomTabNavigator<TabParamList>();

function TabNavigator() {
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Dashboard" component={DashboardScreen} />
      <Tabs.Screen name="Schedule" component={ScheduleScreen} />
      <Tabs.Screen name="Quotes" component={QuotesScreen} />
      <Tabs.Screen name="Invoices" component={InvoicesScreen} />
      <Tabs.Screen name="Customers" component={CustomersScreen} />
    </Tabs.Navigator>
  );
}

export function MainNavigator() {
  return (
    <Drawer.Navigator
      drawerContent={({ navigation }) => <SideMenu navigation={navigation} />}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: { width: 288 },
        overlayAccessibilityLabel: 'Close menu',
      }}
    >
      <Drawer.Screen name="Tabs" component={TabNavigator} />
    </Drawer.Navigator>
  );
}
