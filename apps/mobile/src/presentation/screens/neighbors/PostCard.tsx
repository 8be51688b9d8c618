import { postApi, REPORTS_TO_HIDE, type Post } from '@smart-community/core/neighbors/api';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { call } from '../../../data/api';
import { ActionButton, IconButton } from '../../components/Buttons';
import { Icon, type IconName } from '../../components/Icon';
import { Cluster, Panel } from '../../components/Layout';
import { PhotoWall } from '../../components/PhotoWall';
import { Tag } from '../../components/Tag';
import { Tappable, type TappableProps } from '../../components/Tappable';
import { Words } from '../../components/Words';
import { space } from '../../constants/theme';
import { useAccount, useMay } from '../../hooks/account';
import { useAction } from '../../hooks/action';
import { usePalette } from '../../hooks/appearance';
import { useGo } from '../../navigation/types';
import { Byline } from './Byline';

const FEED_LINES = 8;

function Counter({
  icon,
  count,
  ...tappable
}: { icon: IconName; count: number } & Omit<TappableProps, 'children'>): ReactElement {
  const { quiet, tones } = usePalette();
  return (
    <Tappable {...tappable} style={styles.counter}>
      <Icon name={icon} color={tappable.checked ? tones.brand.ink : quiet} size={20} />
      <Words size="small" weight="medium" tone={tappable.checked ? 'brand' : 'quiet'}>
        {String(count)}
      </Words>
    </Tappable>
  );
}

function Reactions({ post, onOpen }: { post: Post; onOpen: (() => void) | undefined }): ReactElement {
  const { quiet } = usePalette();
  const isOwn = useAccount().user.id === post.userId;
  const params = { id: post.id };
  const like = useAction(() => call(post.likedByMe ? postApi.unlike : postApi.like, { params }));
  const report = useAction(() => call(postApi.report, { params }), {
    ask: {
      title: phrase('Report this post?', '举报这条动态？'),
      message: phrase(
        `Its author is not told who reported it. After ${REPORTS_TO_HIDE} reports it is hidden until the office reviews it.`,
        `作者不会知道举报人。满 ${REPORTS_TO_HIDE} 人举报后，动态将被隐藏并交由物业审核。`,
      ),
      action: phrase('Send the report', '提交举报'),
      isDestructive: true,
    },
    success: phrase('Thank you for the report', '已收到您的举报'),
  });
  return (
    <Cluster style={styles.reactions}>
      <Counter
        icon={post.likedByMe ? 'favorite' : 'favorite-border'}
        count={post.likes}
        label={phrase(`Like, ${post.likes}`, `点赞, ${post.likes}`)}
        role="checkbox"
        checked={post.likedByMe}
        busy={like.isBusy}
        onPress={like.run}
      />
      {onOpen && (
        <Counter
          icon="chat-bubble-outline"
          count={post.comments}
          label={phrase(`Comments, ${post.comments}`, `评论, ${post.comments}`)}
          onPress={onOpen}
        />
      )}
      <Cluster style={styles.last}>
        {post.reportedByMe ? (
          <Tag label={phrase('Reported', '已举报')} tone="neutral" />
        ) : (
          !isOwn && (
            <IconButton
              icon="outlined-flag"
              color={quiet}
              label={phrase('Report', '举报')}
              onPress={report.run}
            />
          )
        )}
      </Cluster>
    </Cluster>
  );
}

function Review({ post }: { post: Post }): ReactElement {
  const restore = useAction(() => call(postApi.restore, { params: { id: post.id } }), {
    success: phrase('The post is back in the feed', '动态已恢复显示'),
  });
  return (
    <Cluster style={styles.review}>
      <Tag
        tone="caution"
        label={phrase(`Hidden · reports: ${post.reports}`, `已隐藏 · ${post.reports} 人举报`)}
      />
      <ActionButton
        variant="tonal"
        compact
        icon="undo"
        label={phrase('Restore', '恢复')}
        busy={restore.isBusy}
        onPress={restore.run}
      />
    </Cluster>
  );
}

/** In the feed it is cut short and leads to its own page. `onGone` runs once it is deleted. */
export function PostCard({
  post,
  isInFeed,
  onGone,
}: {
  post: Post;
  isInFeed?: boolean;
  onGone?(): void;
}): ReactElement {
  const go = useGo();
  const may = useMay();
  const { quiet } = usePalette();
  const mayDelete = useAccount().user.id === post.userId || may('posts.moderate');
  const deletion = phrase('Delete the post', '删除动态');
  const remove = useAction(() => call(postApi.remove, { params: { id: post.id } }), {
    ask: {
      title: phrase('Delete this post?', '删除这条动态？'),
      message: phrase('Its photos and comments go with it.', '照片和评论将一并删除。'),
      action: deletion,
      isDestructive: true,
    },
    onDone: () => onGone?.(),
  });
  const open = isInFeed ? () => go.navigate('Post', { id: post.id }) : undefined;
  return (
    <Panel gap="sm">
      <Byline of={post}>
        {mayDelete && (
          <IconButton icon="delete-outline" color={quiet} label={deletion} onPress={remove.run} />
        )}
      </Byline>
      {post.text !== '' &&
        (open ? (
          <Tappable label={post.text} onPress={open} style={styles.text}>
            <Words lines={FEED_LINES}>{post.text}</Words>
          </Tappable>
        ) : (
          <Words selectable>{post.text}</Words>
        ))}
      <PhotoWall urls={post.images} />
      {post.hidden ? <Review post={post} /> : <Reactions post={post} onOpen={open} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  text: { justifyContent: 'center' },
  reactions: { marginBottom: -space.sm },
  counter: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingRight: space.md },
  last: { marginLeft: 'auto' },
  review: { justifyContent: 'space-between' },
});
