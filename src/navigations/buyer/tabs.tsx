import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {lazy} from 'react';
import type {BuyerTabRoutes} from '../../../models/routes';
import {useUnseenAnswers} from '../../hooks/useRequestBadge';
import {ExploreScreen} from '../../screens/explore/explore.screen';
import {ListsScreen} from '../../screens/lists/lists.screen';
import {ProfileScreen} from '../../screens/profile/profile.screen';
import {RequestsScreen} from '../../screens/requests/requests.screen';
import {navigatorProps} from '../screenLayout';
import {renderTabBar} from '../TabBar';

const MapScreen = lazy(async () => ({
  default: (await import('../../screens/map/map.screen')).MapScreen,
}));

const Tabs = createBottomTabNavigator<BuyerTabRoutes>();

export function BuyerTabs() {
  const tabBarBadge = useUnseenAnswers();
  return (
    <Tabs.Navigator {...navigatorProps} tabBar={renderTabBar}>
      <Tabs.Screen name="Explore" component={ExploreScreen} />
      <Tabs.Screen name="Map" component={MapScreen} />
      <Tabs.Screen name="Lists" component={ListsScreen} />
      <Tabs.Screen
        name="Requests"
        component={RequestsScreen}
        options={{tabBarBadge}}
      />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}
