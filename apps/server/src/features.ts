import { accounts } from './accounts/feature';
import { auditTrail } from './audit/feature';
import { communities } from './communities/feature';
import { doors } from './doors/feature';
import { gateways } from './gateways/feature';
import { inbox } from './inbox/feature';
import { people } from './people/feature';
import { photos } from './photos/feature';
import type { Feature } from './platform/server';
import { metrics } from './platform/metrics';
import { status } from './platform/status';
import { doorHealth } from './door-health/feature';
import { passes } from './passes/feature';
import { roster } from './roster/feature';
import { doorRules } from './door-rules/feature';
import { imports } from './imports/feature';
import { households } from './households/feature';
import { staff } from './staff/feature';
import { doorDesk } from './door-desk/feature';
import { profile } from './profile/feature';
import { directory } from './directory/feature';
import { codeChecks } from './code-checks/feature';
import { joining } from './joining/feature';
import { notices } from './notices/feature';
import { conventions } from './conventions/feature';
import { surveys } from './surveys/feature';
import { classroom } from './classroom/feature';
import { tickets } from './tickets/feature';
import { vehicles } from './vehicles/feature';
import { bills } from './bills/feature';
import { chat } from './chat/feature';
import { steward } from './steward/feature';
import { stewardServices } from './steward-services/feature';
import { rentals } from './rentals/feature';
import { neighbors } from './neighbors/feature';
import { events } from './events/feature';
import { venues } from './venues/feature';
import { borrowing } from './borrowing/feature';
import { nearby } from './nearby/feature';
import { elevators } from './elevators/feature';
import { sensors } from './sensors/feature';
import { environment } from './environment/feature';
import { care } from './care/feature';
import { cameras } from './cameras/feature';
import { intercom } from './intercom/feature';

/** A feature comes after those whose tables it refers to. */
export const features: Feature[] = [
  status,
  metrics,
  communities,
  accounts,
  photos,
  people,
  inbox,
  auditTrail,
  gateways,
  doors,
  doorHealth,
  passes,
  roster,
  doorRules,
  imports,
  households,
  staff,
  doorDesk,
  profile,
  directory,
  codeChecks,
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
