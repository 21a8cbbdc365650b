import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { useOwnerAlerts } from '../features/alerts/hooks/useOwnerAlerts';
import { useNewOrderToasts } from '../features/dashboard/hooks/useNewOrderToasts';
import { DashboardScreen } from '../features/dashboard/screens/DashboardScreen';
import { InboxScreen } from '../features/inbox/screens/InboxScreen';
import { MenuScreen } from '../features/menu/screens/MenuScreen';
import { MessagesScreen } from '../features/messages/screens/MessagesScreen';
import { OrderFormScreen } from '../features/orderForm/screens/OrderFormScreen';
import { OrderListScreen } from '../features/orders/screens/OrderListScreen';
import { SettingsScreen } from '../features/settings/screens/SettingsScreen';
import { ConflictAlerts } from '../features/sync/components/ConflictAlerts';
import { useLayout } from '../hooks/useLayout';
import { MoreScreen } from './MoreScreen';
import { PhoneTabs } from './PhoneTabs';
import type { SectionParamList } from './routes';
import { SectionFrame } from './SectionFrame';
import { Sidebar } from './Sidebar';

const Tab = createBottomTabNavigator<SectionParamList>();

const renderPhoneTabs = (props: BottomTabBarProps) => <PhoneTabs {...props} />;
const renderSidebar = (props: BottomTabBarProps) => <Sidebar {...props} />;
const renderFrame = ({ children }: { children: ReactNode }) => (
  <SectionFrame>{children}</SectionFrame>
);

/** A component of its own, so that the state of these hooks does not render the navigator. */
function AlertListeners() {
  useOwnerAlerts();
  useNewOrderToasts();
  return null;
}

/** The sidebar and the tabs list the sections in this order; the first one opens at launch. */
export function SectionNavigator() {
  const { isPhone } = useLayout();

  return (
    <>
      <Tab.Navigator
        backBehavior="history"
        tabBar={isPhone ? renderPhoneTabs : renderSidebar}
        screenLayout={renderFrame}
        screenOptions={{ headerShown: false, tabBarPosition: isPhone ? 'bottom' : 'left' }}
      >
        <Tab.Screen name="Dashboard" component={DashboardScreen} />
        <Tab.Screen name="Inbox" component={InboxScreen} />
        <Tab.Screen name="Orders" component={OrderListScreen} />
        <Tab.Screen name="Menu" component={MenuScreen} />
        <Tab.Screen name="OrderForm" component={OrderFormScreen} />
        <Tab.Screen name="Messages" component={MessagesScreen} />
        <Tab.Screen name="Settings" component={SettingsScreen} />
        <Tab.Screen name="More" component={MoreScreen} />
      </Tab.Navigator>
      <AlertListeners />
      <ConflictAlerts />
    </>
  );
}
