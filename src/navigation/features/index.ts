import type { FeatureRoutes } from '../types';
import { authRoutes } from './auth';
import { boardRoutes } from './board';
import { browserRoutes } from './browser';
import { curationRoutes } from './curation';
import { composeRoutes } from './compose';
import { directoryRoutes } from './directory';
import { manageRoutes } from './manage';
import { newsRoutes } from './news';
import { notificationRoutes } from './notifications';
import { profileRoutes } from './profile';

export const features: FeatureRoutes[] = [
  newsRoutes,
  boardRoutes,
  composeRoutes,
  directoryRoutes,
  manageRoutes,
  curationRoutes,
  profileRoutes,
  notificationRoutes,
  authRoutes,
  browserRoutes,
];
