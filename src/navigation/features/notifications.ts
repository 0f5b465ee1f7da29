import { NotificationsScreen } from '../../screens/notifications/NotificationsScreen';
import type { FeatureRoutes } from '../types';

declare module '../types' {
  interface Routes {
    Notifications: undefined;
  }
}

export const notificationRoutes: FeatureRoutes = {
  screens: { Notifications: { component: NotificationsScreen, path: 'notifications' } },
};
