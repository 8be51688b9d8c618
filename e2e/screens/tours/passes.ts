import type { Tour } from '../tour';

export default (async ({ open, shoot, t }) => {
  const resident = await open('resident');
  await resident.tap(t('Visitors', '访客'));
  await shoot(resident, 'passes');
  await resident.tap('Sample Courier');
  await shoot(resident, 'pass');
  await resident.tap(t('Back', '返回'), t('Invite a visitor', '邀请访客'));
  await shoot(resident, 'invite-visitor');

  const admin = await open('admin');
  await admin.tap(t('Manage', '管理'), t('Doors', '门禁'), 'Garage', t('Opening hours', '开放时间'));
  await shoot(admin, 'door-hours');
  await admin.tap(t('Back', '返回'), t('Hold open', '临时常开'));
  await shoot(admin, 'hold-open');
}) satisfies Tour;
