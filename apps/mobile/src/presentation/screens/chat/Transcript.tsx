import { Chat, defaultTheme, type MessageType, type Theme } from '@flyerhq/react-native-chat-ui';
import type { ChatMessage } from '@smart-community/core/chat/api';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/Buttons';
import { Words } from '../../components/Words';
import { COLUMN_WIDTH, corner, space } from '../../constants/theme';
import { useAccount, useCommunityTime } from '../../hooks/account';
import { usePalette, useSay, useType } from '../../hooks/appearance';
import type { PagedReply } from '../../hooks/replies';

function useChatTheme(): Theme {
  const { page, card, quiet, tones } = usePalette();
  return {
    ...defaultTheme,
    borders: { ...defaultTheme.borders, messageBorderRadius: corner.lg },
    colors: { ...defaultTheme.colors, background: page, primary: tones.brand.ink, secondary: card },
    fonts: { ...defaultTheme.fonts, dateDividerTextStyle: { ...useType('small'), color: quiet } },
  };
}

function asBubble({ id, authorId, text, at }: ChatMessage): MessageType.Text {
  return { type: 'text', id, text, author: { id: authorId }, createdAt: Date.parse(at) };
}

interface TranscriptProps {
  messages: PagedReply<ChatMessage>;
  otherName: string;
}

export function Transcript({ messages, otherName }: TranscriptProps): ReactElement {
  const { user } = useAccount();
  const { moment } = useCommunityTime();
  const say = useSay();

  // The library's own text bubble fetches a preview of each link, which would tell a stranger's server who reads it.
  function renderText({ author, text }: MessageType.Text): ReactElement {
    const isMine = author.id === user.id;
    const spoken = joinPhrases([isMine ? phrase('You', '我') : otherName, text], ': ');
    return (
      <View accessible role="article" aria-label={say(spoken)} style={styles.bubble}>
        <Words selectable {...(isMine && { tone: 'onInk' })}>
          {text}
        </Words>
      </View>
    );
  }

  const earlier = messages.hasMore ? (
    <ActionButton
      variant="quiet"
      label={phrase('Earlier messages', '更早的消息')}
      onPress={messages.loadMore}
    />
  ) : null;
  return (
    <View style={styles.column}>
      <Chat
        user={{ id: user.id }}
        messages={(messages.data ?? []).map(asBubble)}
        theme={useChatTheme()}
        renderTextMessage={renderText}
        customDateHeaderText={at => say(moment(at))}
        flatListProps={{ ListFooterComponent: earlier, contentContainerStyle: styles.list }}
        // The composer is the frame's footer, which keeps drafts and clears the keyboard as on every form.
        customBottomComponent={() => null}
        onSendPress={() => {}}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  list: { flexGrow: 1, justifyContent: 'flex-end' },
  bubble: { paddingHorizontal: 14, paddingVertical: space.sm + 2 },
});
