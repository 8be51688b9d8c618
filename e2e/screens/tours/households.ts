import type { Tour } from '../tour';

export default (async ({ open, shoot, t }) => {
  const back = t('Back', '返回');
  const resident = await open('resident');
  await resident.tap(t('Profile', '我的'), t('Household', '家庭成员'));
  await shoot(resident, 'household');
  await resident.tap(t('Invite family', '邀请家人'));
  await shoot(resident, 'invite-family');
  await resident.tap(back, t('Let the whole home', '整租房屋'));
  await shoot(resident, 'let-home');
  await resident.tap(back, 'Sample Relative');
  await shoot(resident, 'housemate');

  const admin = await open('admin');
  await admin.tap(t('Manage', '管理'), t('Members', '成员'), 'Sample Tenant');
  await shoot(admin, 'tenant');
  await admin.tap(t('Move out', '办理迁出'));
  await shoot(admin, 'move-out');
  await admin.tap(back, back, back, t('Staff', '员工'));
  await shoot(admin, 'staff');
  await admin.tap(t('Invite a colleague', '邀请员工'));
  await shoot(admin, 'invite-staff');
  await admin.tap(back, back, t('Audit trail', '审计日志'));
  await shoot(admin, 'audit-trail');
}) satisfies Tour;
