import { unitLabel } from '@smart-community/core/people/units';
import { joinPhrases, phrase, type Phrase } from '@smart-community/core/phrase';
import type { Vehicle, VehicleStatus } from '@smart-community/core/vehicles/api';
import { plateFormat, plateLabel } from '@smart-community/core/vehicles/plate';
import type { ReactElement } from 'react';
import { Row } from '../../components/Rows';

export const vehicleStatusNames: Record<VehicleStatus, Phrase> = {
  pending: phrase('Awaiting approval', '待审核'),
  approved: phrase('Approved', '已通过'),
};

export function describeVehicle({ model, color, userName, unit }: Vehicle, forStaff?: boolean): Phrase {
  return joinPhrases(
    [joinPhrases([model, color]), forStaff && joinPhrases([userName, unitLabel(unit)])],
    '\n',
  );
}

interface VehicleRowProps {
  vehicle: Vehicle;
  forStaff?: boolean;
  onPress?(): unknown;
}

export function VehicleRow({ vehicle, forStaff, onPress }: VehicleRowProps): ReactElement {
  const { plate, status } = vehicle;
  const tone = status === 'approved' ? 'good' : 'caution';
  return (
    <Row
      icon={plateFormat(plate) === 'newEnergy' ? 'electric-car' : 'directions-car'}
      tone={tone}
      title={plateLabel(plate)}
      detail={describeVehicle(vehicle, forStaff)}
      tag={{ label: vehicleStatusNames[status], tone }}
      onPress={onPress}
    />
  );
}
