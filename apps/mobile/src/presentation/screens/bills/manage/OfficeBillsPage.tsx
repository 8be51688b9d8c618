import { billApi, billStatuses, type BillStatus } from '@smart-community/core/bills/api';
import { unitLabel } from '@smart-community/core/people/units';
import { phrase } from '@smart-community/core/phrase';
import { useState, type ReactElement } from 'react';
import { ActionButton } from '../../../components/Buttons';
import { UnitPicker, type PickedUnit } from '../../../components/forms/UnitPicker';
import { Cluster } from '../../../components/Layout';
import { Pills, type Option } from '../../../components/Pills';
import { Sheet } from '../../../components/Sheet';
import { useList } from '../../../hooks/replies';
import { useGo } from '../../../navigation/types';
import { BillList } from '../BillList';
import { statusTags } from '../wording';

const filters: Option<BillStatus | undefined>[] = [
  { value: undefined, label: phrase('All', '全部') },
  ...billStatuses.map(value => ({ value, label: statusTags[value].label })),
];
const chooseUnit = phrase('Choose a unit', '选择房屋');

export default function OfficeBillsPage(): ReactElement {
  const go = useGo();
  const [status, setStatus] = useState<BillStatus>();
  const [unit, setUnit] = useState<PickedUnit>();
  const [isPicking, setPicking] = useState(false);
  function pick(picked?: PickedUnit): void {
    setUnit(picked);
    setPicking(false);
  }
  return (
    <BillList
      title={phrase('Bills', '账单')}
      list={useList(billApi.list, { query: { status, unitId: unit?.id } })}
      showsUnit
      onOpen={({ id }) => go.navigate('OfficeBill', { id })}
      empty={
        (status ?? unit)
          ? {
              icon: 'search-off',
              title: phrase('No such bills', '没有符合条件的账单'),
              hint: phrase('Try another filter.', '请换个筛选条件。'),
            }
          : {
              icon: 'receipt-long',
              title: phrase('No bills yet', '暂无账单'),
              hint: phrase(
                'Issue one here, or import a spreadsheet in Manage.',
                '可在此开具账单，或在“管理”中导入表格。',
              ),
            }
      }
      add={{ label: phrase('Issue a bill', '开具账单'), onPress: () => go.navigate('BillEditor', {}) }}
    >
      <Pills options={filters} value={status} onChange={setStatus} />
      <Cluster>
        <ActionButton
          variant="tonal"
          compact
          icon="search"
          label={unit ? unitLabel(unit) : chooseUnit}
          onPress={() => setPicking(true)}
        />
        {unit && (
          <ActionButton
            variant="quiet"
            compact
            label={phrase('All units', '全部房屋')}
            onPress={() => pick()}
          />
        )}
      </Cluster>
      {isPicking && (
        <Sheet title={chooseUnit} onClose={() => setPicking(false)}>
          <UnitPicker single value={unit ? [unit] : []} onChange={([picked]) => pick(picked)} />
        </Sheet>
      )}
    </BillList>
  );
}
