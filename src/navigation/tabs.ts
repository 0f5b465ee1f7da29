import type { IconName } from '../components/Icon';
import type { TabName } from './types';

interface TabAppearance {
  labelKey: `common.tabs.${Lowercase<TabName>}`;
  icon: IconName;
  selectedIcon: IconName;
}

export const tabOrder: TabName[] = ['News', 'Board', 'Service', 'Manage', 'Profile'];

export const tabAppearances: Record<TabName, TabAppearance> = {
  News: {
    labelKey: 'common.tabs.news',
    icon: 'newspaper-variant-outline',
    selectedIcon: 'newspaper-variant',
  },
  Board: { labelKey: 'common.tabs.board', icon: 'bulletin-board', selectedIcon: 'bulletin-board' },
  Service: {
    labelKey: 'common.tabs.service',
    icon: 'view-grid-outline',
    selectedIcon: 'view-grid',
  },
  Manage: {
    labelKey: 'common.tabs.manage',
    icon: 'shield-edit-outline',
    selectedIcon: 'shield-edit',
  },
  Profile: {
    labelKey: 'common.tabs.profile',
    icon: 'account-circle-outline',
    selectedIcon: 'account-circle',
  },
};
