import { membershipApi, type Membership } from '@smart-community/core/people/memberships';
import { unitLabel } from '@smart-community/core/people/units';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { call } from '../../../data/api';
import { ActionButton } from '../../components/Buttons';
import { Panel } from '../../components/Layout';
import { Message } from '../../components/States';
import { Callout } from '../../components/Tag';
import { useAction } from '../../hooks/action';
import { Slot } from '../../navigation/registry';
import { useGo } from '../../navigation/types';

/** An application that is waiting, or that was turned down. */
export function ApplicationCard({ application }: { application: Membership }): ReactElement {
  const go = useGo();
  const { id, status, rejectionReason } = application;
  const home = unitLabel(application.unit!);
  const withdrawal = phrase('Withdraw the application', '撤回申请');
  const withdraw = useAction(() => call(membershipApi.withdraw, { params: { id } }), {
    ...(status === 'pending' && {
      ask: {
        title: phrase('Withdraw this application?', '撤回该申请？'),
        action: withdrawal,
        isDestructive: true,
      },
    }),
  });
  if (status === 'pending') {
    return (
      <Panel gap="sm">
        <Message
          icon="hourglass-top"
          tone="caution"
          title={phrase('Awaiting approval', '等待审核')}
          hint={phrase(
            `The office is checking your application for ${home.en}. Your doors will appear here by themselves.`,
            `物业正在审核您加入 ${home.zh} 的申请，通过后门禁会自动显示在这里。`,
          )}
        />
        <Slot name="awaitingApproval" props={{}} />
        <ActionButton
          variant="quiet"
          compact
          label={withdrawal}
          busy={withdraw.isBusy}
          onPress={withdraw.run}
        />
      </Panel>
    );
  }
  return (
    <Panel gap="sm">
      <Message icon="block" tone="bad" title={phrase('Not approved', '申请未通过')} hint={home} />
      <Callout tone="neutral" icon="chat" words={rejectionReason ?? ''} />
      <ActionButton label={phrase('Apply again', '重新申请')} onPress={() => go.navigate('Join')} />
      <ActionButton
        variant="quiet"
        compact
        label={phrase('Dismiss', '不再显示')}
        busy={withdraw.isBusy}
        onPress={withdraw.run}
      />
    </Panel>
  );
}
