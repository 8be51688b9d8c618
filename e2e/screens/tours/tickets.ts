import type { Tour } from '../tour';

export default (async ({ open, shoot, t }) => {
  const back = t('Back', '返回');
  const resident = await open('resident');
  await resident.tap(t('Repairs', '报修报事'));
  await resident.sees(/^Sample: the tap/);
  await shoot(resident, 'repairs');
  await resident.tap(/^Sample: the tap/);
  await resident.sees('I can come tomorrow');
  await shoot(resident, 'ticket');
  await resident.tap(back, /^Sample: the stair/);
  await resident.sees(t('How did it go?', '您对处理结果满意吗？'));
  await shoot(resident, 'ticket-rating');
  await resident.tap(back, t('New repair or report', '我要报修报事'));
  await resident.sees(t('Category', '分类'));
  await shoot(resident, 'new-ticket');
  await resident.tap(back, back, t('Complaints & Praise', '投诉表扬'), /^Sample: drilling/);
  await resident.sees('We have spoken');
  await shoot(resident, 'complaint');

  const manager = await open('manager');
  await manager.tap(t('Manage', '管理'), t('Dispatch board', '维修派单'));
  await manager.sees(/^Sample: a window/);
  await shoot(manager, 'dispatch-board');
  await manager.tap(/^Sample: a window/);
  await manager.sees(t('Progress', '处理进度'));
  await shoot(manager, 'ticket-for-staff');
  await manager.tap(t('Assign', '派单'));
  await manager.sees('Sample Guard');
  await shoot(manager, 'assign-ticket');
}) satisfies Tour;
