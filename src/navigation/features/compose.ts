import { ComposeScreen } from '../../screens/compose/ComposeScreen';
import { PlacePinScreen } from '../../screens/compose/PlacePinScreen';
import type { FeatureRoutes } from '../types';

declare module '../types' {
  interface Routes {
    Compose: undefined;
    PlacePin: undefined;
  }
}

export const composeRoutes: FeatureRoutes = {
  screens: {
    Compose: { component: ComposeScreen, options: { animation: 'slide_from_bottom' } },
    PlacePin: { component: PlacePinScreen },
  },
};
