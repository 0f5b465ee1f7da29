import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ComponentType, type ReactElement } from 'react';
import { StatusBar } from 'react-native';

import { useTheme } from '../theme';
import { createNavigationTheme } from './createNavigationTheme';
import { listFeatures } from './listFeatures';
import { TabNavigator } from './TabNavigator';
import type { RootParamList } from './types';
import { useDeepLinks } from './useDeepLinks';
import { useEditorId } from './useEditorId';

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
  const editorId = useEditorId(navigationRef);
  const screens = listFeatures({ isEditor: editorId !== undefined }).flatMap(feature =>
    Object.entries(feature.screens).map(([name, screen]) => ({
      ...screen,
      name,
      // A change of the key closes the screen, so no editor sees the input of another.
      navigationKey: feature.isForEditors ? editorId : undefined,
    })),
  );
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
        {screens.map(({ name, navigationKey, component, options }) => (
          // `FeatureRoutes` has checked each name against its component; `entries` loses the pairing.
          <Stack.Screen
            key={name}
            name={name as keyof RootParamList}
            navigationKey={navigationKey}
            component={component as ComponentType}
            options={options}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
