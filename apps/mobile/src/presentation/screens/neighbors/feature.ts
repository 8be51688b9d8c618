import { phrase } from '@smart-community/core/phrase';
import { onDemand } from '../../components/on-demand';
import type { AppFeature } from '../../navigation/types';

declare module '../../navigation/types' {
  interface Screens {
    Neighbors: undefined;
    NewPost: undefined;
    Post: { id: string };
    ReportedPosts: undefined;
  }
}

export const neighbors: AppFeature = {
  screens: {
    Neighbors: onDemand(() => import('./FeedPage')),
    NewPost: onDemand(() => import('./NewPostPage')),
    Post: onDemand(() => import('./PostPage')),
    ReportedPosts: onDemand(() => import('./ReportedPostsPage')),
  },
  tabs: [
    { screen: 'Neighbors', label: phrase('Neighbors', '邻里'), icon: 'forum', access: 'member', order: 30 },
  ],
  manageRows: [
    {
      screen: 'ReportedPosts',
      label: phrase('Reported posts', '被举报的动态'),
      icon: 'flag',
      access: 'posts.moderate',
      order: 10,
      group: 'life',
    },
  ],
};
