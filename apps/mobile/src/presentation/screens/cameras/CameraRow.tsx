import type { Camera } from '@smart-community/core/cameras/api';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { Row } from '../../components/Rows';
import { presenceTag } from '../gateways/presence';

export function CameraRow({ camera, onPress }: { camera: Camera; onPress(): void }): ReactElement {
  return (
    <Row
      icon={camera.public ? 'videocam' : 'lock'}
      title={camera.name}
      detail={joinPhrases([
        camera.public ? phrase('Public', '公开') : phrase('Staff only', '仅员工'),
        camera.simulated && phrase('Simulated', '模拟'),
      ])}
      tag={!camera.online && presenceTag(false)}
      onPress={onPress}
    />
  );
}
