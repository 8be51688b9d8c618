import type { Tour } from '../tour';

export default (async ({ open, shoot, t }) => {
  const resident = await open('resident');
  await resident.tap(t('My Vehicles', '我的车辆'));
  await resident.sees('沪B·01234');
  await shoot(resident, 'vehicles');
  await resident.tap('沪B·01234');
  await resident.sees(t('Model', '车型'));
  await shoot(resident, 'vehicle-editor');

  const manager = await open('manager');
  await manager.tap(t('Manage', '管理'), t('Plate look-up', '车牌查询'));
  await manager.fill({ [t('Any part of a plate', '车牌号的任意部分')]: '1234' });
  await manager.sees('沪B·01234');
  await shoot(manager, 'plate-look-up');
  await manager.tap(t('Back', '返回'), t('Vehicle register', '车辆审核'), '沪A·D01234');
  await shoot(manager, 'vehicle-approval');
}) satisfies Tour;
