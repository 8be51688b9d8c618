import { loanApi, loanInput, MAX_LOAN_DAYS } from '@smart-community/core/borrowing/api';
import { phrase } from '@smart-community/core/phrase';
import { addDays } from '@smart-community/core/time';
import type { ReactElement } from 'react';
import { call } from '../../../data/api';
import { CalendarField } from '../../components/forms/CalendarField';
import { DraftNote, SubmitButton } from '../../components/forms/Fields';
import { Panel } from '../../components/Layout';
import { OnlineOnly } from '../../components/OnlineOnly';
import { Page } from '../../components/Page';
import { Callout } from '../../components/Tag';
import { Words } from '../../components/Words';
import { useCommunityTime } from '../../hooks/account';
import { useApiForm } from '../../hooks/form';
import { useGo, type Screens } from '../../navigation/types';

export default function LoanRequestPage({ item }: Screens['LoanRequest']): ReactElement {
  const go = useGo();
  const form = useApiForm({
    schema: loanInput,
    defaults: { itemId: item.id, dueDate: addDays(useCommunityTime().today(), 1) },
    draft: `loan.${item.id}`,
    send: (values, requestId) => call(loanApi.request, { body: { ...values, requestId } }),
    success: phrase('Set aside for you. Collect it from the office', '已为您预留，请到物业领取'),
    onDone: () => go.goBack(),
  });
  return (
    <Page
      title={item.name}
      footer={
        <OnlineOnly>
          {disabled => (
            <SubmitButton form={form} label={phrase('Request it', '申请借用')} disabled={disabled} />
          )}
        </OnlineOnly>
      }
    >
      <DraftNote form={form} />
      <Panel>
        {item.note !== '' && <Words>{item.note}</Words>}
        <CalendarField
          form={form}
          name="dueDate"
          mode="date"
          label={phrase('Return date', '归还日期')}
          hint={phrase(`Within ${MAX_LOAN_DAYS} days.`, `最长 ${MAX_LOAN_DAYS} 天。`)}
        />
      </Panel>
      <Callout
        words={phrase(
          'One is set aside until you collect it from the office. If you keep it past the return date, you cannot borrow again until it is back.',
          '申请后将为您预留一件，请到物业领取。逾期未还期间不能再次借用。',
        )}
      />
    </Page>
  );
}
