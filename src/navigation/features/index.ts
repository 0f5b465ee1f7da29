import type { FeatureRoutes } from '../types';
import { authRoutes } from './auth';
import { browserRoutes } from './browser';

export const features: FeatureRoutes[] = [authRoutes, browserRoutes];
