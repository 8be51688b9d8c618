import { cameraApi } from '@smart-community/core/cameras/api';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { ListPage } from '../../components/ListPage';
import { useList } from '../../hooks/replies';
import { useGo } from '../../navigation/types';
import { CameraRow } from './CameraRow';

export default function CameraRegistryPage(): ReactElement {
  const go = useGo();
  return (
    <ListPage
      title={phrase('Cameras', '摄像头')}
      list={useList(cameraApi.setups)}
      renderItem={camera => (
        <CameraRow camera={camera} onPress={() => go.navigate('CameraEditor', { camera })} />
      )}
      empty={{
        icon: 'videocam',
        title: phrase('No cameras yet', '暂无摄像头'),
        hint: phrase(
          'Add one by its RTSP address, or try a simulated one.',
          '可通过 RTSP 地址添加，或先试用模拟摄像头。',
        ),
      }}
      add={{ label: phrase('Add a camera', '添加摄像头'), onPress: () => go.navigate('CameraEditor', {}) }}
    />
  );
}
