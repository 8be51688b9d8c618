import {
  householdApi,
  householdRules,
  type Household,
  type Housemate,
} from '@smart-community/core/people/households';
import { unitLabel } from '@smart-community/core/people/units';
import { phrase } from '@smart-community/core/phrase';
import { useState, type ReactElement } from 'react';
import { call } from '../../../data/api';
import { ActionButton } from '../../components/Buttons';
import { Section } from '../../components/Layout';
import { Page } from '../../components/Page';
import { Row, RowGroup } from '../../components/Rows';
import { Sheet } from '../../components/Sheet';
import { Loaded } from '../../components/States';
import { Callout } from '../../components/Tag';
import { Words } from '../../components/Words';
import { useAction } from '../../hooks/action';
import { useReply } from '../../hooks/replies';
import { useGo, type Screens } from '../../navigation/types';
import { InviteeRow } from '../people/InviteeParts';
import { HousemateRow, useActor } from './HousemateRow';

interface Choices {
  canLead: boolean;
  canGo: boolean;
}

function HousemateSheet({
  unitId,
  member: { id, name },
  canLead,
  canGo,
  onClose,
}: Choices & { unitId: string; member: Housemate; onClose(): void }): ReactElement {
  const go = useGo();
  const handOver = useAction(
    () => call(householdApi.handOver, { params: { id: unitId }, body: { membershipId: id } }),
    {
      success: phrase(`${name} is now the head`, `${name} 已成为户主`),
      onDone: onClose,
    },
  );
  const remove = (): void => {
    onClose();
    go.navigate('MoveOut', { id });
  };
  return (
    <Sheet title={name} onClose={onClose}>
      {canLead && (
        <>
          <Words tone="quiet">
            {phrase(
              'The head invites and removes family. Once it is handed over, only they or the office can hand it back.',
              '户主可邀请和移除家属。移交后，仅新户主或物业可再次变更。',
            )}
          </Words>
          <ActionButton
            variant="tonal"
            label={phrase('Make them the head', '设为户主')}
            busy={handOver.isBusy}
            onPress={handOver.run}
          />
        </>
      )}
      {canGo && (
        <ActionButton
          variant="danger"
          label={phrase('Remove from the household', '移出家庭')}
          onPress={remove}
        />
      )}
    </Sheet>
  );
}

function LetNote({ unitId, isVacant }: Household): ReactElement {
  const moveBack = useAction(() => call(householdApi.moveBack, { params: { id: unitId } }), {
    success: phrase('Welcome home', '欢迎回家'),
  });
  return isVacant ? (
    <Callout words={phrase('The home stands empty.', '该房屋目前空置。')}>
      <ActionButton
        compact
        label={phrase('Move back in', '搬回居住')}
        busy={moveBack.isBusy}
        onPress={moveBack.run}
      />
    </Callout>
  ) : (
    <Callout
      icon="key"
      words={phrase(
        'This home is let. You do not open it or see who comes and goes. Common doors still open for you.',
        '该房屋已整租。您无法开启该房屋的门，也看不到住户的进出记录；公共门禁仍可使用。',
      )}
    />
  );
}

function HouseholdView({ household }: { household: Household }): ReactElement {
  const { unitId, unit, members, invitations } = household;
  const go = useGo();
  const actor = useActor(unitId);
  const own = actor === 'office' ? null : actor;
  const [chosen, setChosen] = useState<Housemate | null>(null);
  const mayKeep = householdRules.mayKeep(actor);
  const choicesFor = (member: Housemate): Choices => ({
    canLead: mayKeep && !member.isHead && householdRules.mayLead(member),
    canGo: member.id !== own?.id && householdRules.mayRemove(actor, member),
  });
  const hasChoices = (member: Housemate): boolean => Object.values(choicesFor(member)).includes(true);
  return (
    <>
      {own?.livesHere === false && <LetNote {...household} />}
      <Section title={unitLabel(unit)}>
        {members.length === 0 && <Callout words={phrase('Nobody lives here.', '该房屋无人居住。')} />}
        <RowGroup>
          {members.map(member => (
            <HousemateRow
              key={member.id}
              member={member}
              onPress={hasChoices(member) ? () => setChosen(member) : undefined}
            />
          ))}
        </RowGroup>
      </Section>
      {invitations.length > 0 && (
        <Section title={phrase('Invited', '待接受邀请')}>
          <RowGroup>
            {invitations.map(invitation => (
              <InviteeRow
                key={invitation.id}
                invitation={invitation}
                cancel={() =>
                  call(householdApi.cancelInvitation, { params: { id: unitId, invitationId: invitation.id } })
                }
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <RowGroup>
        {householdRules.mayInvite(actor) && (
          <Row
            icon="person-add"
            title={phrase('Invite family', '邀请家人')}
            onPress={() => go.navigate('AddToHousehold', { unitId, hasPhone: true })}
          />
        )}
        {mayKeep && (
          <Row
            icon="elderly"
            title={phrase('Add someone with no smartphone', '添加无智能手机的成员')}
            onPress={() => go.navigate('AddToHousehold', { unitId, hasPhone: false })}
          />
        )}
        {householdRules.mayLet(actor, members) && (
          <Row
            icon="key"
            title={phrase('Let the whole home', '整租房屋')}
            onPress={() => go.navigate('LetHome', { unitId })}
          />
        )}
      </RowGroup>
      {own && (
        <RowGroup>
          <Row
            icon="logout"
            isDestructive
            title={phrase('Leave this home', '迁出该房屋')}
            onPress={() => go.navigate('MoveOut', { id: own.id })}
          />
        </RowGroup>
      )}
      {chosen && (
        <HousemateSheet
          unitId={unitId}
          member={chosen}
          {...choicesFor(chosen)}
          onClose={() => setChosen(null)}
        />
      )}
    </>
  );
}

export default function HouseholdPage({ unitId }: Screens['Household']): ReactElement {
  const household = useReply(householdApi.get, {
    params: { id: unitId },
    stored: useActor(unitId) !== 'office',
  });
  return (
    <Page title={phrase('Household', '家庭成员')} reply={household}>
      <Loaded reply={household}>{data => <HouseholdView household={data} />}</Loaded>
    </Page>
  );
}
