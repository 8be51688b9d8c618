import { accountApi, type Account } from '@smart-community/core/accounts/api';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import { useEffect, useLayoutEffect, useMemo, type ReactElement } from 'react';
import { liveEvents, stayConnected } from '../../data/live';
import { signOut } from '../../data/session';
import { changeSettings, useSettings } from '../../data/settings';
import { placeIn } from '../../domain/place';
import { createLocalPush } from '../../infrastructure/push-service';
import { ActionButton } from '../components/Buttons';
import { Page } from '../components/Page';
import { Loaded } from '../components/States';
import { AccountContext } from '../hooks/account';
import { useReply } from '../hooks/replies';
import { Slot } from '../navigation/registry';
import { Tabs } from '../navigation/Tabs';
import { showToast } from '../stores/feedback';

const push = createLocalPush(liveEvents, {
  language: () => useSettings.getState().language,
  wants: ({ topic }) => topic === 'security' || !useSettings.getState().mutedTopics.includes(topic),
});
push.onMessage(({ title, body }) => showToast(joinPhrases([title, body], '\n'), 'brand'));

function InCommunity({ account }: { account: Account }): ReactElement | null {
  const chosenId = useSettings(settings => settings.communityId);
  const signedIn = useMemo(
    () => ({
      ...placeIn(account, chosenId),
      user: account.user,
      communities: account.communities,
      allMemberships: account.memberships,
    }),
    [account, chosenId],
  );
  const communityId = signedIn.community?.id ?? null;
  useLayoutEffect(() => {
    if (communityId !== chosenId) changeSettings({ communityId });
  }, [communityId, chosenId]);
  // Requests name the chosen community, so no screen is drawn until it is the one shown.
  if (communityId !== chosenId) return null;
  return (
    <AccountContext key={communityId} value={signedIn}>
      <Tabs />
      <Slot name="background" props={{}} />
    </AccountContext>
  );
}

export function SignedInApp(): ReactElement | null {
  const account = useReply(accountApi.me);
  const serverUrl = useSettings(settings => settings.serverUrl)!;
  useEffect(() => stayConnected(serverUrl), [serverUrl]);
  useEffect(() => {
    void push.register();
    return () => void push.unregister();
  }, []);

  if (account.data) return <InCommunity account={account.data} />;
  return (
    <Page title={phrase('Smart Community', '智慧社区')}>
      <Loaded reply={account}>{() => null}</Loaded>
      {account.error && (
        <ActionButton variant="quiet" label={phrase('Sign out', '退出登录')} onPress={signOut} />
      )}
    </Page>
  );
}
