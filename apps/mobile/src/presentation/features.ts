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
import { doorHealth } from './screens/door-health/feature';
import { readers } from './screens/readers/feature';
import { myCode } from './screens/my-code/feature';
import { bluetooth } from './screens/bluetooth/feature';
import { passes } from './screens/passes/feature';
import { doorRules } from './screens/door-rules/feature';
import { imports } from './screens/imports/feature';
import { households } from './screens/households/feature';
import { staff } from './screens/staff/feature';
import { doorDesk } from './screens/door-desk/feature';
import { directory } from './screens/directory/feature';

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
  doorHealth,
  readers,
  myCode,
  bluetooth,
  passes,
  doorRules,
  imports,
  households,
  staff,
  doorDesk,
  directory,
];
