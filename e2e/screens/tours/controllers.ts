import type { Tour } from '../tour';

export default (async ({ open, shoot, t }) => {
  const admin = await open('admin');
  await admin.tap(t('Manage', '管理'), t('Door alarms', '门禁报警'));
  await shoot(admin, 'door-alarms');
  await admin.tap(
    t('Back', '返回'),
    t('Doors', '门禁'),
    t('Add a door', '添加门禁'),
    t('Hikvision', '海康威视'),
  );
  await admin.page.getByLabel(t('Controller address', '控制器地址')).last().scrollIntoViewIfNeeded();
  await shoot(admin, 'controller-brand');
  await admin.tap(t('A door contact is wired', '已接门磁'), t('Test the connection', '测试连接'));
  await shoot(admin, 'controller-contact');
}) satisfies Tour;
