import { phrase } from '@smart-community/core/phrase';
import {
  vehicleApi,
  vehicleRemoval,
  type Vehicle,
  type VehicleStatus,
} from '@smart-community/core/vehicles/api';
import { plateLabel } from '@smart-community/core/vehicles/plate';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { call } from '../../../data/api';
import { SubmitButton, TextField } from '../../components/forms/Fields';
import { SearchBox } from '../../components/Inputs';
import { ListPage, noMatches } from '../../components/ListPage';
import { optionsOf, Pills } from '../../components/Pills';
import { Sheet } from '../../components/Sheet';
import { Words } from '../../components/Words';
import { useApiForm } from '../../hooks/form';
import { useList } from '../../hooks/replies';
import { useSettled } from '../../hooks/timing';
import { UnusualPlateNote } from './UnusualPlateNote';
import { describeVehicle, VehicleRow, vehicleStatusNames } from './VehicleRow';

function DecisionSheet({ vehicle, onClose }: { vehicle: Vehicle; onClose(): void }): ReactElement {
  const { id, plate, status } = vehicle;
  // A form and not an action, whose toast would show a refusal behind the sheet.
  const approval = useApiForm({
    schema: z.object({ plate: z.string() }),
    defaults: { plate },
    send: body => call(vehicleApi.approve, { params: { id }, body }),
    success: vehicleStatusNames.approved,
    onDone: onClose,
  });
  const refusal = useApiForm({
    schema: vehicleRemoval,
    defaults: { reason: '' },
    send: body => call(vehicleApi.refuse, { params: { id }, body }),
    success: phrase('Removed. The owner has been told', '已移除，并已通知车主'),
    onDone: onClose,
  });
  return (
    <Sheet title={plateLabel(plate)} onClose={onClose}>
      <Words tone="quiet">{describeVehicle(vehicle, true)}</Words>
      <UnusualPlateNote plate={plate} />
      {status === 'pending' && (
        <SubmitButton form={approval} icon="check" label={phrase('Approve', '批准')} />
      )}
      <TextField
        form={refusal}
        name="reason"
        label={phrase('Reason for refusing (optional)', '拒绝原因（选填）')}
      />
      <SubmitButton
        form={refusal}
        variant="danger"
        label={
          status === 'pending'
            ? phrase('Turn it down', '不予通过')
            : phrase('Take it off the register', '移除该车辆')
        }
      />
    </Sheet>
  );
}

export default function RegisterPage(): ReactElement {
  const [status, setStatus] = useState<VehicleStatus>('pending');
  const [search, setSearch] = useState('');
  const [chosen, setChosen] = useState<Vehicle | null>(null);
  return (
    <>
      <ListPage
        title={phrase('Vehicle register', '车辆审核')}
        list={useList(vehicleApi.register, { query: { status, search: useSettled(search) } })}
        renderItem={vehicle => <VehicleRow vehicle={vehicle} forStaff onPress={() => setChosen(vehicle)} />}
        empty={
          search
            ? noMatches
            : {
                icon: 'directions-car',
                title: phrase('No vehicles here', '暂无车辆'),
                hint: phrase('Residents add their own, under My Vehicles.', '住户可在“我的车辆”中自行添加。'),
              }
        }
      >
        <SearchBox
          label={phrase('Any part of a plate', '车牌号的任意部分')}
          value={search}
          onChange={setSearch}
        />
        <Pills options={optionsOf(vehicleStatusNames)} value={status} onChange={setStatus} />
      </ListPage>
      {chosen && <DecisionSheet vehicle={chosen} onClose={() => setChosen(null)} />}
    </>
  );
}
