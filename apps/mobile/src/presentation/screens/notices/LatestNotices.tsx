import { noticeApi } from '@smart-community/core/notices/api';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { Section } from '../../components/Layout';
import { RowGroup } from '../../components/Rows';
import { useReply } from '../../hooks/replies';
import { useGo } from '../../navigation/types';
import { NoticeRow } from './NoticeRow';

export default function LatestNotices(): ReactElement | null {
  const go = useGo();
  const latest = useReply(noticeApi.list, { query: { limit: 3 } }).data?.items ?? [];
  if (latest.length === 0) return null;
  return (
    <Section
      title={phrase('Latest notices', '最新公告')}
      action={{ label: phrase('See all', '查看全部'), onPress: () => go.navigate('Notices') }}
    >
      <RowGroup>
        {latest.map(notice => (
          <NoticeRow key={notice.id} {...notice} />
        ))}
      </RowGroup>
    </Section>
  );
}
