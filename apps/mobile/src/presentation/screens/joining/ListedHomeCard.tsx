import { listingApi, type ListedHome } from '@smart-community/core/joining/api';
import { livesAsNames } from '@smart-community/core/people/memberships';
import { unitLabel } from '@smart-community/core/people/units';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { call } from '../../../data/api';
import { refreshReplies } from '../../../data/cache';
import { changeSettings } from '../../../data/settings';
import { askToNotify } from '../../../infrastructure/notifications';
import { ActionButton } from '../../components/Buttons';
import { Panel } from '../../components/Layout';
import { Message } from '../../components/States';
import { useAction } from '../../hooks/action';
import { forgetLink } from './poster-link';

export function ListedHomeCard({ home, onJoined }: { home: ListedHome; onJoined?(): void }): ReactElement {
  const { id, communityId, communityName, unit, livesAs } = home;
  const params = { id };
  const confirm = useAction(
    async () => {
      await call(listingApi.confirm, { params });
      void askToNotify();
      onJoined?.();
      await refreshReplies();
      forgetLink();
      changeSettings({ communityId });
    },
    { success: phrase(`Welcome to ${communityName}`, `欢迎加入${communityName}`) },
  );
  const notMine = phrase('This is not my home', '这不是我的房屋');
  const decline = useAction(() => call(listingApi.decline, { params }), {
    ask: {
      title: phrase('Tell the office that this is wrong?', '告知物业该信息有误？'),
      message: phrase('This home will not be offered to you again.', '之后将不再向您显示该房屋。'),
      action: phrase('Tell the office', '告知物业'),
      isDestructive: true,
    },
  });
  return (
    <Panel gap="xs">
      <Message
        icon="home"
        title={unitLabel(unit)}
        hint={joinPhrases(
          [
            joinPhrases([communityName, livesAsNames[livesAs]]),
            phrase('The office has listed you for this home.', '物业已将您登记在该房屋名下。'),
          ],
          '\n',
        )}
      />
      <ActionButton
        label={phrase('This is my home', '确认入住')}
        busy={confirm.isBusy}
        onPress={confirm.run}
      />
      <ActionButton variant="quiet" label={notMine} busy={decline.isBusy} onPress={decline.run} />
    </Panel>
  );
}
