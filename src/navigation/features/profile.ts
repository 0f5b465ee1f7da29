import { AppearanceScreen } from '../../screens/profile/AppearanceScreen';
import { ContactScreen } from '../../screens/profile/ContactScreen';
import { EditNameScreen } from '../../screens/profile/EditNameScreen';
import { LegalPageScreen } from '../../screens/profile/LegalPageScreen';
import { MutedAuthorsScreen } from '../../screens/profile/MutedAuthorsScreen';
import { ProfileScreen } from '../../screens/profile/ProfileScreen';
import type { LegalPageId } from '../../services/api/generated';
import type { FeatureRoutes } from '../types';

declare module '../types' {
  interface Routes {
    EditName: undefined;
    Appearance: undefined;
    MutedAuthors: undefined;
    Contact: undefined;
    LegalPage: { id: LegalPageId; title: string };
  }
}

export const profileRoutes: FeatureRoutes = {
  tab: { name: 'Profile', component: ProfileScreen },
  screens: {
    EditName: { component: EditNameScreen, options: { animation: 'slide_from_bottom' } },
    Appearance: { component: AppearanceScreen },
    MutedAuthors: { component: MutedAuthorsScreen },
    Contact: { component: ContactScreen },
    LegalPage: { component: LegalPageScreen },
  },
};
