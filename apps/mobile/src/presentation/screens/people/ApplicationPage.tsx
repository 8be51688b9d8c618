import { membershipApi, rejectionInput } from '@smart-community/core/people/memberships';
import { phrase } from '@smart-community/core/phrase';
import { useState, type ReactElement } from 'react';
import { call } from '../../../data/api';
import { ActionButton } from '../../components/Buttons';
import { SubmitButton, TextField } from '../../components/forms/Fields';
import { Section } from '../../components/Layout';
import { Page } from '../../components/Page';
import { Photo } from '../../components/Photo';
import { Sheet } from '../../components/Sheet';
import { Loaded } from '../../components/States';
import { useAction } from '../../hooks/action';
import { useApiForm } from '../../hooks/form';
import { useReply } from '../../hooks/replies';
import { useGo, type Screens } from '../../navigation/types';
import { MemberFacts } from './MemberRow';
import { WhoLivesThere } from './WhoLivesThere';

const proofLabel = phrase('Proof photo', '证明照片');

export default function ApplicationPage(params: Screens['Application']): ReactElement {
  const go = useGo();
  const application = useReply(membershipApi.get, { params, stored: false });
  const [isRejecting, setRejecting] = useState(false);
  const approve = useAction(() => call(membershipApi.approve, { params }), {
    success: phrase('Approved', '已通过'),
    onDone: () => go.goBack(),
  });
  const rejection = useApiForm({
    schema: rejectionInput,
    defaults: { reason: '' },
    send: body => call(membershipApi.reject, { params, body }),
    success: phrase('Rejected', '已驳回'),
    onDone: () => go.goBack(),
  });
  const decisions = (
    <>
      <ActionButton
        label={phrase('Approve', '通过')}
        icon="check"
        busy={approve.isBusy}
        onPress={approve.run}
      />
      <ActionButton label={phrase('Reject…', '驳回…')} variant="danger" onPress={() => setRejecting(true)} />
    </>
  );
  return (
    <Page
      title={phrase('Application', '入住申请')}
      reply={application}
      footer={application.data?.status === 'pending' && decisions}
    >
      <Loaded reply={application}>
        {member => (
          <>
            <MemberFacts member={member} />
            {member.proofUrl && (
              <Section title={proofLabel}>
                <Photo url={member.proofUrl} label={proofLabel} size="full" style={{ aspectRatio: 4 / 3 }} />
              </Section>
            )}
            {member.unitId && <WhoLivesThere unitId={member.unitId} />}
          </>
        )}
      </Loaded>
      {isRejecting && (
        <Sheet title={phrase('Reject the application', '驳回申请')} onClose={() => setRejecting(false)}>
          <TextField
            form={rejection}
            name="reason"
            label={phrase('Reason', '原因')}
            hint={phrase('The applicant sees this.', '申请人会看到此原因。')}
            multiline
          />
          <SubmitButton form={rejection} label={phrase('Reject', '驳回')} variant="danger" />
        </Sheet>
      )}
    </Page>
  );
}
