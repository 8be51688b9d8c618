import { phrase } from '@smart-community/core/phrase';
import type { SensorKind } from '@smart-community/core/sensors/reports';
import type { IconName } from '../../components/Icon';

export const sensorIcons: Record<SensorKind, IconName> = {
  outdoor: 'wb-sunny',
  indoor: 'air',
  button: 'sos',
  motion: 'directions-walk',
};

export const simulatedLabel = phrase('Simulated', '模拟');
