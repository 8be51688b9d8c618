import type { Tour } from '../tour';

export default (async ({ open, shoot, t }) => {
  const back = t('Back', '返回');
  const resident = await open('resident');
  await resident.tap(t('Bills', '账单缴费'));
  await resident.sees('Sample water');
  await shoot(resident, 'bills');
  await resident.page
    .getByRole('button', { name: /^Sample management fee/ })
    .first()
    .click();
  await shoot(resident, 'bill');
  await resident.tap(t('Mark as paid', '我已缴费'));
  await shoot(resident, 'claim');

  const finance = await open('finance');
  await finance.tap(t('Manage', '管理'), t('Bills', '账单'));
  await shoot(finance, 'office-bills');
  await finance.tap(t('Issue a bill', '开具账单'));
  await shoot(finance, 'issue-bill');
  await finance.tap(back, t('Claimed', '待确认'), new RegExp(`^Sample water.*${t('Claimed', '待确认')}$`));
  await shoot(finance, 'office-bill');
  await finance.tap(back, back, t('Payment methods', '缴费方式'));
  await shoot(finance, 'payment-methods');
  await finance.tap('Bank transfer');
  await shoot(finance, 'payment-method');
}) satisfies Tour;
