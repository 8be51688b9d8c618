import type { Tour } from '../tour';

export default (async ({ open, shoot, t }) => {
  const [back, surveys] = [t('Back', '返回'), t('Surveys', '问卷调查')];
  const resident = await open('resident');
  await resident.tap(surveys);
  await shoot(resident, 'surveys');
  await resident.tap('Sample: the garden', 'Weekly', 'Lights');
  await shoot(resident, 'survey');
  await resident.tap(t('Submit', '提交'));
  await shoot(resident, 'survey-answered');

  const manager = await open('manager');
  await manager.tap(t('Manage', '管理'), surveys, 'Sample: the garden');
  await shoot(manager, 'survey-results');
  await manager.tap(/^(Read the answers|查看回答)/);
  await shoot(manager, 'survey-texts');
  await manager.tap(back, back, t('New survey', '新建问卷'));
  await shoot(manager, 'survey-editor');
}) satisfies Tour;
