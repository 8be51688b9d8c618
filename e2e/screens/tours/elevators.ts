import type { Tour } from '../tour';

export default (async ({ open, shoot, t }) => {
  const resident = await open('resident');
  await resident.control(t('Call Elevator', '呼叫电梯')).waitFor();
  await shoot(resident, 'home-with-elevator');
  await resident.tap(
    t('Call Elevator', '呼叫电梯'),
    t('Floor 12', '12 层'),
    t('Call to floor 12', '呼叫至 12 层'),
  );
  await resident.sees(/On its way|has reached|正在前往|已到达/);
  await shoot(resident, 'call-elevator');

  const admin = await open('admin');
  await admin.tap(t('Manage', '管理'), t('Elevators', '电梯'));
  await shoot(admin, 'elevators');
  await admin.tap('Building 3 elevator', t('Modbus TCP relay board', 'Modbus TCP 继电器板'));
  await shoot(admin, 'elevator-editor');
}) satisfies Tour;
