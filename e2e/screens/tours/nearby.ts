import type { Tour } from '../tour';

export default (async ({ open, shoot, t }) => {
  const resident = await open('resident');
  await resident.page.context().grantPermissions([]);
  await resident.tap(t('Nearby Guide', '周边指南'), 'Sample Fresh Market');
  await shoot(resident, 'nearby-guide');

  const manager = await open('manager');
  await manager.tap(t('Manage', '管理'), t('Nearby places', '周边地点'));
  await manager.sees('Sample Pharmacy');
  await shoot(manager, 'nearby-places');
  await manager.tap('Sample Pharmacy');
  await manager.sees(t('Latitude', '纬度'));
  await shoot(manager, 'place-editor');
}) satisfies Tour;
