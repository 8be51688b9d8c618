import { phrase } from '@smart-community/core/phrase';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useConnection } from '../../data/connection';
import { wordsFor } from '../../domain/failure';
import { space, type Tone } from '../constants/theme';
import { useCommunityTime } from '../hooks/account';
import { usePalette, useSay, type Wording } from '../hooks/appearance';
import type { Reply } from '../hooks/replies';
import { ActionButton } from './Buttons';
import { Icon, IconBadge, type IconName } from './Icon';
import { Words } from './Words';

export interface MessageProps {
  icon: IconName;
  title: Wording;
  /** What to do next. */
  hint?: Wording | undefined;
  tone?: Tone;
  children?: ReactNode;
}

/** A centred icon and a few words, for an empty list, a wait or a failure. */
export function Message({ icon, title, hint, tone, children }: MessageProps): ReactElement {
  return (
    <View style={styles.message}>
      <IconBadge name={icon} tone={tone} size={64} />
      <Words role="heading" size="title" weight="bold" center>
        {title}
      </Words>
      {hint ? (
        <Words tone="quiet" center>
          {hint}
        </Words>
      ) : null}
      {children}
    </View>
  );
}

export function Spinner(): ReactElement {
  return (
    <ActivityIndicator
      size="large"
      color={usePalette().tones.brand.ink}
      aria-label={useSay()(phrase('Loading', '加载中'))}
      style={styles.spinner}
    />
  );
}

/** What went wrong, with a way to try again. */
export function Setback({
  onRetry,
  ...message
}: Omit<MessageProps, 'tone' | 'children'> & { onRetry(): unknown }): ReactElement {
  return (
    <Message {...message} tone="caution">
      <ActionButton label={phrase('Try again', '重试')} variant="tonal" compact onPress={onRetry} />
    </Message>
  );
}

/** Shows a reply once there is one, and until then a spinner or the reason with a retry. */
export function Loaded<Data>({
  reply,
  children,
}: {
  reply: Reply<Data>;
  children(data: Data): ReactNode;
}): ReactNode {
  if (reply.data !== undefined) return children(reply.data);
  if (!reply.error) return <Spinner />;
  return (
    <Setback
      icon="cloud-off"
      title={phrase('Could not load this', '加载失败')}
      hint={wordsFor(reply.error)}
      onRetry={reply.refresh}
    />
  );
}

/** Says that what is on screen is a saved copy, and from when. */
export function OfflineStrip({ reply }: { reply?: Reply<unknown> | undefined }): ReactElement | null {
  const isOnline = useConnection(connection => connection.isOnline);
  const { ink, tint } = usePalette().tones.caution;
  const { moment } = useCommunityTime();
  const saved = reply?.data === undefined ? null : moment(reply.savedAt);
  if (isOnline && !(saved && reply?.error)) return null;
  const state = isOnline ? phrase('Not up to date', '未能更新') : phrase('Offline', '离线');
  return (
    <View role="status" style={[styles.strip, { backgroundColor: tint }]}>
      <Icon name="cloud-off" color={ink} size={16} />
      <Words size="small" tone="caution">
        {saved
          ? phrase(
              `${state.en} · saved ${saved.en.replace(/^[TY]/, first => first.toLowerCase())}`,
              `${state.zh} · 保存于${saved.zh}`,
            )
          : state}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'center', gap: space.sm, paddingVertical: space.md, paddingHorizontal: space.sm },
  spinner: { padding: space.xl },
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: 6,
    paddingHorizontal: space.md,
  },
});
