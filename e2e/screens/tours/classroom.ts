import type { Tour } from '../tour';

export default (async ({ open, shoot, t }) => {
  const classroom = t('Classroom', '在线课堂');
  const resident = await open('resident');
  await resident.tap(classroom);
  await shoot(resident, 'courses');
  await resident.tap('Sample: fire safety');
  await shoot(resident, 'course');
  await resident.tap('Using an extinguisher');
  await resident.page.locator('iframe').waitFor();
  await shoot(resident, 'lesson');

  const manager = await open('manager');
  await manager.tap(t('Manage', '管理'), classroom, 'Sample: fire safety', t('Edit', '编辑'));
  await shoot(manager, 'course-editor');
}) satisfies Tour;
