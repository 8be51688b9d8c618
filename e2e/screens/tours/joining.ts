import type { Tour } from '../tour';

const list = (...rows: string[]) => ({
  name: 'residents.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(['楼栋,房号,姓名,联系方式,身份,租期至,备注', ...rows].join('\n')),
});

export default (async ({ open, shoot, t }) => {
  const back = t('Back', '返回');
  const office = await open('manager');
  await office.tap(t('Manage', '管理'), t('Import residents', '导入住户'));
  await shoot(office, 'import-residents');
  await office.pick(
    t('Choose a file', '选择文件'),
    list('1,301,Sample A,1.38001E+10', '9,101,Sample B,b@example.com'),
  );
  await office.sees('1.38001E+10');
  await shoot(office, 'import-errors');
  await office.pick(
    t('Choose another file', '重新选择文件'),
    list(
      '1,301,Sample Seller,seller@example.com,业主',
      '2,601,Sample Newcomer,newcomer@example.com,租户,2040/6/30',
    ),
  );
  await office.sees('Sample Newcomer');
  await shoot(office, 'import-preview');
  await office.tap(
    t('Import 2 rows', '导入 2 行'),
    t('Next, print the lobby poster', '下一步：打印大堂海报'),
  );
  await shoot(office, 'lobby-poster');
  await office.tap(back, t('Residents list', '住户名单'));
  await shoot(office, 'residents-list');
  await office.tap(back, t('Approvals', '入住审核'), t('Choose several', '多选'), 'Sample Buyer');
  await shoot(office, 'approve-several');
  await office.tap(t('Stop choosing', '退出多选'), 'Sample Applicant');
  await office.text(t('Listed for this home', '名单内尚未加入')).scrollIntoViewIfNeeded();
  await shoot(office, 'application-home');
  await office.tap(back, back, new RegExp(`^${t('Units', '房屋')}$`));
  await shoot(office, 'many-units');
  await office.tap(t('Generate units', '批量生成'));
  await office.fill({
    [t('Buildings', '楼栋')]: '4-6',
    [t('Floors', '楼层')]: '1-12, 15-18',
    [t('Homes on each floor', '每层户数')]: '4',
  });
  await shoot(office, 'generate-units');

  const newcomer = await open();
  await newcomer.fill({ [t('Mobile number or e-mail', '手机号或邮箱')]: 'newcomer@example.com' });
  await newcomer.tap(t('Get a code', '获取验证码'));
  const [code] = /\d{6}/.exec(await newcomer.text(t('Your code is', '您的验证码是')).innerText());
  await newcomer.page.locator('input:visible').fill(code);
  await newcomer.sees('Sample Court');
  await shoot(newcomer, 'listed-home');
}) satisfies Tour;
