import { noticeApi } from '@smart-community/core/notices/api';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import { useEffect, type ReactElement } from 'react';
import { call } from '../../../data/api';
import { refreshReplies } from '../../../data/cache';
import { useConnection } from '../../../data/connection';
import { IconButton } from '../../components/Buttons';
import { Frame } from '../../components/Page';
import { Loaded } from '../../components/States';
import { useCommunityTime, useMay } from '../../hooks/account';
import { useReply } from '../../hooks/replies';
import { useGo, type Screens } from '../../navigation/types';
import { RichTextView } from '../rich-text/RichTextView';

export default function NoticePage({ id }: Screens['Notice']): ReactElement {
  const go = useGo();
  const { moment } = useCommunityTime();
  const mayEdit = useMay()(noticeApi.update.access);
  const reply = useReply(noticeApi.get, { params: { id } });
  const notice = reply.data;
  const isOnline = useConnection(connection => connection.isOnline);
  const needsMark = isOnline && notice?.read === false;

  useEffect(() => {
    if (!needsMark) return;
    // If this fails the notice stays unread, and the next opening tries again.
    call(noticeApi.markRead, { params: { id } })
      .then(() => refreshReplies([noticeApi.list.path, noticeApi.get.path]))
      .catch(() => {});
  }, [id, needsMark]);

  return (
    <Frame
      title={phrase('Notice', '公告')}
      reply={reply}
      actions={
        mayEdit &&
        notice && (
          <IconButton
            icon="edit"
            label={phrase('Edit', '编辑')}
            onPress={() => go.navigate('NoticeEditor', { notice })}
          />
        )
      }
    >
      <Loaded reply={reply}>
        {({ title, body, publishedAt, readBy: { length: readers } }) => (
          <RichTextView
            title={title}
            detail={joinPhrases([
              moment(publishedAt),
              mayEdit && phrase(`Read by ${readers}`, `${readers} 人已读`),
            ])}
            body={body}
          />
        )}
      </Loaded>
    </Frame>
  );
}
