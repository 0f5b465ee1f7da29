import type { NewsForm } from '../../domain/newsForm/NewsForm';
import { AuditLogScreen } from '../../screens/manage/AuditLogScreen';
import { FlaggedPostsScreen } from '../../screens/manage/FlaggedPostsScreen';
import { ManagedNewsScreen } from '../../screens/manage/ManagedNewsScreen';
import { ManageScreen } from '../../screens/manage/ManageScreen';
import { ManageTabBadge } from '../../screens/manage/ManageTabBadge';
import { NewsEditorScreen } from '../../screens/manage/NewsEditorScreen';
import { NewsPreviewScreen } from '../../screens/manage/NewsPreviewScreen';
import { PeopleScreen } from '../../screens/manage/PeopleScreen';
import { PersonScreen } from '../../screens/manage/PersonScreen';
import { ReportQueueScreen } from '../../screens/manage/ReportQueueScreen';
import type { NewsStatus } from '../../services/api/generated';
import type { FeatureRoutes } from '../types';

declare module '../types' {
  interface Routes {
    ManagedNews: { status: NewsStatus } | undefined;
    /** Without parameters, it edits a new item. */
    NewsEditor: { id: string } | undefined;
    NewsPreview: { form: NewsForm; publishedAt?: string };
    ReportQueue: undefined;
    FlaggedPosts: undefined;
    People: undefined;
    Person: { id: string };
    AuditLog: undefined;
  }
}

export const manageRoutes: FeatureRoutes = {
  isForEditors: true,
  tab: { name: 'Manage', component: ManageScreen, badge: ManageTabBadge },
  screens: {
    ManagedNews: { component: ManagedNewsScreen },
    NewsEditor: { component: NewsEditorScreen, options: { animation: 'slide_from_bottom' } },
    NewsPreview: { component: NewsPreviewScreen },
    ReportQueue: { component: ReportQueueScreen },
    FlaggedPosts: { component: FlaggedPostsScreen },
    People: { component: PeopleScreen },
    Person: { component: PersonScreen },
    AuditLog: { component: AuditLogScreen },
  },
};
