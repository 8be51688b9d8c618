import { urlOf } from '@smart-community/core/api/route';
import { permissionNames } from '@smart-community/core/people/permission-names';
import { permissionHolders, titleNames, titles } from '@smart-community/core/people/permissions';
import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { useWorld } from '../../../../testing/use-world';

const world = useWorld();
const residents = ['owner', 'tenant', 'family'];
const members = [...residents, ...titles];
const everyone = ['signed out', 'outsider', 'applicant', ...members];

/** Who passes each route's guard. The manual's table is printed from this too. */
const admitted = {
  public: everyone,
  signedIn: everyone.slice(1),
  applicant: everyone.slice(2),
  member: members,
  resident: residents,
  ...permissionHolders,
};

let people, communityId;
beforeAll(async () => {
  const estate = await world.estate();
  const [{ unitId }] = estate.residents;
  ({ communityId } = estate);
  people = {
    'signed out': { accessToken: '' },
    outsider: (await world.estate()).admin,
    applicant: await world.applicant(estate),
    owner: estate.residents[0],
    tenant: await world.member(estate, { role: 'resident', tenure: 'tenant', unitId }),
    family: await world.member(estate, { role: 'family', unitId }),
  };
  for (const title of titles) people[title] = await world.staff(estate, title);
});

/** Changes are sent with a broken body, which is read only once the guard has passed, so that nothing changes. */
async function outcome(route, { accessToken }) {
  const params = Object.fromEntries(
    [...route.path.matchAll(/:(\w+)/g)].map(([, name]) => [name, randomUUID()]),
  );
  const response = await fetch(world.url + urlOf(route, { params }), {
    method: route.method,
    headers: {
      authorization: `Bearer ${accessToken}`,
      'x-community-id': communityId,
      'content-type': 'application/json',
    },
    ...(route.method !== 'GET' && { body: '{' }),
  });
  await response.arrayBuffer();
  if (response.status >= 500) return 'failed';
  return [401, 403].includes(response.status) ? 'refused' : 'admitted';
}

test.each(everyone)('%s: every route admits or refuses as the permission table says', async who => {
  const routes = world.server.router.routes.filter(({ path }) => !path.startsWith('/stand-in/'));
  const [actual, expected] = [{}, {}];
  for (const route of routes) {
    const name = `${route.method} ${route.path}`;
    actual[name] = await outcome(route, people[who]);
    expected[name] = admitted[route.access].includes(who) ? 'admitted' : 'refused';
  }
  expect(routes.length).toBeGreaterThan(50);
  expect(actual).toEqual(expected);
});

function table(columns: string[], headings: string[], rows: Record<string, string>) {
  const line = cells => `| ${cells.join(' | ')} |`;
  return [
    line(['Access', 'Allows', ...headings]),
    line(['---', '---', ...columns.map(() => ':-:')]),
    ...Object.entries(rows).map(([access, allows]) =>
      line([`\`${access}\``, allows, ...columns.map(who => (admitted[access].includes(who) ? '✓' : ''))]),
    ),
  ].join('\n');
}

test('the manual’s permission table is up to date', async () => {
  const byStanding = table(
    ['signed out', 'outsider', 'applicant', ...residents, 'guard'],
    ['Signed out', 'Not a member', 'Applicant', 'Owner', 'Tenant', 'Family', 'Staff'],
    {
      public: 'Sign in',
      signedIn: 'One’s own account, invitations and applications',
      applicant: 'What pending members may see, such as the service phones',
      member: 'Doors, and all else that an active member has',
      resident: 'What needs a home in the community',
    },
  );
  const byTitle = table(
    [...titles],
    titles.map(title => titleNames[title].en),
    Object.fromEntries(Object.entries(permissionNames).map(([name, { en }]) => [name, en])),
  );
  await expect(`# Permissions

Every route declares one access level, and rights are read afresh at each request. [People](people.md) has the further
rules within a household and between titles.

This page is printed from the table that the server enforces, in \`packages/core/src/people/permissions.ts\`, by the test
that calls every route as every role and title. After a change, run
\`npx vitest run apps/server/src/staff/permissions.test.ts --update\`.

## By standing

<!-- prettier-ignore -->
${byStanding}

## By title

<!-- prettier-ignore -->
${byTitle}
`).toMatchFileSnapshot('../../../../docs/permissions.md');
});
