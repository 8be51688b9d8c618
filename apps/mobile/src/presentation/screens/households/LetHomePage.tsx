import { householdApi, type Household, type Housemate } from '@smart-community/core/people/households';
import { phrase } from '@smart-community/core/phrase';
import { useState, type ReactElement } from 'react';
import { call } from '../../../data/api';
import { ActionButton } from '../../components/Buttons';
import { Section } from '../../components/Layout';
import { Page } from '../../components/Page';
import { Row, RowGroup } from '../../components/Rows';
import { Loaded, Message } from '../../components/States';
import { useAction } from '../../hooks/action';
import { useReply } from '../../hooks/replies';
import { useGo, type Screens } from '../../navigation/types';
import { HousemateRow } from './HousemateRow';

const title = phrase('Let the whole home', '整租房屋');
const namesOf = (people: Housemate[]): string => people.map(({ name }) => name).join(', ');

function Letting({ unitId, members }: Household): ReactElement {
  const go = useGo();
  const tenants = members.filter(({ tenure }) => tenure === 'tenant');
  const family = members.filter(({ role }) => role === 'family');
  const owners = namesOf(members.filter(({ tenure, livesHere }) => tenure === 'owner' && livesHere));
  const [headId, setHeadId] = useState<string>();
  const [stays, setStays] = useState<Record<string, boolean>>({});
  const head = tenants.find(({ id }) => id === headId) ?? tenants[0];
  const leaving = family.filter(({ id }) => !stays[id]);
  const body = {
    headId: head?.id ?? '',
    stayingIds: family.filter(({ id }) => stays[id]).map(({ id }) => id),
    leavingIds: leaving.map(({ id }) => id),
  };
  const letHome = useAction(() => call(householdApi.letHome, { params: { id: unitId }, body }), {
    success: phrase('The home is let', '房屋已整租'),
    onDone: () => go.goBack(),
  });
  if (!head) {
    return (
      <Message
        icon="key"
        title={phrase('No tenant has joined yet', '尚无租户加入')}
        hint={phrase(
          'The tenant first applies to this home in the app, and the office approves. Then come back here.',
          '请租户先在应用中申请加入该房屋，物业审核通过后再来操作。',
        )}
      />
    );
  }
  return (
    <>
      <Section title={phrase('The new head of the household', '新户主')}>
        <RowGroup>
          {tenants.map(member => (
            <HousemateRow
              key={member.id}
              member={member}
              tag={null}
              checked={member === head}
              onPress={() => setHeadId(member.id)}
            />
          ))}
        </RowGroup>
      </Section>
      {family.length > 0 && (
        <Section title={phrase('Tick anyone who stays with the tenant', '勾选随租户继续居住的家属')}>
          <RowGroup>
            {family.map(member => (
              <HousemateRow
                key={member.id}
                member={member}
                tag={null}
                role="checkbox"
                checked={Boolean(stays[member.id])}
                onPress={() => setStays({ ...stays, [member.id]: !stays[member.id] })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <Section title={phrase('What happens', '整租后')}>
        <RowGroup>
          <Row
            icon="lock"
            tone="caution"
            title={owners}
            detail={phrase(
              'No longer opens the home or its lobby, nor sees who comes and goes. Can move back only once the tenants have left.',
              '无法再开启该房屋及其单元门，也看不到进出记录。租户迁出后方可搬回。',
            )}
          />
          {leaving.length > 0 && (
            <Row
              icon="person-remove"
              tone="bad"
              title={namesOf(leaving)}
              detail={phrase(
                'They leave the household and lose its doors.',
                '移出家庭，并失去相应门禁权限。',
              )}
            />
          )}
          <Row
            icon="confirmation-number"
            tone="bad"
            title={phrase('Visitor passes and invitations', '访客通行证和邀请')}
            detail={phrase(
              'Their passes end, as does every open invitation.',
              '上述人员的通行证及所有待接受邀请均失效。',
            )}
          />
        </RowGroup>
      </Section>
      <ActionButton
        variant="danger"
        label={phrase(`Let it to ${head.name}`, `整租给 ${head.name}`)}
        busy={letHome.isBusy}
        onPress={letHome.run}
      />
    </>
  );
}

export default function LetHomePage({ unitId }: Screens['LetHome']): ReactElement {
  const household = useReply(householdApi.get, { params: { id: unitId }, stored: false });
  return (
    <Page title={title} reply={household}>
      <Loaded reply={household}>{data => <Letting {...data} />}</Loaded>
    </Page>
  );
}
