import { APP_NAME } from '@pizza/core/words';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackHeaderProps,
} from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';
import { useRuntime } from '../runtime/runtime';
import { useColors } from '../ui/theme';
import { Header } from './header';
import { linkingFor } from './linking';
import type { StackParams } from './params';
import { ROUTE_NAMES, ROUTES, type RouteName } from './routes';
import { ScreenFrame } from './screen-frame';
import { SCREENS } from './screens';
import { Tabs } from './tabs';

const Stack = createNativeStackNavigator<StackParams>();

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
  const { origin, afterNavigating } = useRuntime().platform;
  const { ground } = useColors();
  const linking = useMemo(() => linkingFor(origin), [origin]);
  return (
    <NavigationContainer
      linking={linking}
      onStateChange={afterNavigating}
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
