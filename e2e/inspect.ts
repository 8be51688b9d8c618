import AxeBuilder from '@axe-core/playwright';
import type { Phone } from './phone';

const giveaways =
  /could not be shown|Could not load this|无法显示此页面|加载失败|undefined|NaN|\[object |[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}(?!@)/;

/** Waits until nothing on show is loading, and whatever fades in has done so. */
export async function settled({ page }: Phone) {
  const spinner = page.locator('[role="progressbar"]:not([aria-valuenow]):visible').first();
  // While a screen's code is on its way, there is neither a title nor a spinner.
  await page.getByRole('heading').first().waitFor();
  // What has loaded may start to load something else.
  do {
    await spinner.waitFor({ state: 'detached' });
    await page.waitForTimeout(300);
  } while (await spinner.isVisible());
}

/** What is plainly wrong with the screen on show: serious accessibility faults, sideways overflow, raw values. */
export async function faultsOn({ page }: Phone): Promise<string[]> {
  // A framed page with scripts off cannot be scanned from outside.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().options({ iframes: false }).analyze();
  const faults = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
  if (await page.evaluate('document.documentElement.scrollWidth > innerWidth'))
    faults.push('wider than the window');
  return [...faults, ...(giveaways.exec(await page.innerText('body')) ?? [])];
}

/** A tab that was left stays in the page, behind the present one. */
const IN_FRONT = ':visible:not([aria-hidden="true"] *)';

/** The tiles or rows of the tab on show. */
export const entriesOn = ({ page }: Phone) => page.locator(`[data-testid="entry"]${IN_FRONT}`);

/** Each piece of text on the screen on show. */
export const wordsOn = ({ page }: Phone) =>
  page.locator(`[dir="auto"]:not([aria-hidden="true"])${IN_FRONT}`).allInnerTexts();

/** Opens each screen that a tab's tiles or rows lead to, and yields its name while it is on show. */
export async function* eachScreenOf(phone: Phone, tab: string): AsyncIterable<string> {
  const entries = entriesOn(phone);
  await phone.tap(tab);
  await settled(phone);
  await entries.first().waitFor();
  yield tab;
  for (let index = 0; index < (await entries.count()); index += 1) {
    const name = await entries.nth(index).getAttribute('aria-label');
    await entries.nth(index).click();
    const back = phone.control(/^(Back|返回)$/);
    await back.waitFor();
    await settled(phone);
    yield name;
    await back.click();
    await entries.first().waitFor();
  }
}
