import type { Tour } from '../tour';

export default (async ({ open, shoot, t }) => {
  const back = t('Back', '返回');
  const resident = await open('resident');
  await resident.tap(t('Events', '社区活动'));
  await resident.sees('Sample swap fair');
  await shoot(resident, 'events');
  await resident.tap('Sample swap fair');
  await shoot(resident, 'event');
  await resident.tap(back, back, t('Venues', '场地预约'));
  await shoot(resident, 'venues');
  await resident.tap(/^Sample tennis court, (Open|开放)/, t('Tomorrow', '明天'), '11:00', '12:00');
  await shoot(resident, 'book-venue');
  await resident.tap(back, back, t('Borrowing', '便民借用'));
  await shoot(resident, 'borrowing');
  await resident.tap('Sample ladder');
  await shoot(resident, 'loan-request');
  await resident.tap(t('Neighbors', '邻里'));
  await shoot(resident, 'neighbors');
  await resident.tap(t('Comments, 1', '评论, 1'));
  await shoot(resident, 'post');
  await resident.tap(back, t('Write a post', '发布动态'));
  await shoot(resident, 'new-post');

  const manager = await open('manager');
  await manager.tap(t('Manage', '管理'), t('Reported posts', '被举报的动态'));
  await manager.sees('Sample advert');
  await shoot(manager, 'reported-posts');
  await manager.tap(back, t('Events', '社区活动'), 'Sample swap fair', t('Edit the event', '编辑活动'));
  await shoot(manager, 'event-editor');
  await manager.tap(
    back,
    back,
    back,
    t('Venues and check-in', '场地与签到'),
    'Sample tennis court',
    t('Tomorrow', '明天'),
  );
  await shoot(manager, 'venue-day');
  await manager.tap(back, t('Edit Sample tennis court', '编辑Sample tennis court'));
  await shoot(manager, 'venue-editor');
  await manager.tap(back, back, t('Lending desk', '借还登记'));
  await shoot(manager, 'lending-desk');
  await manager.tap(back, t('Items to borrow', '借用物品'));
  await shoot(manager, 'lend-items');
}) satisfies Tour;
