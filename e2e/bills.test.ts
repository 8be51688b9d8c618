import { billApi } from '@smart-community/core/bills/api';
import { expect, test } from 'vitest';
import { issueBill } from '../testing/bills';
import { drawPhoto } from '../testing/world';
import { usePhones } from './use-phones';

const { world, openPhone } = usePhones();

test('acceptance check 8: a bill of 120.00 is claimed, staff mark it paid, and the total shows 0', async () => {
  const estate = await world.estate({ units: 1 });
  const resident = await openPhone({ as: estate.residents[0] });
  const office = await openPhone({ as: await world.staff(estate, 'finance') });
  await office.tap('Manage', 'Payment methods', 'Add a payment method');
  await office.fill({ Name: 'WeChat Pay', Instructions: 'Scan this code' });
  await office.pick('Choose a photo', {
    name: 'code.jpg',
    mimeType: 'image/jpeg',
    buffer: await drawPhoto(),
  });
  await office.control('Remove photo 1').waitFor();
  await office.tap('Save');
  await office.control('WeChat Pay').waitFor();
  await office.tap('Back', 'Bills', 'Issue a bill', 'Building 1 · 1');
  await office.fill({ Item: 'Management fee', 'Amount in yuan': '120,00' });
  await office.tap('Save');
  await office.sees(/decimals or thousands/);
  await office.fill({ 'Amount in yuan': '１２０元' });
  await office.tap('Save');

  await resident.tap('Unpaid total ¥120.00', 'Management fee · ¥120.00');
  await resident.sees('Scan this code');
  await resident.page.getByRole('img', { name: 'Payment code' }).waitFor();
  await resident.tap('Mark as paid', 'Tell the office');
  await office.tap('Claimed', 'Management fee · ¥120.00', 'Turn down the claim');
  await office.fill({ Reason: 'Nothing has arrived' });
  await office.tap('Turn down the claim');
  await resident.sees('From the office: Nothing has arrived');

  await resident.tap('Mark as paid');
  await resident.fill({ 'Note (optional)': 'Sent at noon' });
  await resident.tap('Tell the office', 'Back');
  await resident.sees('1 awaiting confirmation');
  await office.sees('Sent at noon');
  await office.tap('Confirm payment');
  await resident.sees('¥0.00');
  await resident.tap('Back');
  await resident.sees('Unpaid total ¥0.00');
});

test('the office imports bills, finds a unit’s, corrects one and voids another', async () => {
  const { admin, residents } = await world.estate();
  const office = await openPhone({ as: admin });
  await office.tap('Manage', 'Import bills');
  const buffer = Buffer.from(
    '楼栋,房号,月份,收费项目,应收金额\n1,1,2031年3月,Water,36.5\n1,1,2031年3月,Parking,300\n1,2,2031年3月,Heating,80',
  );
  await office.pick(/^Choose/, { name: 'bills.csv', mimeType: 'text/csv', buffer });
  await office.tap('Import 3 rows');
  await expect.poll(async () => (await admin.call(billApi.list)).items.length).toBe(3);
  await office.tap('Back', 'Bills', 'Choose a unit', 'Building 1 · 1');
  await office.missing(/Heating/);
  await office.tap('Water · ¥36.50', 'Correct the bill');
  await office.fill({ 'Amount in yuan': '40' });
  await office.tap('Save');
  await office.sees(/^¥40.00$/);
  await office.tap('Back', 'Parking · ¥300.00', 'Void the bill');
  await office.fill({ Reason: 'No car' });
  await office.tap('Void the bill');
  await office.sees('From the office: No car');
  expect((await residents[0].call(billApi.total)).amountCents).toBe(4000);
});

test('offline, a bill shows from the cache and cannot be claimed', async () => {
  const { admin, residents } = await world.estate({ units: 1 });
  await issueBill(world, admin, residents[0].unitId);
  const resident = await openPhone({ as: residents[0] });
  await resident.tap('Bills', 'Management fee · ¥120.00');
  await resident.sees(/no payment methods yet/);
  await resident.loseSignal();
  await resident.page.reload();
  await resident.tap('Bills', 'Management fee · ¥120.00');
  await resident.sees(/^Offline · saved/);
  expect(await resident.control('Mark as paid').isDisabled()).toBe(true);
});
