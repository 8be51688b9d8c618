import { commentApi, commentInput, postApi, type PostComment } from '@smart-community/core/neighbors/api';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { call } from '../../../data/api';
import { isRefusal } from '../../../domain/failure';
import { IconButton } from '../../components/Buttons';
import { SubmitButton, TextField } from '../../components/forms/Fields';
import { Stack } from '../../components/Layout';
import { ListPage } from '../../components/ListPage';
import { Page } from '../../components/Page';
import { Loaded, Message } from '../../components/States';
import { Words } from '../../components/Words';
import { space } from '../../constants/theme';
import { useAccount, useMay } from '../../hooks/account';
import { useAction } from '../../hooks/action';
import { usePalette } from '../../hooks/appearance';
import { useApiForm } from '../../hooks/form';
import { useList, useReply } from '../../hooks/replies';
import { useGo, type Screens } from '../../navigation/types';
import { Byline } from './Byline';
import { PostCard } from './PostCard';

const title = phrase('Post', '动态');

function CommentRow({ comment }: { comment: PostComment }): ReactElement {
  const may = useMay();
  const { quiet } = usePalette();
  const mayDelete = useAccount().user.id === comment.userId || may('posts.moderate');
  const deletion = phrase('Delete the comment', '删除评论');
  const remove = useAction(() => call(commentApi.remove, { params: { id: comment.id } }), {
    ask: { title: phrase('Delete this comment?', '删除这条评论？'), action: deletion, isDestructive: true },
  });
  return (
    <Stack gap="xs" style={styles.comment}>
      <Byline of={comment}>
        {mayDelete && (
          <IconButton icon="delete-outline" color={quiet} label={deletion} onPress={remove.run} />
        )}
      </Byline>
      <Words selectable>{comment.text}</Words>
    </Stack>
  );
}

function CommentForm({ id }: { id: string }): ReactElement {
  const form = useApiForm({
    schema: commentInput,
    defaults: { text: '' },
    draft: `comment.${id}`,
    send: ({ text }, requestId) => call(commentApi.create, { params: { id }, body: { text, requestId } }),
    onDone: (): void => form.reset(),
  });
  return (
    <>
      <TextField
        form={form}
        name="text"
        label={phrase('Your comment', '您的评论')}
        enterKeyHint="send"
        onSubmitEditing={() => void form.submit()}
      />
      <SubmitButton form={form} variant="tonal" label={phrase('Send', '发送')} />
    </>
  );
}

export default function PostPage({ id }: Screens['Post']): ReactElement {
  const go = useGo();
  const post = useReply(postApi.get, { params: { id } });
  const comments = useList(commentApi.list, { params: { id } });
  if (!post.data) {
    return (
      <Page title={title} reply={post}>
        {isRefusal(post.error) ? (
          <Message
            icon="visibility-off"
            tone="neutral"
            title={phrase('This post is no longer shown', '该动态已不可见')}
            hint={phrase('It was deleted, or is hidden for review.', '它已被删除，或正在等待审核。')}
          />
        ) : (
          <Loaded reply={post}>{() => null}</Loaded>
        )}
      </Page>
    );
  }
  return (
    <ListPage
      title={title}
      list={comments}
      renderItem={comment => <CommentRow comment={comment} />}
      empty={{
        icon: 'chat-bubble-outline',
        title: phrase('No comments yet', '暂无评论'),
        hint: phrase('Be the first to reply.', '来发表第一条评论吧。'),
      }}
      footer={<CommentForm id={id} />}
    >
      <PostCard post={post.data} onGone={go.goBack} />
    </ListPage>
  );
}

const styles = StyleSheet.create({ comment: { paddingHorizontal: space.md, paddingVertical: 12 } });
