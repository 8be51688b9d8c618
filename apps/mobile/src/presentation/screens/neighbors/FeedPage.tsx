import { postApi } from '@smart-community/core/neighbors/api';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { ListPage } from '../../components/ListPage';
import { useList } from '../../hooks/replies';
import { useGo } from '../../navigation/types';
import { PostCard } from './PostCard';

export default function FeedPage(): ReactElement {
  const go = useGo();
  return (
    <ListPage
      title={phrase('Neighbors', '邻里')}
      layout="cards"
      list={useList(postApi.list, { query: { limit: 20 } })}
      renderItem={post => <PostCard post={post} isInFeed />}
      empty={{
        icon: 'forum',
        title: phrase('No posts yet', '暂无动态'),
        hint: phrase('Say hello, ask for a hand or share some news.', '来打个招呼、找人帮忙或分享新鲜事吧。'),
      }}
      add={{ label: phrase('Write a post', '发布动态'), onPress: () => go.navigate('NewPost') }}
    />
  );
}
