import { householdApi, tenancyInput } from '@smart-community/core/people/households';
import { membershipApi, type Member } from '@smart-community/core/people/memberships';
import { outranks } from '@smart-community/core/people/permissions';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { call } from '../../../data/api';
import { AskFirstButton } from '../../components/AskFirstButton';
import { SubmitButton } from '../../components/forms/Fields';
import { Panel, Section } from '../../components/Layout';
import { Page } from '../../components/Page';
import { Row, RowGroup } from '../../components/Rows';
import { Loaded } from '../../components/States';
import { useAccount } from '../../hooks/account';
import { useApiForm } from '../../hooks/form';
import { useReply } from '../../hooks/replies';
import { useGo, type Screens } from '../../navigation/types';
import { PostForm } from '../staff/PostFields';
import { DoorConfirmations } from './DoorConfirmations';
import { useLastDay } from './last-day';
import { LastDayField } from './LastDayField';
import { MemberFacts } from './MemberRow';

function TenancyForm({ member: { id, endsAt } }: { member: Member }): ReactElement {
  const form = useApiForm({
    schema: tenancyInput,
    defaults: { lastDay: useLastDay().date(endsAt) },
    send: body => call(householdApi.setTenancy, { params: { id }, body }),
    success: phrase('Saved', '已保存'),
  });
  return (
    <Section title={phrase('Tenancy', '租期')}>
      <Panel>
        <LastDayField form={form} name="lastDay" />
        <SubmitButton form={form} variant="tonal" label={phrase('Save', '保存')} />
      </Panel>
    </Section>
  );
}

function MemberActions({ member }: { member: Member }): ReactElement {
  const go = useGo();
  const { standing, user, homes } = useAccount();
  const { id, unitId, title, tenure, userId } = member;
  // Staff have no powers of office over themselves or their own home.
  const isOwn = unitId ? homes.some(home => home.unitId === unitId) : userId === user.id;
  const isWithinReach = !outranks(title, standing.title);
  return (
    <>
      {!isOwn && tenure === 'tenant' && <TenancyForm member={member} />}
      {!isOwn && title && isWithinReach && <PostForm member={member} title={title} />}
      <RowGroup>
        {unitId && (
          <Row
            icon="family-restroom"
            title={phrase('Household', '家庭成员')}
            onPress={() => go.navigate('Household', { unitId })}
          />
        )}
        {isWithinReach && !(unitId && isOwn) && (
          <Row
            icon="logout"
            isDestructive
            title={unitId ? phrase('Move out', '办理迁出') : phrase('Remove from the staff', '办理离职')}
            onPress={() => go.navigate('MoveOut', { id })}
          />
        )}
      </RowGroup>
    </>
  );
}

function EraseButton({ member: { id, name } }: { member: Member }): ReactElement {
  const go = useGo();
  return (
    <AskFirstButton
      label={phrase('Erase their details', '清除其资料')}
      question={phrase(`Erase ${name}?`, `清除 ${name} 的资料？`)}
      consequence={phrase(
        'Their name and memberships are erased for good. The audit trail may still name them.',
        '其姓名和成员记录将永久清除，操作记录中可能仍有其姓名。',
      )}
      act={() => call(membershipApi.erase, { params: { id } })}
      onDone={() => go.goBack()}
    />
  );
}

export default function MemberPage(params: Screens['Member']): ReactElement {
  const reply = useReply(membershipApi.get, { params, stored: false });
  return (
    <Page title={phrase('Member', '成员')} reply={reply}>
      <Loaded reply={reply}>
        {member => (
          <>
            <MemberFacts member={member} />
            {member.status === 'active' && <MemberActions member={member} />}
            {member.status === 'removed' && <DoorConfirmations id={member.id} />}
            {member.status === 'removed' && !member.phone && !member.email && <EraseButton member={member} />}
          </>
        )}
      </Loaded>
    </Page>
  );
}
