import type { Tour } from '../tour';

export default (async ({ open, shoot, t }) => {
  const resident = await (await open('resident')).allowCamera();
  await resident.tap(t('Surveillance', '视频监控'));
  await resident.sees('Sample playground');
  await shoot(resident, 'surveillance');
  await resident.tap('Sample playground');
  await resident.sees(t('A simulated camera', '这是模拟摄像头'));
  await resident.page.getByRole('progressbar').waitFor({ state: 'detached' });
  await shoot(resident, 'camera');
  await resident.tap(t('Back', '返回'), t('Back', '返回'), t('Intercom', '可视对讲'));
  await resident.sees(t('Answered by', '已接听'));
  await shoot(resident, 'intercom');

  const admin = await open('admin');
  await admin.tap(t('Manage', '管理'), t('Cameras', '摄像头'), t('Add a camera', '添加摄像头'));
  await admin.sees(t('RTSP address', 'RTSP 地址'));
  await shoot(admin, 'camera-editor');
  await admin.tap(t('Back', '返回'), t('Back', '返回'), t('Door stations', '门口机'), 'Sample door station');
  await shoot(admin, 'door-station-editor');
  await admin.tap(t('Get a new pairing code', '获取新配对码'));
  await admin.sees(t('Pair this station again?', '重新配对该门口机？'));
  await admin.tap(t('Get a new pairing code', '获取新配对码'));
  const code = await admin.text(/^\d{4} \d{4} \d{4}$/).innerText();
  await shoot(admin, 'door-station-pairing');

  const tablet = await (await open()).allowCamera();
  await tablet.page.goto(new URL('/station', tablet.page.url()).href);
  await tablet.fill({ [t('Pairing code', '配对码')]: code });
  await tablet.tap(t('Pair', '配对'));
  await tablet.page.getByRole('combobox').selectOption({ label: t('Building 3', '3栋') });
  await tablet.tap('1', '2', '0', '2');
  await shoot(tablet, 'door-station');
  await tablet.tap(t('Call', '呼叫'));
  await resident.control(t('Answer', '接听')).waitFor();
  await resident.page.getByRole('progressbar').waitFor({ state: 'detached' });
  await shoot(resident, 'incoming-call');
  await resident.tap(t('Answer', '接听'), t('Open Door', '开门'));
  await tablet.sees(t('The door has been opened', '门已打开'));
  await shoot(resident, 'in-call');
  await shoot(tablet, 'door-station-call');
  await resident.tap(t('Hang up', '挂断'));
}) satisfies Tour;
