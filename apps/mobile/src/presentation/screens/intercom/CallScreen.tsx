import { UNLOCK_TIMEOUT } from '@smart-community/core/doors/outcomes';
import { callApi, type IntercomCall } from '@smart-community/core/intercom/calls';
import { phrase } from '@smart-community/core/phrase';
import { SECOND, toIso } from '@smart-community/core/time';
import { useState, type ReactElement } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { v4 as randomId } from 'uuid';
import { call } from '../../../data/api';
import { serverNow } from '../../../data/server-clock';
import { wordsFor } from '../../../domain/failure';
import { ActionButton } from '../../components/Buttons';
import { Cluster } from '../../components/Layout';
import { LiveVideo } from '../../components/LiveVideo';
import { column } from '../../components/Page';
import { Callout } from '../../components/Tag';
import { Words } from '../../components/Words';
import { space } from '../../constants/theme';
import { usePalette, useSay, type Wording } from '../../hooks/appearance';

interface CallScreenProps {
  current: IntercomCall;
  onAnswered(answered: IntercomCall): void;
  onHungUp(): void;
}

function stageOf({ status, isOutgoing }: IntercomCall): Wording {
  if (status === 'answered') return phrase('Connected', '通话中');
  return isOutgoing ? phrase('Calling…', '正在呼叫…') : phrase('Incoming video call', '视频呼叫来电');
}

export function CallScreen({ current, onAnswered, onHungUp }: CallScreenProps): ReactElement {
  const { page } = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  const title = useSay()(current.otherEnd);
  const [busy, setBusy] = useState<'answer' | 'open' | null>(null);
  // Said here, since a toast would be drawn beneath the call.
  const [outcome, setOutcome] = useState<{ words: Wording; tone: 'good' | 'bad' } | null>(null);
  const request = { params: { id: current.id }, communityId: current.communityId };

  function run(name: typeof busy, work: Promise<unknown>): void {
    setBusy(name);
    setOutcome(null);
    work.catch(error => setOutcome({ words: wordsFor(error), tone: 'bad' })).finally(() => setBusy(null));
  }

  async function openDoor(): Promise<void> {
    const body = { requestId: randomId(), tappedAt: toIso(serverNow()) };
    await call(callApi.open, { ...request, body, timeout: UNLOCK_TIMEOUT + 2 * SECOND });
    setOutcome({ words: phrase(`${title} is open`, `${title}已打开`), tone: 'good' });
  }

  function hangUp(): void {
    onHungUp();
    // Unheard, the call still lapses on the server, and this phone has already stopped sending.
    call(callApi.hangUp, request).catch(() => {});
  }

  const screen = (
    <View
      aria-modal={Platform.OS === 'ios' || undefined}
      style={[StyleSheet.absoluteFill, { backgroundColor: page, paddingTop: top, paddingBottom: bottom }]}
    >
      <View style={[column, styles.content]}>
        <View>
          <Words role="heading" size="title" weight="bold" center lines={2}>
            {title}
          </Words>
          <Words role="alert" tone="quiet" center>
            {stageOf(current)}
          </Words>
        </View>
        <LiveVideo title={title} getLink={() => call(callApi.link, request)} />
        {outcome && <Callout {...outcome} icon={outcome.tone === 'good' ? 'check-circle' : 'error'} />}
        {current.doorId && (
          <ActionButton
            variant="tonal"
            icon="lock-open"
            label={phrase('Open Door', '开门')}
            busy={busy === 'open'}
            onPress={() => run('open', openDoor())}
          />
        )}
        <Cluster>
          <ActionButton
            variant="danger"
            icon="call-end"
            label={phrase('Hang up', '挂断')}
            onPress={hangUp}
            style={styles.share}
          />
          {current.status === 'ringing' && !current.isOutgoing && (
            <ActionButton
              icon="videocam"
              label={phrase('Answer', '接听')}
              busy={busy === 'answer'}
              onPress={() => run('answer', call(callApi.answer, request).then(onAnswered))}
              style={styles.share}
            />
          )}
        </Cluster>
      </View>
    </View>
  );
  // On iOS a modal would not appear over a sheet that is already open.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{screen}</FullWindowOverlay>;
  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={() => {}}>
      {screen}
    </Modal>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, gap: space.sm }, share: { flexGrow: 1 } });
