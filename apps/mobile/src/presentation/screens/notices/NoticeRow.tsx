import type { NoticeSummary } from '@smart-community/core/notices/api';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { Row } from '../../components/Rows';
import { useCommunityTime } from '../../hooks/account';
import { useGo } from '../../navigation/types';

export function NoticeRow({ id, title, publishedAt, read }: NoticeSummary): ReactElement {
  const go = useGo();
  const { moment } = useCommunityTime();
  return (
    <Row
      icon="campaign"
      tone={read ? 'neutral' : 'brand'}
      title={title}
      detail={moment(publishedAt)}
      tag={!read && { label: phrase('Unread', '未读'), tone: 'brand' }}
      onPress={() => go.navigate('Notice', { id })}
    />
  );
}
