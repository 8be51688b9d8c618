import { useIsFocused } from '@react-navigation/native';
import { chatApi, type Thread } from '@smart-community/core/chat/api';
import { unitLabel } from '@smart-community/core/people/units';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import { useEffect, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { call } from '../../../data/api';
import { refreshReplies } from '../../../data/cache';
import { liveEvents } from '../../../data/live';
import { Frame } from '../../components/Page';
import { Loaded, Message } from '../../components/States';
import { Callout } from '../../components/Tag';
import { useList, useReply } from '../../hooks/replies';
import type { Screens } from '../../navigation/types';
import { Composer } from './Composer';
import { Transcript } from './Transcript';

const endedWords = {
  steward: phrase(
    'This conversation has ended: the home has another steward, or the resident has left.',
    '该房屋已更换管家或住户已搬离，对话已结束。',
  ),
  rental: phrase(
    'This conversation has ended: the listing is closed, or one of you has left.',
    '房源已下架或一方已搬离，对话已结束。',
  ),
};

const firstWords: Record<Thread['kind'], ReturnType<typeof phrase>> = {
  steward: phrase('Write below. Only the two of you can read it.', '请在下方留言，内容仅你们双方可见。'),
  rental: phrase('Ask the owner below. No phone number is shown.', '请在下方咨询房东，双方号码均不会显示。'),
};

/** A message counts as read only while it is really on screen. */
function useReadMark(id: string, upTo: number | undefined): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused || !upTo) return;
    function mark(): void {
      // If this fails, the thread only stays unread.
      if (AppState.currentState !== 'background')
        call(chatApi.markRead, { params: { id }, body: { upTo: upTo! } }).catch(() => {});
    }
    mark();
    const foreground = AppState.addEventListener('change', mark);
    return () => foreground.remove();
  }, [id, upTo, isFocused]);
}

export default function ChatPage({ id }: Screens['Chat']): ReactElement {
  const thread = useReply(chatApi.get, { params: { id } }).data;
  const messages = useList(chatApi.messages, { params: { id } });
  useReadMark(id, messages.data?.[0]?.position);
  // Messages also arrive while this screen is closed, so its saved copy never counts as fresh.
  useEffect(() => {
    const refresh = (): void => void refreshReplies([chatApi.messages.path]);
    refresh();
    return liveEvents.listen('chat:message', ({ threadId }) => threadId === id && refresh());
  }, [id]);

  return (
    <Frame
      title={thread ? joinPhrases([thread.otherName, unitLabel(thread.unit)], '\n') : phrase('Chat', '对话')}
      reply={messages}
      footer={
        thread &&
        (thread.isOpen ? <Composer key={id} threadId={id} /> : <Callout words={endedWords[thread.kind]} />)
      }
    >
      <Loaded reply={messages}>
        {({ length }) =>
          length > 0 ? (
            <Transcript messages={messages} otherName={thread?.otherName ?? ''} />
          ) : (
            <Message
              icon="chat"
              title={phrase('No messages yet', '还没有消息')}
              hint={thread?.isOpen ? firstWords[thread.kind] : undefined}
            />
          )
        }
      </Loaded>
    </Frame>
  );
}
