import { billApi } from '@smart-community/core/bills/api';
import { staffApi } from '@smart-community/core/people/staff';
import { expect, test } from 'vitest';
import { issueBill } from '../testing/bills';
import type { Phone } from './phone';
import { usePhones } from './use-phones';

const { world, openPhone } = usePhones();
const MOST_STOPS = 120;

/** Works a page with Tab, Enter, Space and Escape, and never the mouse. */
function keysOf(desk: Phone) {
  const { page } = desk;
  async function tabTo(target) {
    await target.waitFor();
    for (let stops = 0; !(await target.evaluate(element => element === document.activeElement)); stops += 1) {
      if (stops > MOST_STOPS) throw new Error(`Tab never reached ${target}`);
      await page.keyboard.press('Tab');
    }
    expect(await target.evaluate(element => getComputedStyle(element).outlineStyle)).not.toBe('none');
  }
  return {
    async press(key: string, ...names: (string | RegExp)[]) {
      for (const name of names) {
        await tabTo(desk.control(name));
        await page.keyboard.press(key);
      }
    },
    async type(label: string, text: string) {
      await tabTo(page.getByRole('textbox', { name: label, exact: true }).last());
      await page.keyboard.type(text);
    },
  };
}

test('at a desk, the office invites a colleague and settles a bill by keyboard alone', async () => {
  const { admin, residents } = await world.estate({ units: 1 });
  const params = await issueBill(world, admin, residents[0].unitId);
  const desk = await openPhone({ as: admin, width: 1280 });
  const keys = keysOf(desk);
  await keys.press('Enter', 'Manage', 'People');
  await desk.missing('Gateways');
  await keys.press('Enter', 'Staff', 'Invite a colleague');
  await keys.type('Name', 'Zhao');
  await keys.type('Their mobile number or e-mail', 'zhao@example.com');
  await keys.press('Space', 'Finance', 'Send the invitation');
  await expect
    .poll(async () => (await admin.call(staffApi.invitations)).items)
    .toMatchObject([{ title: 'finance' }]);
  await desk.sees('Finance · zhao@example.com');

  await keys.press('Enter', 'Back', 'Services', 'Bills', 'Management fee · ¥120.00', 'Void the bill');
  await keys.type('Reason', 'Second thoughts');
  await desk.page.keyboard.press('Escape');
  await desk.missing('The household will see this.');
  await keys.press('Enter', 'Confirm payment');
  await desk.sees('Has the office received this?');
  await keys.press('Enter', 'Confirm payment');
  await expect.poll(() => admin.call(billApi.get, { params })).toMatchObject({ status: 'paid' });
});
