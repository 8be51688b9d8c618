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
];
