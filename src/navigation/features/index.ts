import type { FeatureRoutes } from '../types';
import { authRoutes } from './auth';
import { boardRoutes } from './board';
import { browserRoutes } from './browser';
import { composeRoutes } from './compose';
import { directoryRoutes } from './directory';
import { manageRoutes } from './manage';
import { managePortalRoutes } from './managePortal';
import { newsRoutes } from './news';
import { notificationRoutes } from './notifications';
import { profileRoutes } from './profile';

export const features: FeatureRoutes[] = [
  newsRoutes,
  boardRoutes,
  composeRoutes,
  directoryRoutes,
  manageRoutes,
  managePortalRoutes,
  profileRoutes,
  notificationRoutes,
  authRoutes,
  browserRoutes,
];
