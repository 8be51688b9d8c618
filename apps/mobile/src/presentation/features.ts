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
import { joining } from './screens/joining/feature';
import { notices } from './screens/notices/feature';
import { conventions } from './screens/conventions/feature';
import { surveys } from './screens/surveys/feature';
import { classroom } from './screens/classroom/feature';
import { tickets } from './screens/tickets/feature';
import { vehicles } from './screens/vehicles/feature';
import { bills } from './screens/bills/feature';
import { chat } from './screens/chat/feature';
import { steward } from './screens/steward/feature';
import { stewardServices } from './screens/steward-services/feature';
import { rentals } from './screens/rentals/feature';
import { neighbors } from './screens/neighbors/feature';
import { events } from './screens/events/feature';
import { venues } from './screens/venues/feature';
import { borrowing } from './screens/borrowing/feature';
import { nearby } from './screens/nearby/feature';
import { elevators } from './screens/elevators/feature';
import { sensors } from './screens/sensors/feature';
import { environment } from './screens/environment/feature';
import { care } from './screens/care/feature';
import { cameras } from './screens/cameras/feature';
import { intercom } from './screens/intercom/feature';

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
  joining,
  notices,
  conventions,
  surveys,
  classroom,
  tickets,
  vehicles,
  bills,
  chat,
  steward,
  stewardServices,
  rentals,
  neighbors,
  events,
  venues,
  borrowing,
  nearby,
  elevators,
  sensors,
  environment,
  care,
  cameras,
  intercom,
];
