import { inboxApi, type InboxMessage, type InboxTopic } from '@smart-community/core/inbox/api';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import { useEffect, useState, type ReactElement } from 'react';
import { call } from '../../../data/api';
import { askToNotify } from '../../../infrastructure/notifications';
import type { IconName } from '../../components/Icon';
import { ListPage } from '../../components/ListPage';
import { Row } from '../../components/Rows';
import { useAccount, useCommunityTime } from '../../hooks/account';
import { useList } from '../../hooks/replies';
import { useGo } from '../../navigation/types';

const icons: Record<InboxTopic, IconName> = {
  neighbors: 'forum',
  care: 'favorite',
  security: 'shield',
  membership: 'how-to-reg',
  visitors: 'person-pin',
  doors: 'door-front',
  office: 'campaign',
};

function MessageRow({
  message: { topic, title, body, link, createdAt, read, communityId },
}: {
  message: InboxMessage;
}): ReactElement {
  const go = useGo();
  // Opening the inbox marks everything read, and what was new stays marked while it is open.
  const [wasUnread] = useState(!read);
  const isHere = useAccount().community?.id === communityId;
  return (
    <Row
      icon={icons[topic]}
      tone={topic === 'security' ? 'caution' : 'brand'}
      title={title}
      detail={joinPhrases([body, useCommunityTime().moment(createdAt)], '\n')}
      tag={wasUnread && { label: phrase('New', '新'), tone: 'brand' }}
      onPress={link && isHere ? () => go.navigate(...([link.screen, link.params] as never)) : undefined}
    />
  );
}

export default function InboxPage(): ReactElement {
  const messages = useList(inboxApi.list);
  const upTo = messages.data?.find(({ read }) => !read)?.createdAt;
  useEffect(() => void askToNotify(), []);
  useEffect(() => {
    // Offline, they simply stay unread.
    if (upTo) call(inboxApi.markRead, { body: { upTo } }).catch(() => {});
  }, [upTo]);
  return (
    <ListPage
      title={phrase('Messages', '消息')}
      list={messages}
      renderItem={message => <MessageRow message={message} />}
      empty={{
        icon: 'notifications-none',
        title: phrase('No messages', '暂无消息'),
        hint: phrase(
          'News about your home and doors arrives here.',
          '与您的房屋和门禁有关的消息会显示在这里。',
        ),
      }}
    />
  );
}
