import type { Tour } from '../tour';

export default (async ({ open, shoot, t }) => {
  const [back, rentals] = [t('Back', '返回'), t('Rentals', '房屋租赁')];
  const resident = await open('resident');
  await resident.tap(rentals);
  await resident.sees('¥8,500');
  await shoot(resident, 'rentals');
  await resident.tap(t('Enquiries', '咨询消息'));
  await shoot(resident, 'rental-enquiries');
  await resident.tap(back, t('List my home', '发布出租'));
  await shoot(resident, 'new-listing');

  const manager = await open('manager');
  await manager.tap(t('Manage', '管理'), rentals, /^¥8,500/);
  await shoot(manager, 'listing');
  await manager.tap(t('Ask the owner', '咨询房东'));
  await manager.sees(t('No messages yet', '还没有消息'));
  await shoot(manager, 'new-enquiry');
}) satisfies Tour;
