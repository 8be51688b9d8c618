import { billApi, billLabel, reasonInput, type Bill } from '@smart-community/core/bills/api';
import { phrase } from '@smart-community/core/phrase';
import { useState, type ReactElement } from 'react';
import { call } from '../../../../data/api';
import { ActionButton } from '../../../components/Buttons';
import { SubmitButton, TextField } from '../../../components/forms/Fields';
import { OnlineOnly } from '../../../components/OnlineOnly';
import { Page } from '../../../components/Page';
import { Sheet } from '../../../components/Sheet';
import { Loaded } from '../../../components/States';
import { Words } from '../../../components/Words';
import { useAction } from '../../../hooks/action';
import { useApiForm } from '../../../hooks/form';
import { useReply } from '../../../hooks/replies';
import { useGo, type Screens } from '../../../navigation/types';
import { BillCard } from '../BillCard';

/** From each state, the one step that needs a reason. */
const stepsBack = {
  unpaid: { route: billApi.void, label: phrase('Void the bill', '作废账单') },
  claimed: { route: billApi.reject, label: phrase('Turn down the claim', '驳回申报') },
  paid: { route: billApi.reopen, label: phrase('Mark as unpaid', '改为未缴') },
  void: null,
};
type StepBack = NonNullable<(typeof stepsBack)[Bill['status']]>;

function ReasonSheet({
  bill,
  step: { route, label },
  onClose,
}: {
  bill: Bill;
  step: StepBack;
  onClose(): void;
}): ReactElement {
  const form = useApiForm({
    schema: reasonInput,
    defaults: { reason: '' },
    draft: `bill-reason.${route.path}.${bill.id}`,
    send: body => call(route, { params: { id: bill.id }, body }),
    onDone: onClose,
  });
  return (
    <Sheet title={label} onClose={onClose}>
      <Words>{billLabel(bill)}</Words>
      <TextField
        form={form}
        name="reason"
        label={phrase('Reason', '原因')}
        hint={phrase('The household will see this.', '住户会看到此说明。')}
      />
      <SubmitButton form={form} variant="danger" label={label} />
    </Sheet>
  );
}

function Decisions({ bill, disabled }: { bill: Bill; disabled: boolean }): ReactElement {
  const go = useGo();
  // Held while the sheet is open, so that a colleague's change cannot turn it into another step.
  const [taking, setTaking] = useState<StepBack | null>(null);
  const step = stepsBack[bill.status];
  const confirmation = phrase('Confirm payment', '确认已缴');
  const markPaid = useAction(() => call(billApi.paid, { params: { id: bill.id } }), {
    ...(bill.status === 'unpaid' && {
      ask: {
        title: phrase('Has the office received this?', '确认已收到款项？'),
        message: billLabel(bill),
        action: confirmation,
      },
    }),
    success: phrase('Marked as paid', '已确认缴费'),
  });
  return (
    <>
      {(bill.status === 'unpaid' || bill.status === 'claimed') && (
        <ActionButton
          label={confirmation}
          disabled={disabled}
          busy={markPaid.isBusy}
          onPress={markPaid.run}
        />
      )}
      {bill.status === 'unpaid' && (
        <ActionButton
          variant="tonal"
          label={phrase('Correct the bill', '更正账单')}
          onPress={() => go.navigate('BillEditor', { bill })}
        />
      )}
      {step && (
        <ActionButton
          variant="danger"
          label={step.label}
          disabled={disabled}
          onPress={() => setTaking(step)}
        />
      )}
      {taking && <ReasonSheet bill={bill} step={taking} onClose={() => setTaking(null)} />}
    </>
  );
}

export default function OfficeBillPage({ id }: Screens['OfficeBill']): ReactElement {
  const reply = useReply(billApi.get, { params: { id } });
  return (
    <Page title={phrase('Bill', '账单详情')} reply={reply}>
      <Loaded reply={reply}>
        {bill => (
          <>
            <BillCard bill={bill} />
            <OnlineOnly>{disabled => <Decisions bill={bill} disabled={disabled} />}</OnlineOnly>
          </>
        )}
      </Loaded>
    </Page>
  );
}
