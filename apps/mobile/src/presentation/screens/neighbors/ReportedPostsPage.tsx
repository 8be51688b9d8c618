import { postApi, REPORTS_TO_HIDE } from '@smart-community/core/neighbors/api';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { ListPage } from '../../components/ListPage';
import { useList } from '../../hooks/replies';
import { PostCard } from './PostCard';

export default function ReportedPostsPage(): ReactElement {
  return (
    <ListPage
      title={phrase('Reported posts', '被举报的动态')}
      layout="cards"
      list={useList(postApi.hidden)}
      renderItem={post => <PostCard post={post} />}
      empty={{
        icon: 'task-alt',
        tone: 'good',
        title: phrase('Nothing to review', '没有待审核的动态'),
        hint: phrase(
          `A post that ${REPORTS_TO_HIDE} people report waits here, hidden.`,
          `被 ${REPORTS_TO_HIDE} 人举报的动态会被隐藏，并在此等待审核。`,
        ),
      }}
    />
  );
}
