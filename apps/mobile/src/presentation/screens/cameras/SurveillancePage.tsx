import { cameraApi } from '@smart-community/core/cameras/api';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { ListPage } from '../../components/ListPage';
import { useList } from '../../hooks/replies';
import { useGo } from '../../navigation/types';
import { CameraRow } from './CameraRow';

export default function SurveillancePage(): ReactElement {
  const go = useGo();
  return (
    <ListPage
      title={phrase('Surveillance', '视频监控')}
      list={useList(cameraApi.list)}
      renderItem={camera => <CameraRow camera={camera} onPress={() => go.navigate('Camera', camera)} />}
      empty={{
        icon: 'videocam-off',
        title: phrase('No cameras to watch', '暂无可查看的摄像头'),
        hint: phrase(
          'Cameras that the office opens to you appear here.',
          '物业向您开放的摄像头会显示在这里。',
        ),
      }}
    />
  );
}
