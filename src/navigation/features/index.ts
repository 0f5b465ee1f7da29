import type { FeatureRoutes } from '../types';
import { browserRoutes } from './browser';

export const features: FeatureRoutes[] = [browserRoutes];
