import { signInApi } from '@smart-community/core/accounts/sign-in';
import { auditApi } from '@smart-community/core/audit/api';
import { invitationApi } from '@smart-community/core/people/invitations';
import { staffApi } from '@smart-community/core/people/staff';
import { expect, test } from 'vitest';
import { useWorld } from '../../../../testing/use-world';
import { freshEmail } from '../../../../testing/world';
import { adminSeatsOf, issueSetupLink } from './setup-links';

const world = useWorld();

test('with no way to send a code, a second admin comes in as the manual says', async () => {
  const [{ admin }, to] = [await world.estate(), freshEmail()];
  const { id } = await admin.call(staffApi.invite, { body: { name: 'Zhao', to, title: 'manager' } });
  const { code } = await admin.call(signInApi.officeCode, { body: { to } });
  const manager = world.actor(await world.stranger.call(signInApi.verify, { body: { to, code } }));
  const membership = await manager.call(invitationApi.accept, { params: { id } });
  await admin.call(staffApi.update, { params: { id: membership.id }, body: { title: 'admin' } });
  await expect(manager.call(auditApi.list)).rejects.toMatchObject({ status: 403 });

  const [{ membershipId }] = await adminSeatsOf(world.server.store.read, to);
  const [, token] = (await issueSetupLink(world.server.store, world.url, membershipId)).split('#setup=');
  const second = world.actor(await world.stranger.call(signInApi.recover, { body: { token } }));
  expect((await second.call(auditApi.list)).items.length).toBeGreaterThan(0);
});

test('an office code that could not accept a newcomer’s invitation is refused, with what to do', async () => {
  const [{ admin }, to] = [await world.estate(), freshEmail()];
  await admin.call(staffApi.invite, { body: { name: 'Zhao', to, title: 'admin' } });
  await expect(admin.call(signInApi.officeCode, { body: { to } })).rejects.toThrow('a title below yours');
});
