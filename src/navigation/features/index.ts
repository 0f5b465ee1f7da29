import type { FeatureRoutes } from '../types';
import { authRoutes } from './auth';
import { boardRoutes } from './board';
import { browserRoutes } from './browser';
import { manageRoutes } from './manage';
import { newsRoutes } from './news';

export const features: FeatureRoutes[] = [
  newsRoutes,
  boardRoutes,
  manageRoutes,
  authRoutes,
  browserRoutes,
];
