import { useIsFocused } from '@react-navigation/native';
import { courseApi, type PlayerSignal } from '@smart-community/core/classroom/api';
import { phrase } from '@smart-community/core/phrase';
import { SECOND } from '@smart-community/core/time';
import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { call } from '../../../data/api';
import { useSettings } from '../../../data/settings';
import { wordsFor } from '../../../domain/failure';
import { WebFrame } from '../../../infrastructure/WebFrame';
import { Panel } from '../../components/Layout';
import { Setback } from '../../components/States';
import { corner } from '../../constants/theme';
import { useSay, type Wording } from '../../hooks/appearance';

const PATIENCE = 25 * SECOND;
const NO_VIDEO = phrase(
  'Check your connection. If it keeps failing, tell the office.',
  '请检查网络。如多次失败，请告知物业。',
);

interface PlayerProps {
  courseId: string;
  lessonId: string;
  title: string;
  onEnded(): void;
}

/** One try at playing, on a link of its own. */
function Attempt({
  courseId,
  lessonId,
  title,
  onEnded,
  onFailed,
}: PlayerProps & { onFailed(why: Wording): void }): ReactElement {
  const say = useSay();
  const serverUrl = useSettings(settings => settings.serverUrl);
  const [path, setPath] = useState<string>();
  const [isReady, setReady] = useState(false);

  useEffect(() => {
    call(courseApi.openPlayer, { params: { id: courseId, lessonId } }).then(
      link => setPath(link.path),
      error => onFailed(wordsFor(error)),
    );
  }, [courseId, lessonId, onFailed]);

  useEffect(() => {
    if (isReady || !path) return;
    const timer = setTimeout(() => onFailed(NO_VIDEO), PATIENCE);
    return () => clearTimeout(timer);
  }, [isReady, path, onFailed]);

  function hear(signal: PlayerSignal): void {
    if (signal === 'ready') setReady(true);
    if (signal === 'ended') onEnded();
    if (signal === 'failed') onFailed(NO_VIDEO);
  }

  return (
    <View style={styles.screen}>
      {path && (
        <WebFrame
          title={title}
          source={{ uri: serverUrl + path }}
          onMessage={hear}
          onFailure={() => hear('failed')}
        />
      )}
      {!isReady && (
        <ActivityIndicator
          size="large"
          color="#FFF"
          aria-label={say(phrase('Loading', '加载中'))}
          style={styles.waiting}
        />
      )}
    </View>
  );
}

export function LessonPlayer(props: PlayerProps): ReactElement | null {
  const [failure, setFailure] = useState<Wording | null>(null);
  // Otherwise its sound would go on under another tab.
  if (!useIsFocused()) return null;
  if (!failure) return <Attempt {...props} onFailed={setFailure} />;
  return (
    <Panel>
      <Setback
        icon="videocam-off"
        title={phrase('The video did not load', '视频加载失败')}
        hint={failure}
        onRetry={() => setFailure(null)}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  screen: { aspectRatio: 16 / 9, borderRadius: corner.lg, overflow: 'hidden', backgroundColor: '#000' },
  waiting: { position: 'absolute', inset: 0, backgroundColor: '#000' },
});
