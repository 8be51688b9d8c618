import type { Account } from '@smart-community/core/accounts/api';
import type { Community } from '@smart-community/core/communities/api';
import type { Membership } from '@smart-community/core/people/memberships';
import { standingOf, type Standing } from '@smart-community/core/people/permissions';

/** A person's position in the community that they are looking at. */
export interface Place {
  community: Community | null;
  memberships: Membership[];
  /** Active memberships of units. */
  homes: Membership[];
  standing: Standing;
}

/** The chosen community if they are still in it, or else the one where they can do most. */
export function placeIn({ communities, memberships: all }: Account, chosenId: string | null): Place {
  const fallback = all.find(({ status }) => status === 'active') ?? all[0];
  const community =
    communities.find(({ id }) => id === chosenId) ??
    communities.find(({ id }) => id === fallback?.communityId) ??
    null;
  const memberships = all.filter(({ communityId }) => communityId === community?.id);
  const homes = memberships.filter(({ status, unit }) => status === 'active' && unit);
  return { community, memberships, homes, standing: standingOf(memberships) };
}
