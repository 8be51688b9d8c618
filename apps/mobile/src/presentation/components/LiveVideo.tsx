import { phrase } from '@smart-community/core/phrase';
import type { StreamLink } from '@smart-community/core/streams/api';
import type { PageReport } from '@smart-community/core/streams/protocol';
import { SECOND } from '@smart-community/core/time';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSettings } from '../../data/settings';
import { wordsFor } from '../../domain/failure';
import { openAppSettings } from '../../infrastructure/device';
import { WebFrame } from '../../infrastructure/WebFrame';
import { corner, space } from '../constants/theme';
import { usePalette, useSay, type Wording } from '../hooks/appearance';
import { ActionButton } from './Buttons';
import { Setback, Spinner } from './States';
import { Callout } from './Tag';

const LOAD_TIMEOUT = 15 * SECOND;
const NOT_LOADED = phrase('Check your connection.', '请检查网络连接。');

interface LiveVideoProps {
  title: Wording;
  /** Asked again at each retry, since a link is short-lived. */
  getLink(): Promise<StreamLink>;
}

function Playing({
  title,
  getLink,
  onFailure,
}: LiveVideoProps & { onFailure(why: Wording): void }): ReactElement {
  const serverUrl = useSettings(settings => settings.serverUrl);
  const { card } = usePalette();
  const say = useSay();
  const [path, setPath] = useState<string | null>(null);
  const [stage, setStage] = useState<'loading' | 'loaded' | 'playing'>('loading');
  const [lacksCamera, setLacksCamera] = useState(false);

  const fail = useEffectEvent(onFailure);
  const askForLink = useEffectEvent(getLink);
  useEffect(() => {
    askForLink().then(
      link => setPath(link.path),
      error => fail(wordsFor(error)),
    );
  }, []);
  useEffect(() => {
    if (!path || stage !== 'loading') return;
    const timer = setTimeout(() => fail(NOT_LOADED), LOAD_TIMEOUT);
    return () => clearTimeout(timer);
  }, [path, stage]);

  function receive(text: string): void {
    const report = JSON.parse(text) as PageReport;
    if (report.state === 'failed') onFailure(report.words);
    else if (report.state === 'noCamera') setLacksCamera(true);
    else setStage(report.state);
  }

  return (
    <>
      <View style={styles.picture}>
        {path && (
          <WebFrame
            source={{ uri: serverUrl + path }}
            title={say(title)}
            onMessage={receive}
            onFailure={() => onFailure(NOT_LOADED)}
          />
        )}
        {stage !== 'playing' && (
          <View style={[StyleSheet.absoluteFill, styles.centred, { backgroundColor: card }]}>
            <Spinner />
          </View>
        )}
      </View>
      {lacksCamera && (
        <Callout
          tone="caution"
          words={phrase(
            'Allow the camera and microphone, so that you can be seen and heard.',
            '请允许使用摄像头和麦克风，对方才能看到和听到您。',
          )}
        >
          <ActionButton
            compact
            variant="outline"
            label={phrase('Open Settings', '打开设置')}
            onPress={openAppSettings}
          />
        </Callout>
      )}
    </>
  );
}

/** Fills its parent with the server's stream page, or with why it failed and a retry. */
export function LiveVideo(props: LiveVideoProps): ReactElement {
  const [failure, setFailure] = useState<Wording | null>(null);
  if (!failure) return <Playing {...props} onFailure={setFailure} />;
  return (
    <ScrollView contentContainerStyle={styles.centred}>
      <Setback
        icon="videocam-off"
        title={phrase('No video', '无法播放视频')}
        hint={failure}
        onRetry={() => setFailure(null)}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  picture: { flex: 1, minHeight: 120, borderRadius: corner.lg, overflow: 'hidden' },
  centred: { flexGrow: 1, justifyContent: 'center', padding: space.md },
});
