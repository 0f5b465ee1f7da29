import { CategoryScreen } from '../../screens/directory/CategoryScreen';
import { EntryDetailScreen } from '../../screens/directory/EntryDetailScreen';
import { EntryLocationScreen } from '../../screens/directory/EntryLocationScreen';
import { ServiceScreen } from '../../screens/directory/ServiceScreen';
import { WasteCalendarScreen } from '../../screens/directory/WasteCalendarScreen';
import { WasteDisposalScreen } from '../../screens/directory/WasteDisposalScreen';
import type { Location } from '../../services/api/generated';
import type { FeatureRoutes } from '../types';

declare module '../types' {
  interface Routes {
    Category: { id: string };
    EntryDetail: { id: string };
    EntryLocation: { name: string; location: Location };
    WasteDisposal: undefined;
    WasteCalendar: undefined;
  }
}

export const directoryRoutes: FeatureRoutes = {
  tab: { name: 'Service', component: ServiceScreen },
  screens: {
    Category: { component: CategoryScreen },
    EntryDetail: { component: EntryDetailScreen },
    EntryLocation: { component: EntryLocationScreen },
    WasteDisposal: { component: WasteDisposalScreen, path: 'waste' },
    WasteCalendar: { component: WasteCalendarScreen },
  },
};
