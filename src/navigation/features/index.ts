import type { FeatureRoutes } from '../types';
import { authRoutes } from './auth';
import { boardRoutes } from './board';
import { browserRoutes } from './browser';
import { newsRoutes } from './news';

export const features: FeatureRoutes[] = [newsRoutes, boardRoutes, authRoutes, browserRoutes];
