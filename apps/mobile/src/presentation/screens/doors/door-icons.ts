import type { DoorKind } from '@smart-community/core/doors/access';
import type { IconName } from '../../components/Icon';

export const doorIcons: Record<DoorKind, IconName> = {
  common: 'fence',
  shared: 'meeting-room',
  home: 'door-front',
  staff: 'badge',
};
