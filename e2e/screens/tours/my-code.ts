import { codeOnScreen, holdUpToCamera } from '../../my-code-screen';
import type { Tour } from '../tour';

export default (async ({ open, shoot, t }) => {
  const resident = await open('resident');
  await resident.tap(t('Arrange', '整理'), t('Ask before opening', '开门前先确认'));
  await shoot(resident, 'arrange-doors');
  await resident.tap(t('My Code', '我的码'));
  const { data: code } = await codeOnScreen(resident);
  await shoot(resident, 'my-code');

  const manager = await open('manager');
  await manager.tap(t('Manage', '管理'));
  await holdUpToCamera(manager, code);
  await manager.tap(t('Scan a code', '扫码核验'));
  await manager.sees(t('May enter', '可以进入'));
  await shoot(manager, 'scanner');

  await resident.loseSignal();
  await resident.page.reload();
  await resident.tap('North gate');
  await resident.sees(t('Show My Code', '出示我的码'));
  await shoot(resident, 'other-ways-in');
}) satisfies Tour;
