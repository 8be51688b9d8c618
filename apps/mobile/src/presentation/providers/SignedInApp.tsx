import { accountApi, type Account } from '@smart-community/core/accounts/api';
import { doorApi } from '@smart-community/core/doors/api';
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
import { useList, useReply } from '../hooks/replies';
import { Slot } from '../navigation/registry';
import { Tabs } from '../navigation/Tabs';
import { useDoorPreferences } from '../screens/doors/preferences';
import { showToast } from '../stores/feedback';
import { noteDoorsDrawn, useDoorsDrawn } from '../stores/start';

/** The longest that the rest of the app waits for the doors. */
const DOORS_HEAD_START = 600;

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
  const hasDoors = signedIn.standing.status === 'active';
  useEffect(() => {
    if (!hasDoors) noteDoorsDrawn();
  }, [hasDoors]);
  // Requests name the chosen community, so no screen is drawn until it is the one shown.
  if (communityId !== chosenId) return null;
  return (
    <AccountContext key={communityId} value={signedIn}>
      <Tabs />
      <Slot name="background" props={{}} />
    </AccountContext>
  );
}

/** Reads the doors from storage beside the account, so that Home's first frame has them. */
function ReadAhead(): null {
  useList(doorApi.mine, { enabled: useSettings(settings => settings.communityId !== null) });
  useDoorPreferences();
  return null;
}

export function SignedInApp(): ReactElement | null {
  const account = useReply(accountApi.me);
  const serverUrl = useSettings(settings => settings.serverUrl)!;
  const areDoorsDrawn = useDoorsDrawn();
  useEffect(() => (areDoorsDrawn ? stayConnected(serverUrl) : undefined), [areDoorsDrawn, serverUrl]);
  useEffect(() => {
    const timer = setTimeout(() => useDoorsDrawn.setState(true, true), DOORS_HEAD_START);
    return () => clearTimeout(timer);
  }, []);
  useEffect(() => {
    void push.register();
    return () => void push.unregister();
  }, []);

  if (account.data) return <InCommunity account={account.data} />;
  return (
    <Page title={phrase('Smart Community', '智慧社区')}>
      <ReadAhead />
      <Loaded reply={account}>{() => null}</Loaded>
      {account.error && (
        <ActionButton variant="quiet" label={phrase('Sign out', '退出登录')} onPress={signOut} />
      )}
    </Page>
  );
}
