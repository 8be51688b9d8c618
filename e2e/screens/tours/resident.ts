import type { Tour } from '../tour';

export default (async ({ open, shoot, t }) => {
  const newcomer = await open();
  await newcomer.fill({ [t('Mobile number or e-mail', '手机号或邮箱')]: 'stranger@example.com' });
  await shoot(newcomer, 'sign-in');
  await newcomer.tap(t('Get a code', '获取验证码'));
  const [code] = /\d{6}/.exec(await newcomer.text(/\d{6}/).innerText());
  await newcomer.fill({ [t('Six-digit code', '六位验证码')]: code.slice(0, 3) });
  await shoot(newcomer, 'sign-in-code');
  await newcomer.fill({ [t('Six-digit code', '六位验证码')]: code });
  await newcomer.tap('Sample Court', t('Building 1', '1栋'), t('Building 1 · 102', '1栋 · 102'));
  await shoot(newcomer, 'join');

  const applicant = await open('applicant');
  await applicant.sees(t('Awaiting approval', '等待审核'));
  await shoot(applicant, 'awaiting-approval');

  const resident = await open('resident');
  await resident.tap('Building 3 lobby');
  await shoot(resident, 'home');
  await resident.tap(/^(Messages|消息)/);
  await shoot(resident, 'inbox');
  await resident.tap(t('Profile', '我的'));
  await shoot(resident, 'profile');
  await resident.tap(t('My door history', '我的开门记录'));
  await shoot(resident, 'door-history');
  await resident.loseSignal();
  await resident.page.reload();
  await resident.tap('North gate');
  await resident.sees(t('No connection to the server', '无法连接服务器'));
  await shoot(resident, 'door-failure');
}) satisfies Tour;
