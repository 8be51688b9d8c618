import type { Tour } from '../tour';

export default (async ({ open, shoot, t }) => {
  const back = t('Back', '返回');
  const resident = await open('resident');
  await resident.tap(t('Repairs', '报修报事'));
  await shoot(resident, 'repairs');
  await resident.tap(/^Sample: the tap/);
  await shoot(resident, 'ticket');
  await resident.tap(back, /^Sample: the stair/);
  await shoot(resident, 'ticket-rating');
  await resident.tap(back, t('New repair or report', '我要报修报事'));
  await shoot(resident, 'new-ticket');
  await resident.tap(back, back, t('Complaints & Praise', '投诉表扬'), /^Sample: drilling/);
  await shoot(resident, 'complaint');

  const manager = await open('manager');
  await manager.tap(t('Manage', '管理'), t('Dispatch board', '维修派单'));
  await shoot(manager, 'dispatch-board');
  await manager.tap(/^Sample: a window/);
  await shoot(manager, 'ticket-for-staff');
  await manager.tap(t('Assign', '派单'));
  await shoot(manager, 'assign-ticket');
}) satisfies Tour;
