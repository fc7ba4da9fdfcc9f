import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {SupplierTabRoutes} from '../../../models/routes';
import {useWaitingRequests} from '../../hooks/useRequestBadge';
import {BusinessScreen} from '../../screens/business/business.screen';
import {CatalogScreen} from '../../screens/catalog/catalog.screen';
import {DashboardScreen} from '../../screens/dashboard/dashboard.screen';
import {ProfileScreen} from '../../screens/profile/profile.screen';
import {RequestsScreen} from '../../screens/requests/requests.screen';
import {navigatorProps} from '../screenLayout';
import {renderTabBar} from '../TabBar';

const Tabs = createBottomTabNavigator<SupplierTabRoutes>();

export function SupplierTabs() {
  const tabBarBadge = useWaitingRequests();
  return (
    <Tabs.Navigator {...navigatorProps} tabBar={renderTabBar}>
      <Tabs.Screen name="Dashboard" component={DashboardScreen} />
      <Tabs.Screen name="Catalog" component={CatalogScreen} />
      <Tabs.Screen
        name="Requests"
        component={RequestsScreen}
        options={{tabBarBadge}}
      />
      <Tabs.Screen name="Business" component={BusinessScreen} />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}
