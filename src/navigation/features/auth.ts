import { SignInScreen } from '../../screens/auth/SignInScreen';
import type { FeatureRoutes } from '../types';

declare module '../types' {
  interface Routes {
    SignIn: undefined;
  }
}

export const authRoutes: FeatureRoutes = {
  screens: { SignIn: { component: SignInScreen } },
};
