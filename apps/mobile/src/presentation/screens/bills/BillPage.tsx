import { billApi, billLabel, claimInput, type Bill } from '@smart-community/core/bills/api';
import { phrase } from '@smart-community/core/phrase';
import { useState, type ReactElement } from 'react';
import { call } from '../../../data/api';
import { ActionButton } from '../../components/Buttons';
import { SubmitButton, TextField } from '../../components/forms/Fields';
import { OnlineOnly } from '../../components/OnlineOnly';
import { Page } from '../../components/Page';
import { Sheet } from '../../components/Sheet';
import { Loaded } from '../../components/States';
import { Callout } from '../../components/Tag';
import { Words } from '../../components/Words';
import { useApiForm } from '../../hooks/form';
import { useReply } from '../../hooks/replies';
import type { Screens } from '../../navigation/types';
import { BillCard } from './BillCard';
import { PaymentGuide } from './PaymentGuide';

const markPaid = phrase('Mark as paid', '我已缴费');

function ClaimSheet({ bill, onClose }: { bill: Bill; onClose(): void }): ReactElement {
  const form = useApiForm({
    schema: claimInput,
    defaults: { note: '' },
    draft: `bill-claim.${bill.id}`,
    send: body => call(billApi.claim, { params: { id: bill.id }, body }),
    onDone: onClose,
  });
  return (
    <Sheet title={markPaid} onClose={onClose}>
      <Words>{billLabel(bill)}</Words>
      <TextField
        form={form}
        name="note"
        label={phrase('Note (optional)', '备注（选填）')}
        hint={phrase(
          'How and when you paid helps the office to find the payment.',
          '写明缴费方式和时间，方便物业核对。',
        )}
      />
      <OnlineOnly>
        {disabled => (
          <SubmitButton form={form} label={phrase('Tell the office', '提交给物业')} disabled={disabled} />
        )}
      </OnlineOnly>
    </Sheet>
  );
}

export default function BillPage({ id }: Screens['Bill']): ReactElement {
  const reply = useReply(billApi.get, { params: { id } });
  const [isClaiming, setClaiming] = useState(false);
  return (
    <Page
      title={phrase('Bill', '账单详情')}
      reply={reply}
      footer={
        reply.data?.status === 'unpaid' && (
          <OnlineOnly>
            {disabled => (
              <ActionButton label={markPaid} disabled={disabled} onPress={() => setClaiming(true)} />
            )}
          </OnlineOnly>
        )
      }
    >
      <Loaded reply={reply}>
        {bill => (
          <>
            <BillCard bill={bill} />
            {bill.status === 'claimed' && (
              <Callout
                icon="hourglass-top"
                words={phrase(
                  'The office will confirm your payment. Until then it stays in the unpaid total.',
                  '物业核对后会确认缴费，确认前仍计入待缴合计。',
                )}
              />
            )}
            {bill.status === 'unpaid' && <PaymentGuide />}
            {isClaiming && <ClaimSheet bill={bill} onClose={() => setClaiming(false)} />}
          </>
        )}
      </Loaded>
    </Page>
  );
}
