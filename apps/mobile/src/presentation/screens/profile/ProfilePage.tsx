import { displayAddress } from '@smart-community/core/accounts/api';
import { roleName } from '@smart-community/core/people/memberships';
import { unitLabel } from '@smart-community/core/people/units';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { signOut } from '../../../data/session';
import { changeSettings } from '../../../data/settings';
import { Section } from '../../components/Layout';
import { Page } from '../../components/Page';
import { Row, RowGroup } from '../../components/Rows';
import { Message } from '../../components/States';
import { useAccount } from '../../hooks/account';
import { useAction } from '../../hooks/action';
import { EntryRow, useOffered } from '../../navigation/registry';
import { useGo } from '../../navigation/types';
import { statusTags } from '../people/MemberRow';

export default function ProfilePage(): ReactElement {
  const { user, allMemberships, communities, community } = useAccount();
  const go = useGo();
  const rows = useOffered(({ profileRows }) => profileRows);
  const signOutLabel = phrase('Sign out', '退出登录');
  const leave = useAction(signOut, {
    ask: {
      title: phrase('Sign out?', '退出登录？'),
      message: phrase(
        'This phone will open no doors until you sign in again.',
        '重新登录前，本机将无法开门。',
      ),
      action: signOutLabel,
      isDestructive: true,
    },
  });
  const address = displayAddress(user.phone ?? user.email ?? '');
  return (
    <Page title={phrase('Profile', '我的')}>
      <Message icon="person" title={user.name || address} hint={user.name && address} />
      {allMemberships.length > 0 && (
        <Section title={phrase('Memberships', '我的身份')}>
          <RowGroup>
            {allMemberships.map(({ communityId, ...membership }) => (
              <Row
                key={membership.id}
                icon={membership.unit ? 'home' : 'badge'}
                title={communities.find(({ id }) => id === communityId)?.name ?? ''}
                detail={joinPhrases([membership.unit && unitLabel(membership.unit), roleName(membership)])}
                tag={statusTags[membership.status]}
                onPress={communityId === community?.id ? undefined : () => changeSettings({ communityId })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <RowGroup>
        {rows.map(entry => (
          <EntryRow key={entry.screen} {...entry} />
        ))}
      </RowGroup>
      <RowGroup>
        <Row icon="logout" title={signOutLabel} isDestructive onPress={leave.run} />
        <Row
          icon="person-remove"
          title={phrase('Delete account', '注销账号')}
          isDestructive
          onPress={() => go.navigate('DeleteAccount')}
        />
      </RowGroup>
    </Page>
  );
}
