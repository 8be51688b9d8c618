import type { Tour } from '../tour';

export default (async ({ open, shoot, t }) => {
  const back = t('Back', '返回');
  const resident = await open('resident');
  await resident.tap(t('Environment', '环境监测'));
  await resident.sees(t('Last 24 h', '最近 24 小时'));
  await shoot(resident, 'environment');
  await resident.tap(t('CO₂', '二氧化碳'));
  await resident.text(/ppm$/).nth(1).scrollIntoViewIfNeeded();
  await shoot(resident, 'environment-indoors');
  await resident.tap(back, t('Guardianship', '家人守护'));
  await shoot(resident, 'guardianship');
  await resident.tap('Sample Relative');
  await shoot(resident, 'ward');
  await resident.tap(back, t('Watch over someone', '守护家人'));
  await shoot(resident, 'watch-over-someone');
  await resident.tap(back, back, t('Smart Care', '智慧关怀'), 'Sample Grandmother');
  await shoot(resident, 'care-subject');
  await resident.tap(back, t('Enrol someone', '添加关怀对象'), 'Sample Relative');
  await shoot(resident, 'care-enrolment');
  await resident.tap(back);

  const { request } = resident.page;
  const { origin } = new URL(resident.page.url());
  const devices = await (await request.get(`${origin}/demo/sensors.json`)).json();
  await request.post(`${origin}/demo/sensors/${devices.find(({ kind }) => kind === 'button').id}/trigger`);
  await resident.sees(t('Open alerts', '待处理警报'));
  await shoot(resident, 'smart-care');
  await resident.tap(t('Acknowledge', '我来处理'), t('Care alerts', '关怀警报'));
  await shoot(resident, 'care-alerts');

  const admin = await open('admin');
  await admin.tap(t('Manage', '管理'), t('Sensors', '传感器'));
  await admin.sees('Sample garden');
  await shoot(admin, 'sensors');
  await admin.tap('Sample bedside button');
  await admin.sees('1202');
  await shoot(admin, 'sensor-editor');
}) satisfies Tour;
