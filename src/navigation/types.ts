import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

export type TabName = 'News' | 'Board' | 'Service' | 'Manage' | 'Profile';
export type TabParamList = Record<TabName, undefined>;

/** The parameters of each screen above the tabs. Each file in `features/` adds its own. */
export interface Routes {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
}

export type RootParamList = { [Name in keyof Routes]: Routes[Name] };

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<RootParamList, Name>;

export interface ScreenDefinition<Props> {
  component: ComponentType<Props>;
  /** The deep link after `belfry://`, such as `news/:id`. */
  path?: string;
  options?: NativeStackNavigationOptions;
}

export interface TabDefinition {
  name: TabName;
  component: ComponentType;
  /** Renders a `CountBadge`, or nothing, on the icon of the tab. */
  badge?: ComponentType;
}

/** What one feature adds to the navigators. */
export interface FeatureRoutes {
  tab?: TabDefinition;
  screens: { [Name in keyof Routes]?: ScreenDefinition<ScreenProps<Name>> };
  /** Only an editor has the tab. The screens also outlast an editor's expired session. */
  isForEditors?: boolean;
}
