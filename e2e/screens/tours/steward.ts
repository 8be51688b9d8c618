import type { Tour } from '../tour';

export default (async ({ open, shoot, t }) => {
  const back = t('Back', '返回');
  const resident = await open('resident');
  await resident.tap(t('Steward', '管家'));
  await resident.sees('021-5555 0120');
  await shoot(resident, 'steward');
  await resident.tap(t('Chat', '聊天'));
  await resident.sees('Sample reply');
  await shoot(resident, 'steward-chat');
  await resident.tap(back, back, t('Steward Services', '管家服务'));
  await shoot(resident, 'steward-services');
  await resident.tap('Sample parcel delivery', '10:00');
  await shoot(resident, 'order-service');
  await resident.tap(back, t('My orders', '我的订单'));
  await shoot(resident, 'my-service-orders');

  const manager = await open('manager');
  await manager.tap(t('Manage', '管理'), t('Steward inbox', '管家消息'));
  await shoot(manager, 'steward-inbox');
  await manager.tap(back, t('Stewards', '管家分配'));
  await shoot(manager, 'steward-assignments');
  await manager.tap(t('Assign a steward', '指派管家'));
  await shoot(manager, 'assign-steward');
  await manager.tap(back, back, t('Service orders', '服务订单'));
  await shoot(manager, 'service-order-board');
  await manager.tap(back, t('Service catalogue', '服务项目'), 'Sample parcel delivery');
  await shoot(manager, 'service-editor');
}) satisfies Tour;
