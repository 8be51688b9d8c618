import type { AppFeature } from './navigation/types';
import { doorRegistry } from './screens/door-registry/feature';
import { doors } from './screens/doors/feature';
import { gateways } from './screens/gateways/feature';
import { home } from './screens/home/feature';
import { inbox } from './screens/inbox/feature';
import { join } from './screens/join/feature';
import { manage } from './screens/manage/feature';
import { people } from './screens/people/feature';
import { profile } from './screens/profile/feature';
import { units } from './screens/units/feature';

export const features: AppFeature[] = [
  home,
  doors,
  join,
  inbox,
  profile,
  manage,
  people,
  units,
  doorRegistry,
  gateways,
];
