import { accounts } from './accounts/feature';
import { auditTrail } from './audit/feature';
import { communities } from './communities/feature';
import { doors } from './doors/feature';
import { gateways } from './gateways/feature';
import { inbox } from './inbox/feature';
import { people } from './people/feature';
import { photos } from './photos/feature';
import type { Feature } from './platform/server';
import { status } from './platform/status';

/** A feature comes after those whose tables it refers to. */
export const features: Feature[] = [
  status,
  communities,
  accounts,
  photos,
  people,
  inbox,
  auditTrail,
  gateways,
  doors,
];
