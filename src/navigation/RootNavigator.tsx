import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ComponentType, type ReactElement } from 'react';
import { StatusBar } from 'react-native';

import { useTheme } from '../theme';
import { createNavigationTheme } from './createNavigationTheme';
import { TabNavigator } from './TabNavigator';
import type { RootParamList } from './types';
import { useDeepLinks } from './useDeepLinks';
import { useFeatures } from './useFeatures';

const Stack = createNativeStackNavigator<RootParamList>();
type RootStack = typeof Stack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types `useNavigation`
  interface RootNavigator extends RootStack {}
}

/** The tabs, and every other screen in one stack above them. */
export function RootNavigator({ onReady }: { onReady: () => void }): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const navigationRef = useNavigationContainerRef<RootParamList>();
  const screens = useFeatures().flatMap(feature => Object.entries(feature.screens));
  useDeepLinks(navigationRef);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      onReady={onReady}
      documentTitle={{ enabled: false }}
    >
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {screens.map(([name, { component, options }]) => (
          // `FeatureRoutes` has checked each name against its component; `entries` loses the pairing.
          <Stack.Screen
            key={name}
            name={name as keyof RootParamList}
            component={component as ComponentType}
            options={options}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
