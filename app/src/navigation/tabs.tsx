import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { ProfileScreen } from '../account/profile-screen';
import { useMember } from '../account/use-member';
import { FavoritesScreen } from '../favorites/favorites-screen';
import { usePriceDrops, useWatchFavorites } from '../favorites/use-favorites';
import { LocationButton } from '../location/location-button';
import { MapScreen } from '../map/map-screen';
import { PlanScreen } from '../plan/plan-screen';
import { PricesScreen } from '../prices/prices-screen';
import { Icon, type IconName } from '../ui/icon';
import { useIsWide } from '../ui/theme';
import { Header } from './header';
import { useMemberScreens } from './lazy-screen';
import type { TabParams } from './params';
import { ScreenFrame } from './screen-frame';
import { BAR_POSITION, TabBar } from './tab-bar';

const Tab = createBottomTabNavigator<TabParams>();

function tab(title: string, icon: IconName, end?: ReactNode): BottomTabNavigationOptions {
  return {
    title,
    header: () => <Header title={title} end={end} />,
    tabBarIcon: ({ focused, size }) => (
      <Icon name={icon} size={size} tone={focused ? 'tomato' : 'muted'} />
    ),
  };
}

export function Tabs(): ReactNode {
  const isWide = useIsWide();
  const drops = usePriceDrops();
  useWatchFavorites();
  // Asked at launch, so that a session that has expired takes its saved lists with it.
  const member = useMember().data;
  // Fetched ahead, so that a member's first form does not wait for them.
  useMemberScreens({ enabled: Boolean(member) });
  return (
    <Tab.Navigator
      backBehavior="history"
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={({ navigation, route }) => {
        const { routes, index } = navigation.getState();
        return {
          tabBarPosition: isWide ? 'left' : BAR_POSITION,
          headerShown: routes[index].key === route.key,
        };
      }}
      screenLayout={({ children }) => <ScreenFrame access="guest">{children}</ScreenFrame>}
    >
      <Tab.Screen
        name="Prices"
        component={PricesScreen}
        options={tab('Fairfax Pizza', 'prices', <LocationButton />)}
      />
      <Tab.Screen
        name="Map"
        component={MapScreen}
        options={tab('Map', 'map', <LocationButton />)}
      />
      <Tab.Screen
        name="Plan"
        component={PlanScreen}
        options={tab('Plan a meal', 'people', <LocationButton />)}
      />
      <Tab.Screen
        name="Favorites"
        component={FavoritesScreen}
        options={{ ...tab('Favorites', 'star'), tabBarBadge: drops.length || undefined }}
      />
      <Tab.Screen name="Profile" component={ProfileScreen} options={tab('Profile', 'profile')} />
    </Tab.Navigator>
  );
}
