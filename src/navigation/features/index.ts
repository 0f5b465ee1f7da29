import type { FeatureRoutes } from '../types';
import { authRoutes } from './auth';
import { browserRoutes } from './browser';
import { newsRoutes } from './news';

export const features: FeatureRoutes[] = [newsRoutes, authRoutes, browserRoutes];
