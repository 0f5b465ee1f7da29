import { NewsDetailScreen } from '../../screens/news/NewsDetailScreen';
import { NewsListScreen } from '../../screens/news/NewsListScreen';
import { SavedNewsScreen } from '../../screens/news/SavedNewsScreen';
import type { FeatureRoutes } from '../types';

declare module '../types' {
  interface Routes {
    NewsDetail: { id: string };
    SavedNews: undefined;
  }
}

export const newsRoutes: FeatureRoutes = {
  tab: { name: 'News', component: NewsListScreen },
  screens: {
    NewsDetail: { component: NewsDetailScreen, path: 'news/:id' },
    SavedNews: { component: SavedNewsScreen },
  },
};
