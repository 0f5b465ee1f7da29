import { ManageScreen } from '../../screens/manage/ManageScreen';
import { ManageTabBadge } from '../../screens/manage/ManageTabBadge';
import type { NewsStatus } from '../../services/api/generated';
import type { FeatureRoutes } from '../types';

declare module '../types' {
  interface Routes {
    ManagedNews: { status: NewsStatus } | undefined;
    /** Without parameters, it edits a new item. */
    NewsEditor: { id: string } | undefined;
    ReportQueue: undefined;
    FlaggedPosts: undefined;
    People: undefined;
    AuditLog: undefined;
  }
}

export const manageRoutes: FeatureRoutes = {
  isForEditors: true,
  tab: { name: 'Manage', component: ManageScreen, badge: ManageTabBadge },
  screens: {},
};
