import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import type { Position } from '../../../domain/nearby';
import { openAppSettings } from '../../../infrastructure/device';
import { hasLocationSettings } from '../../../infrastructure/position';
import { ActionButton } from '../../components/Buttons';
import { Callout } from '../../components/Tag';

const failures = {
  denied: phrase(
    'This app may not use your location. Allow it in Settings.',
    '未获得定位权限，请在设置中开启。',
  ),
  unavailable: phrase(
    'Your position could not be found. Check that location is on.',
    '无法获取您的位置，请确认已打开定位。',
  ),
};

/** Says why there is no position, and what to do about it. */
export function PositionNote({ position }: { position: Position | null }): ReactElement | null {
  if (!position || 'point' in position) return null;
  return (
    <Callout icon="location-off" words={failures[position.failure]}>
      {position.failure === 'denied' && hasLocationSettings && (
        <ActionButton compact label={phrase('Open Settings', '打开设置')} onPress={openAppSettings} />
      )}
    </Callout>
  );
}
