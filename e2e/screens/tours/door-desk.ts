import type { Tour } from '../tour';

export default (async ({ open, shoot, t }) => {
  const admin = await open('admin');
  const back = t('Back', '返回');
  await admin.tap(t('Manage', '管理'));
  await admin.control('Building 3 lobby').waitFor();
  await shoot(admin, 'door-desk');
  await admin.tap('Building 3 lobby', t('Who can open it', '谁能开此门'));
  await shoot(admin, 'door-openers');
  await admin.tap(back, t('Access log', '通行记录'));
  await shoot(admin, 'access-log');
  await admin.tap(back, t('Open for someone', '代开门'));
  await admin.fill({ [t('Name, pinyin, phone or unit', '姓名、拼音、手机号或房号')]: '1202' });
  await admin.tap(/1202/);
  await shoot(admin, 'assisted-entry');
  await admin.tap(t('Close', '关闭'), back, t('Profile', '我的'), t('Signed-in phones', '已登录设备'));
  await shoot(admin, 'signed-in-phones');
  await admin.tap(back, t('Notifications', '通知设置'));
  await shoot(admin, 'notification-settings');
  await admin.tap(back, t('Account and privacy', '账号与隐私'));
  await shoot(admin, 'account');
  await admin.tap(back, t('Delete account', '注销账号'));
  await shoot(admin, 'delete-account');
}) satisfies Tour;
