import { addressesIn, layoutApi, layoutInput } from '@smart-community/core/people/layout';
import { unitLabel } from '@smart-community/core/people/units';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { call } from '../../../data/api';
import { TextField } from '../../components/forms/Fields';
import { FormPage } from '../../components/forms/FormPage';
import { Panel } from '../../components/Layout';
import { Row, RowGroup } from '../../components/Rows';
import { useApiForm } from '../../hooks/form';
import { useGo } from '../../navigation/types';
import { showToast } from '../../stores/feedback';

export default function GenerateUnitsPage(): ReactElement {
  const go = useGo();
  const form = useApiForm({
    schema: layoutInput,
    defaults: { buildings: '', entrances: '', floors: '', roomsPerFloor: '' },
    draft: 'unit-layout',
    send: body => call(layoutApi.generate, { body }),
    onDone({ created, unchanged }) {
      const kept = unchanged > 0 && phrase(`${unchanged} were there already`, `${unchanged} 套已存在`);
      showToast(joinPhrases([phrase(`Units added: ${created}`, `已添加 ${created} 套`), kept]));
      go.goBack();
    },
  });
  const layout = layoutInput.safeParse(useWatch({ control: form.control })).data;
  const addresses = layout ? addressesIn(layout) : [];
  const [first, last] = [addresses[0], addresses[addresses.length - 1]].map(unit => unit && unitLabel(unit));
  return (
    <FormPage
      title={phrase('Generate units', '批量生成房屋')}
      form={form}
      submitLabel={phrase('Add the units', '生成房屋')}
    >
      <Panel>
        <TextField
          form={form}
          name="buildings"
          label={phrase('Buildings', '楼栋')}
          hint={phrase(
            'Those that are built alike, such as 1-6, 8 or A-D',
            '户型相同的楼栋，如 1-6, 8 或 A-D',
          )}
        />
        <TextField
          form={form}
          name="entrances"
          label={phrase('Entrances (optional)', '单元（选填）')}
          hint={phrase('Such as 1-3', '如 1-3')}
        />
        <TextField
          form={form}
          name="floors"
          label={phrase('Floors', '楼层')}
          hint={phrase('Such as 1-12, 15-18', '如 1-12, 15-18')}
        />
        <TextField
          form={form}
          name="roomsPerFloor"
          label={phrase('Homes on each floor', '每层户数')}
          hint={phrase('In each entrance. Home 2 of floor 12 is 1202', '按每个单元计。12 层第 2 户为 1202')}
          inputMode="numeric"
        />
      </Panel>
      {first && last && (
        <RowGroup>
          <Row
            icon="apartment"
            title={phrase(`Units in all: ${addresses.length}`, `共 ${addresses.length} 套`)}
            detail={phrase(`From ${first.en}\nto ${last.en}`, `从 ${first.zh}\n到 ${last.zh}`)}
          />
        </RowGroup>
      )}
    </FormPage>
  );
}
