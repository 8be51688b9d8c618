import { invitationApi, type Invitation } from '@smart-community/core/people/invitations';
import { titleNames } from '@smart-community/core/people/permissions';
import { unitLabel } from '@smart-community/core/people/units';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import { useState, type ReactElement } from 'react';
import { call } from '../../../data/api';
import { refreshReplies } from '../../../data/cache';
import { changeSettings } from '../../../data/settings';
import { askToNotify } from '../../../infrastructure/notifications';
import { ActionButton } from '../../components/Buttons';
import { Panel } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';
import { Message } from '../../components/States';
import { useAccount } from '../../hooks/account';
import { useAction } from '../../hooks/action';
import { useList } from '../../hooks/replies';
import { useLastDay } from '../people/last-day';

function Offer({ invitation }: { invitation: Invitation }): ReactElement {
  const { id, communityId, communityName, inviterName, title, unit, endsAt } = invitation;
  const params = { id };
  const accept = useAction(
    async () => {
      await call(invitationApi.accept, { params });
      void askToNotify();
      await refreshReplies();
      changeSettings({ communityId });
    },
    { success: phrase(`Welcome to ${communityName}`, `欢迎加入${communityName}`) },
  );
  const decline = useAction(() => call(invitationApi.decline, { params }));
  return (
    <>
      <Message
        icon={unit ? 'family-restroom' : 'badge'}
        title={
          unit
            ? phrase(`${inviterName} invites you to their household`, `${inviterName} 邀请您加入家庭`)
            : phrase(`${inviterName} invites you to the staff`, `${inviterName} 邀请您加入物业团队`)
        }
        hint={joinPhrases([
          communityName,
          unit && unitLabel(unit),
          title && titleNames[title],
          useLastDay().words(endsAt),
        ])}
      />
      <ActionButton label={phrase('Accept', '接受')} busy={accept.isBusy} onPress={accept.run} />
      <ActionButton
        variant="quiet"
        label={phrase('Decline', '拒绝')}
        busy={decline.isBusy}
        onPress={decline.run}
      />
    </>
  );
}

/** On Home, below the doors, so that an invitation never comes between a member and a door. */
export function InvitationCards(): ReactElement[] {
  const { data = [] } = useList(invitationApi.mine, { stored: false });
  return data.map(invitation => (
    <Panel key={invitation.id} gap="xs">
      <Offer invitation={invitation} />
    </Panel>
  ));
}

/** For a newcomer, who has no Home yet and would otherwise apply with a proof that they do not need. */
export function InvitationPrompt(): ReactElement | null {
  const isNewcomer = useAccount().standing.status === 'none';
  const [putOff, setPutOff] = useState<string[]>([]);
  const { data } = useList(invitationApi.mine, { stored: false, enabled: isNewcomer });
  const invitation = data?.find(({ id }) => !putOff.includes(id));
  if (!isNewcomer || !invitation) return null;
  return (
    <Sheet
      title={phrase('Invitation', '邀请')}
      hideTitle
      onClose={() => setPutOff([...putOff, invitation.id])}
    >
      <Offer key={invitation.id} invitation={invitation} />
    </Sheet>
  );
}
