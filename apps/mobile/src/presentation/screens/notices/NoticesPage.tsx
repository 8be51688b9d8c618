import { noticeApi } from '@smart-community/core/notices/api';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { ListPage } from '../../components/ListPage';
import { useMay } from '../../hooks/account';
import { useList } from '../../hooks/replies';
import { useGo } from '../../navigation/types';
import { NoticeRow } from './NoticeRow';

export default function NoticesPage(): ReactElement {
  const go = useGo();
  const mayEdit = useMay()(noticeApi.create.access);
  return (
    <ListPage
      title={phrase('Notices', '公告')}
      list={useList(noticeApi.list)}
      renderItem={notice => <NoticeRow {...notice} />}
      empty={{
        icon: 'campaign',
        title: phrase('No notices yet', '暂无公告'),
        hint: mayEdit
          ? phrase('Write the first one with the + button.', '点击 + 发布第一条公告。')
          : phrase('News from the office will appear here.', '物业发布的公告会显示在这里。'),
      }}
      add={
        mayEdit && {
          label: phrase('Write a notice', '写公告'),
          onPress: () => go.navigate('NoticeEditor', {}),
        }
      }
    />
  );
}
