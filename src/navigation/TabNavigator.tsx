import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useContainer } from '../hooks/useContainer';
import { selectIsEditor } from '../stores/createSessionStore';
import { listFeatures } from './listFeatures';
import { TabBar } from './TabBar';
import { tabOrder } from './tabs';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const isEditor = useStore(useContainer().session, selectIsEditor);
  const tabs = listFeatures({ isEditor })
    .flatMap(feature => feature.tab ?? [])
    .sort((a, b) => tabOrder.indexOf(a.name) - tabOrder.indexOf(b.name));

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => <TabBar tabs={tabs} {...props} />}
    >
      {tabs.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
