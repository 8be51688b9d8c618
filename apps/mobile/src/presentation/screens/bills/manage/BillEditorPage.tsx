import { because } from '@smart-community/core/api/fields';
import { billApi, billCents, billInput } from '@smart-community/core/bills/api';
import { lastDayOf, periodLabel } from '@smart-community/core/bills/period';
import { plainAmount, typedAmount } from '@smart-community/core/money';
import { unitLabel } from '@smart-community/core/people/units';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import { call } from '../../../../data/api';
import { CalendarField } from '../../../components/forms/CalendarField';
import { Labelled, TextField } from '../../../components/forms/Fields';
import { FormPage } from '../../../components/forms/FormPage';
import { UnitPicker, type PickedUnit } from '../../../components/forms/UnitPicker';
import { Panel } from '../../../components/Layout';
import { Words } from '../../../components/Words';
import { useCommunityTime } from '../../../hooks/account';
import { useApiForm } from '../../../hooks/form';
import { useGo, type Screens } from '../../../navigation/types';

const billForm = billInput.pick({ period: true, item: true, dueDate: true }).extend({
  units: z.custom<PickedUnit[]>().refine(units => units.length === 1, because('Choose a unit', '请选择房屋')),
  amount: typedAmount.pipe(billCents),
});

export default function BillEditorPage({ bill }: Screens['BillEditor']): ReactElement {
  const go = useGo();
  const month = useCommunityTime().today().slice(0, 7);
  const form = useApiForm({
    schema: billForm,
    defaults: {
      units: bill ? [{ ...bill.unit, id: bill.unitId }] : [],
      period: bill?.period ?? month,
      item: bill?.item ?? '',
      amount: bill ? plainAmount(bill.amountCents) : '',
      dueDate: bill?.dueDate ?? lastDayOf(month),
    },
    draft: `bill.${bill?.id ?? 'new'}`,
    send({ units, period, item, amount, dueDate }, requestId) {
      const details = { item, dueDate, amountCents: typedAmount.parse(amount) };
      return bill
        ? call(billApi.update, { params: { id: bill.id }, body: details })
        : call(billApi.create, { body: { ...details, period, unitId: units[0]!.id, requestId } });
    },
    success: phrase('Saved', '已保存'),
    onDone: () => go.goBack(),
  });
  const { field: units, fieldState } = useController({ control: form.control, name: 'units' });
  return (
    <FormPage
      title={bill ? phrase('Correct the bill', '更正账单') : phrase('Issue a bill', '开具账单')}
      form={form}
    >
      <Panel>
        {bill ? (
          <Words weight="medium">{joinPhrases([unitLabel(bill.unit), periodLabel(bill.period)])}</Words>
        ) : (
          <>
            <Labelled label={phrase('Unit', '房屋')} error={fieldState.error?.message}>
              <UnitPicker single value={units.value} onChange={units.onChange} />
            </Labelled>
            <TextField
              form={form}
              name="period"
              label={phrase('Period', '账期')}
              hint={phrase(`A month, such as ${month}`, `填写月份，例如 ${month}`)}
            />
          </>
        )}
        <TextField
          form={form}
          name="item"
          label={phrase('Item', '项目')}
          placeholder={phrase('Management fee', '物业费')}
        />
        <TextField
          form={form}
          name="amount"
          label={phrase('Amount in yuan', '金额（元）')}
          inputMode="decimal"
        />
        <CalendarField form={form} name="dueDate" mode="date" label={phrase('Due date', '缴费截止日')} />
      </Panel>
    </FormPage>
  );
}
