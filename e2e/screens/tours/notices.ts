import type { Phone } from '../../phone';
import type { Tour } from '../tour';

const documentOn = ({ page }: Phone) =>
  page.locator('iframe:visible').contentFrame().locator('main').waitFor();

export default (async ({ open, shoot, t }) => {
  const back = t('Back', '返回');
  const resident = await open('resident');
  await resident.control('Sample: electric bicycles').scrollIntoViewIfNeeded();
  await shoot(resident, 'latest-notices');
  await resident.tap(t('Notices', '公告'));
  await shoot(resident, 'notices');
  await resident.tap('Sample: water off on Friday');
  await documentOn(resident);
  await shoot(resident, 'notice');
  await resident.tap(back, back, t('Conventions', '邻里公约'));
  await documentOn(resident);
  await shoot(resident, 'conventions');
  await resident.tap(t('All versions', '全部版本'));
  await shoot(resident, 'convention-versions');

  const manager = await open('manager');
  await manager.tap(
    t('Manage', '管理'),
    t('Notices', '公告'),
    'Sample: water off on Friday',
    t('Edit', '编辑'),
  );
  await shoot(manager, 'notice-editor');
  await manager.tap(t('Preview', '预览'));
  await documentOn(manager);
  await shoot(manager, 'notice-preview');
  await manager.tap(
    back,
    back,
    back,
    back,
    t('Conventions', '邻里公约'),
    t('Write a new version', '编写新版本'),
  );
  await shoot(manager, 'convention-editor');
}) satisfies Tour;
