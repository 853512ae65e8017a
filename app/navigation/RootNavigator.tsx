import {
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerRefWithCurrent,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ComponentType, type ReactElement } from 'react';

import { AccountSync } from '@/app/auth/AccountSync';
import { WelcomeScreen } from '@/app/auth/WelcomeScreen';
import { ErrorBoundary } from '@/components/layout/ErrorBoundary';
import { usePalette } from '@/context/theme';
import type { Session } from '@/store/sessionState';
import { darkPalette, type Palette } from '@/styles/palettes';

import { createLinkingOptions, getHomeRoute, getRoutes } from './routes';
import { TabNavigator } from './TabNavigator';
import type { StackParams } from './types';

const Stack = createNativeStackNavigator<StackParams>();

function createNavigationTheme(palette: Palette): Theme {
  return {
    fonts: DefaultTheme.fonts,
    dark: palette === darkPalette,
    colors: {
      primary: palette.accent,
      background: palette.page,
      card: palette.card,
      text: palette.text,
      border: palette.divider,
      notification: palette.danger,
    },
  };
}

interface RootNavigatorProps {
  session: Session;
  navigationRef: NavigationContainerRefWithCurrent<StackParams>;
}

export function RootNavigator({ session, navigationRef }: RootNavigatorProps): ReactElement {
  const palette = usePalette();
  const homeRoute = getHomeRoute(session);
  const theme = useMemo(() => createNavigationTheme(palette), [palette]);
  const linking = useMemo(() => createLinkingOptions(session), [session]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children, navigation, route }) => (
          <ErrorBoundary onBack={route.name === homeRoute ? undefined : navigation.goBack}>
            {children}
          </ErrorBoundary>
        )}
      >
        <Stack.Screen
          name={homeRoute}
          component={homeRoute === 'Welcome' ? WelcomeScreen : TabNavigator}
        />
        <Stack.Group navigationKey={session.mode}>
          {Object.entries(getRoutes(session)).map(([name, route]) => (
            <Stack.Screen
              key={name}
              name={name as keyof StackParams}
              component={route.component as ComponentType}
            />
          ))}
        </Stack.Group>
      </Stack.Navigator>
      {session.account && <AccountSync />}
    </NavigationContainer>
  );
}
