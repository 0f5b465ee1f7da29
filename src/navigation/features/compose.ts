import { ComposeScreen } from '../../screens/compose/ComposeScreen';
import { PinPickerScreen } from '../../screens/compose/PinPickerScreen';
import type { FeatureRoutes } from '../types';

declare module '../types' {
  interface Routes {
    Compose: undefined;
    PinPicker: undefined;
  }
}

export const composeRoutes: FeatureRoutes = {
  screens: {
    Compose: { component: ComposeScreen, options: { animation: 'slide_from_bottom' } },
    PinPicker: { component: PinPickerScreen },
  },
};
