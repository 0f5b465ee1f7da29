import { BoardScreen } from '../../screens/board/BoardScreen';
import { EditPostScreen } from '../../screens/board/EditPostScreen';
import { FlagPostScreen } from '../../screens/board/FlagPostScreen';
import { MyPostsScreen } from '../../screens/board/MyPostsScreen';
import { PostDetailScreen } from '../../screens/board/PostDetailScreen';
import { PostLocationScreen } from '../../screens/board/PostLocationScreen';
import { ReportMapScreen } from '../../screens/board/ReportMapScreen';
import type { Location, MutedUser } from '../../services/api/generated';
import type { FeatureRoutes } from '../types';

declare module '../types' {
  interface Routes {
    PostDetail: { id: string };
    PostLocation: Location;
    EditPost: { id: string; text: string };
    FlagPost: { id: string; author?: MutedUser };
    ReportMap: undefined;
    MyPosts: undefined;
  }
}

export const boardRoutes: FeatureRoutes = {
  tab: { name: 'Board', component: BoardScreen },
  screens: {
    PostDetail: { component: PostDetailScreen, path: 'posts/:id' },
    PostLocation: { component: PostLocationScreen },
    EditPost: { component: EditPostScreen, options: { animation: 'slide_from_bottom' } },
    FlagPost: { component: FlagPostScreen, options: { animation: 'slide_from_bottom' } },
    ReportMap: { component: ReportMapScreen },
    MyPosts: { component: MyPostsScreen },
  },
};
