import { phrase } from '@smart-community/core/phrase';
import type { TagProps } from '../../components/Tag';

export const builtInName = phrase('Built in (simulated)', '内置（模拟）');

export function presenceTag(isOnline: boolean): TagProps {
  return isOnline
    ? { label: phrase('Online', '在线'), tone: 'good' }
    : { label: phrase('Offline', '离线'), tone: 'bad' };
}
