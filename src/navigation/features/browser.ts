import { BrowserScreen } from '../../screens/browser/BrowserScreen';
import type { FeatureRoutes } from '../types';

declare module '../types' {
  interface Routes {
    /** A web page, or a file of the `files` adapter. */
    Browser: { url: string; title?: string } | { fileName: string; title: string };
  }
}

export const browserRoutes: FeatureRoutes = {
  screens: {
    Browser: { component: BrowserScreen, options: { animation: 'slide_from_bottom' } },
  },
};
