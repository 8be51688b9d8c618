import type { Tour } from '../tour';

export default (async ({ open, shoot, t }) => {
  const resident = await open('resident');
  await resident.control(t('Guard', '门岗')).waitFor();
  await shoot(resident, 'home');
  await resident.tap(t('Phones', '服务电话'));
  await resident.sees('Gatehouse');
  await shoot(resident, 'directory');
  await resident.tap('Gatehouse');
  await shoot(resident, 'entry');
  await resident.tap(t('Report a wrong number', '反馈号码问题'));
  await shoot(resident, 'report');
  await resident.tap(t('Send the report', '提交反馈'));

  const manager = await open('manager');
  await manager.tap(t('Manage', '管理'), t('Service phones', '服务电话'));
  await manager.control(t('Check them', '去核对')).waitFor();
  await shoot(manager, 'manage');
  await manager.tap(t('Check them', '去核对'));
  await shoot(manager, 'to-check');
  await manager.tap(t('Back', '返回'), 'Property office');
  await shoot(manager, 'editor');
  await manager.control(t('Add hours', '添加时段')).scrollIntoViewIfNeeded();
  await shoot(manager, 'editor-hours');
}) satisfies Tour;
