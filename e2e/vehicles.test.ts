import { test } from 'vitest';
import { usePhones } from './use-phones';

const { world, openPhone } = usePhones();

test('a vehicle is added, approved and found by a guard, and a new plate awaits approval again', async () => {
  const estate = await world.estate();
  const phone = await openPhone({ as: estate.residents[0] });
  await phone.tap('My Vehicles', 'Add a vehicle');
  await phone.fill({ Plate: '沪a 123', Model: 'Hatchback', Color: 'White' });
  await phone.sees('not an ordinary or new-energy plate');
  await phone.fill({ Plate: '沪a d12345' });
  await phone.tap('Save');
  await phone.control(/^沪A·D12345.*Awaiting approval$/).waitFor();

  const office = await openPhone({ as: estate.admin });
  await office.tap('Manage', 'Vehicle register', '沪A·D12345', 'Approve');
  await phone.control(/^沪A·D12345.*Approved$/).waitFor();

  const gate = await openPhone({ as: await world.staff(estate, 'guard') });
  await gate.tap('Manage', 'Plate look-up');
  await gate.fill({ 'Any part of a plate': 'd123' });
  await gate.sees(/^Approved$/);

  await phone.tap('沪A·D12345');
  await phone.fill({ Plate: '沪AD12346' });
  await phone.sees('needs the office’s approval again');
  await phone.tap('Save');
  await gate.sees('Awaiting approval');

  await phone.tap('沪A·D12346', 'Delete the vehicle');
  await phone.sees('Delete this vehicle?');
  await phone.tap('Delete the vehicle');
  await phone.sees('No vehicles yet');
  await gate.sees('No such plate');
});
