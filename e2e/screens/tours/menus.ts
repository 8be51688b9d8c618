import { entriesOn } from '../../inspect';
import type { Tour } from '../tour';

/** Home's tiles and Manage's rows, from top to bottom. */
export default (async ({ open, shoot, t }) => {
  for (const [key, tab, step] of [
    ['resident', t('Home', '首页'), 12],
    ['admin', t('Manage', '管理'), 10],
  ] as const) {
    const phone = await open(key);
    await phone.tap(tab);
    const entries = entriesOn(phone);
    await entries.first().waitFor();
    await shoot(phone, `${key}-menu`);
    for (let index = 0; index < (await entries.count()); index += step) {
      await entries.nth(index).evaluate(entry => entry.scrollIntoView());
      await shoot(phone, `${key}-menu-${index}`);
    }
  }
}) satisfies Tour;
