import { urlOf } from '@smart-community/core/api/route';
import { beforeAll, expect, test } from 'vitest';
import { useWorld } from '../../../../testing/use-world';
import { features } from '../features';

// Every test here walks the server's own list of routes, so a route added later is covered too.
const world = useWorld();
let estate, applicant, outsider, ids;

const routes = () => world.server.router.routes.filter(({ path }) => !path.startsWith('/stand-in/'));
const nameOf = ({ method, path }) => `${method} ${path}`;
const isPersonal = ({ access }) => access === 'public' || access === 'signedIn';

async function ask(route, { accessToken = '', communityId = '' }, id = estate.communityId) {
  const params = Object.fromEntries([...route.path.matchAll(/:(\w+)/g)].map(([, name]) => [name, id]));
  const response = await fetch(world.url + urlOf(route, { params }), {
    method: route.method,
    headers: { authorization: `Bearer ${accessToken}`, 'x-community-id': communityId },
  });
  return { status: response.status, text: await response.text() };
}

async function answeredOtherwise(chosen, who, status) {
  const replies = await Promise.all(chosen.map(route => ask(route, who)));
  return chosen.filter((_, index) => replies[index].status !== status).map(nameOf);
}

beforeAll(async () => {
  estate = await world.estate({ events: 3 });
  applicant = await world.applicant(estate);
  const other = await world.estate();
  outsider = await world.staff(other, 'admin');
  await world.member(other, {
    role: 'resident',
    unitId: other.residents[0].unitId,
    address: outsider.address,
  });
  const { userId, membershipId, unitId, doorId } = estate.residents[0];
  ids = [
    estate.communityId,
    estate.gateId,
    estate.gatewayId,
    userId,
    membershipId,
    unitId,
    doorId,
    applicant.membershipId,
    applicant.proofId,
  ];
});

test('signed out, every route that is not public answers 401', async () => {
  const guarded = routes().filter(({ access }) => access !== 'public');
  expect(guarded.length).toBeGreaterThan(30);
  expect(await answeredOtherwise(guarded, {}, 401)).toEqual([]);
  expect(await answeredOtherwise(guarded, { accessToken: applicant.refreshToken }, 401)).toEqual([]);
});

test('a pending member is refused every community route but those open to applicants', async () => {
  const closed = routes().filter(route => !isPersonal(route) && route.access !== 'applicant');
  expect(await answeredOtherwise(closed, applicant, 403)).toEqual([]);
});

test('another community’s admin is refused every route of this community', async () => {
  const closed = routes().filter(route => !isPersonal(route));
  expect(await answeredOtherwise(closed, { ...outsider, communityId: estate.communityId }, 403)).toEqual([]);
});

test('from within their own community, this one’s ids change nothing and reveal nothing', async () => {
  const forChoosingAHome = /^GET \/communities/;
  const before = await world.server.store.read
    .selectFrom('memberships')
    .selectAll()
    .where('communityId', '=', estate.communityId)
    .orderBy('id')
    .execute();
  const leaks = [];
  for (const route of routes().filter(route => !forChoosingAHome.test(nameOf(route)))) {
    const takesId = route.path.includes(':');
    if (!takesId && route.method !== 'GET') continue;
    for (const id of takesId ? ids : ['']) {
      const { status, text } = await ask(route, outsider, id);
      const isLeak =
        status >= 500 ||
        (takesId && status < 400 && !text.startsWith('{"items":[]')) ||
        ids.some(own => text.includes(own));
      if (isLeak) leaks.push(`${nameOf(route)} ${status}`);
    }
  }
  expect(leaks).toEqual([]);
  expect(
    await world.server.store.read
      .selectFrom('memberships')
      .selectAll()
      .where('communityId', '=', estate.communityId)
      .orderBy('id')
      .execute(),
  ).toEqual(before);
  expect(world.pulses(estate.gateId)).toBe(0);
});

test('a cursor of the wrong shape breaks no list', async () => {
  const lists = routes().filter(
    ({ method, path, query }) => method === 'GET' && !path.includes(':') && query,
  );
  const broken = [];
  for (const position of [['x'], ['x', 'x'], ['x', 'x', 'x'], [2 ** 52], [2 ** 52, 2 ** 52]]) {
    const cursor = Buffer.from(JSON.stringify(position)).toString('base64url');
    for (const route of lists) {
      for (const who of [estate.admin, estate.residents[0]]) {
        const { status } = await who.fetch(route, { query: { cursor } });
        if (status >= 500) broken.push(`${nameOf(route)} ${position}`);
      }
    }
  }
  expect([lists.length > 30, broken]).toEqual([true, []]);
});

test('the OpenAPI document describes every route', async () => {
  const { paths } = await (await fetch(`${world.url}/openapi.json`)).json();
  const undescribed = routes().filter(
    ({ path, method }) => !paths[path.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()]?.summary,
  );
  expect(undescribed.map(nameOf)).toEqual([]);
  expect(paths['/auth/code'].post.requestBody.content['application/json'].schema.required).toEqual(['to']);
});

test('no two migrations share a number', () => {
  const numbers = features.flatMap(({ migrations }) => Object.keys(migrations)).map(name => name.slice(0, 4));
  expect(new Set(numbers).size).toBe(numbers.length);
});
