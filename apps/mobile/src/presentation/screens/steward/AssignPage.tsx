import { numberLabel } from '@smart-community/core/directory/entries';
import { staffApi } from '@smart-community/core/people/staff';
import { buildingLabel, unitApi } from '@smart-community/core/people/units';
import { phrase } from '@smart-community/core/phrase';
import {
  assignmentApi,
  assignmentInput,
  coverageOf,
  type Assignment,
} from '@smart-community/core/steward/assignments';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { call } from '../../../data/api';
import { AskFirstButton } from '../../components/AskFirstButton';
import { ChoiceField, TextField } from '../../components/forms/Fields';
import { FormPage } from '../../components/forms/FormPage';
import { UnitPicker, type PickedUnit } from '../../components/forms/UnitPicker';
import { Panel } from '../../components/Layout';
import { optionsOf } from '../../components/Pills';
import { Loaded } from '../../components/States';
import { useAccount } from '../../hooks/account';
import { useApiForm, type Form } from '../../hooks/form';
import { useList } from '../../hooks/replies';
import { useGo, type Screens } from '../../navigation/types';

const scopes = { building: phrase('A building', '整栋楼'), unit: phrase('One unit', '单套房屋') };

interface Values {
  staffId: string;
  scope: keyof typeof scopes;
  building: string;
  units: PickedUnit[];
  phone: string;
}

function bodyOf({ staffId, phone, scope, building, units }: Values): z.input<typeof assignmentInput> {
  return {
    staffId,
    phone,
    building: scope === 'building' ? building : null,
    unitId: scope === 'unit' ? units[0]?.id : null,
  };
}

function valuesOf({ staffId = '', building, unitId, unit, phone }: Partial<Assignment> = {}): Values {
  return {
    staffId,
    scope: unit ? 'unit' : 'building',
    building: building ?? '',
    units: unit && unitId ? [{ ...unit, id: unitId }] : [],
    phone: phone ? numberLabel(phone).en : '',
  };
}

const schema = z.custom<Values>().transform(bodyOf).pipe(assignmentInput);

function CoverageFields({ form }: { form: Form<Values> }): ReactElement {
  const entrances = useList(unitApi.buildings, { params: { id: useAccount().community!.id } });
  const [scope, units] = useWatch({ control: form.control, name: ['scope', 'units'] });
  return (
    <Panel>
      <ChoiceField
        form={form}
        name="scope"
        label={phrase('Steward of', '负责范围')}
        hint={phrase(
          'This replaces the steward that it has. A unit’s own comes before its building’s.',
          '将替换其现有管家。房屋的专属管家优先于楼栋管家。',
        )}
        options={optionsOf(scopes)}
      />
      {scope === 'unit' ? (
        <UnitPicker single value={units} onChange={picked => form.setValue('units', picked)} />
      ) : (
        <Loaded reply={entrances}>
          {all => (
            <ChoiceField
              form={form}
              name="building"
              label={phrase('Building', '楼栋')}
              hint={all.length === 0 ? phrase('Add units first.', '请先添加房屋。') : undefined}
              options={[...new Set(all.map(({ building }) => building))].map(value => ({
                value,
                label: buildingLabel(value),
              }))}
            />
          )}
        </Loaded>
      )}
    </Panel>
  );
}

export default function AssignPage({ assignment }: Screens['AssignSteward']): ReactElement {
  const go = useGo();
  const staff = useList(staffApi.list, { all: true });
  const params = { id: assignment?.id ?? 'new' };
  const form = useApiForm({
    schema,
    defaults: valuesOf(assignment),
    draft: `steward.${params.id}`,
    send: values => call(assignmentApi.assign, { body: bodyOf(values) }),
    success: phrase('Saved', '已保存'),
    onDone: () => go.goBack(),
  });
  return (
    <FormPage
      title={assignment ? coverageOf(assignment) : phrase('Assign a steward', '指派管家')}
      form={form}
    >
      {!assignment && <CoverageFields form={form} />}
      <Panel>
        <Loaded reply={staff}>
          {all => (
            <ChoiceField
              form={form}
              name="staffId"
              label={phrase('Steward', '管家')}
              options={all.map(({ userId, name }) => ({ value: userId, label: name }))}
            />
          )}
        </Loaded>
        <TextField
          form={form}
          name="phone"
          label={phrase('Number to show (optional)', '对住户公布的号码（选填）')}
          hint={phrase(
            'Residents call this number. The steward’s own is not shown unless you enter it.',
            '住户将拨打此号码。除非在此填写，否则不会显示管家的个人号码。',
          )}
          inputMode="tel"
        />
      </Panel>
      {assignment && (
        <AskFirstButton
          label={phrase('End the assignment', '取消指派')}
          question={phrase('End this assignment?', '取消该指派？')}
          act={() => call(assignmentApi.remove, { params })}
          onDone={() => go.goBack()}
        />
      )}
    </FormPage>
  );
}
