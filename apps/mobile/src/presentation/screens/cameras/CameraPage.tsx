import { useIsFocused } from '@react-navigation/native';
import { cameraApi } from '@smart-community/core/cameras/api';
import { phrase } from '@smart-community/core/phrase';
import { useSyncExternalStore, type ReactElement } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { call } from '../../../data/api';
import { LiveVideo } from '../../components/LiveVideo';
import { column, Frame } from '../../components/Page';
import { Callout } from '../../components/Tag';
import { space } from '../../constants/theme';
import type { Screens } from '../../navigation/types';

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

export default function CameraPage({ id, name, simulated }: Screens['Camera']): ReactElement {
  const isInPocket = useSyncExternalStore(watchAppState, () => AppState.currentState === 'background');
  // Video that nobody sees would still use the phone's data and the estate's uplink.
  const isSeen = useIsFocused() && !isInPocket;
  return (
    <Frame title={name}>
      <View style={[column, styles.content]}>
        {simulated && (
          <Callout
            words={phrase('A simulated camera, showing a test pattern.', '这是模拟摄像头，显示测试图案。')}
          />
        )}
        {isSeen && <LiveVideo title={name} getLink={() => call(cameraApi.link, { params: { id } })} />}
      </View>
    </Frame>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, gap: space.sm } });
