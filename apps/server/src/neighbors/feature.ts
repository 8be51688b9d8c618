import type { Feature } from '../platform/server';
import { addCommentRoutes } from './comments';
import { addModerationRoutes } from './moderation';
import { addPostRoutes } from './posts';
import { announceFeed } from './queries';
import { createPostTables } from './tables';

const erased = { by: 'userId', onDeletion: 'erase' } as const;

export const neighbors: Feature = {
  migrations: { '0280-posts': createPostTables },
  tables: { posts: erased, postComments: erased, postLikes: erased, postReports: erased },
  register(server) {
    addPostRoutes(server);
    addCommentRoutes(server);
    addModerationRoutes(server);
    server.hooks.on('accountDeleting', async (tx, { userId }) => {
      const postedIn = await tx
        .selectFrom('posts')
        .select('communityId')
        .distinct()
        .where('userId', '=', userId)
        .execute();
      for (const { communityId } of postedIn) announceFeed(server, tx, communityId);
    });
  },
};
