import { APP_NAME } from '@pizza/core/words';
import { DefaultTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackHeaderProps,
} from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';
import { useRuntime } from '../runtime/runtime';
import { useColors } from '../ui/theme';
import { Header } from './header';
import { ROUTE_NAMES, ROUTES, TAB_PATHS, type RouteName, type StackParams } from './routes';
import { ScreenFrame } from './screen-frame';
import { SCREENS } from './screens';
import { Tabs } from './tabs';

const Stack = createNativeStackNavigator<StackParams>();

const PATHS: LinkingOptions<StackParams>['config'] = {
  // So that Back from a shared link leads into the app.
  initialRouteName: 'Tabs',
  screens: {
    Tabs: { screens: TAB_PATHS },
    ...Object.fromEntries(ROUTE_NAMES.map((name) => [name, ROUTES[name][0]])),
  },
};

function stackHeader({ options, navigation }: NativeStackHeaderProps): ReactNode {
  const back = (): void =>
    navigation.canGoBack() ? navigation.goBack() : navigation.replace('Tabs');
  return <Header title={options.title ?? ''} onBack={back} />;
}

function stackScreen<Name extends RouteName>(name: Name): ReactNode {
  const [, title, access] = ROUTES[name];
  return (
    <Stack.Screen
      key={name}
      name={name}
      component={SCREENS[name]}
      options={{ title }}
      layout={({ children }) => <ScreenFrame access={access}>{children}</ScreenFrame>}
    />
  );
}

export function Navigator(): ReactNode {
  const { origin } = useRuntime().platform;
  const { ground } = useColors();
  const linking = useMemo(
    () => ({ prefixes: ['fairfaxpizza://', origin], config: PATHS }),
    [origin],
  );
  return (
    <NavigationContainer
      linking={linking}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: ground } }}
      documentTitle={{
        formatter: (options, route) =>
          route?.name === 'Prices' || !options?.title ? APP_NAME : `${options.title} · ${APP_NAME}`,
      }}
    >
      <Stack.Navigator screenOptions={{ header: stackHeader }}>
        <Stack.Screen name="Tabs" component={Tabs} options={{ headerShown: false }} />
        {ROUTE_NAMES.map(stackScreen)}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
