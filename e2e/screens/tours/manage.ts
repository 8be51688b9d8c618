import type { Tour } from '../tour';

export default (async ({ open, shoot, t }) => {
  const admin = await open('admin');
  const back = t('Back', '返回');
  await admin.tap(t('Manage', '管理'));
  await shoot(admin, 'manage');
  await admin.tap(t('Approvals', '入住审核'), 'Sample Applicant');
  await shoot(admin, 'application');
  await admin.tap(back, back, t('Units', '房屋'));
  await shoot(admin, 'units');
  await admin.tap(t('Add a unit', '添加房屋'));
  await shoot(admin, 'unit-editor');
  await admin.tap(back, back, t('Doors', '门禁'));
  await shoot(admin, 'doors');
  await admin.tap('Building 3 lobby');
  await shoot(admin, 'door-setup');
  await admin.tap(t('Edit the door', '编辑门禁'));
  await shoot(admin, 'door-editor');
  await admin.tap(back, back, back, t('Issue a sign-in code', '发放登录验证码'));
  await shoot(admin, 'office-code');
  await admin.tap(back, t('Gateways', '网关'), t('Add a gateway', '添加网关'));
  await admin.fill({ [t('Name', '名称')]: 'Gatehouse' });
  await admin.tap(t('Get a pairing code', '获取配对码'));
  await shoot(admin, 'gateway-pairing');
}) satisfies Tour;
