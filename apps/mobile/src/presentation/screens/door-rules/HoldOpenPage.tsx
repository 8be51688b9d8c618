import { doorRulesApi, MAX_HOLD_MINUTES, type DoorRules } from '@smart-community/core/doors/rules';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import { toIso } from '@smart-community/core/time';
import { useState, type ReactElement } from 'react';
import { call } from '../../../data/api';
import { serverNow } from '../../../data/server-clock';
import { ActionButton } from '../../components/Buttons';
import { Labelled } from '../../components/forms/Fields';
import { Panel } from '../../components/Layout';
import { Page } from '../../components/Page';
import { Pills } from '../../components/Pills';
import { Loaded, Message } from '../../components/States';
import { Callout } from '../../components/Tag';
import { useCommunityTime } from '../../hooks/account';
import { useAction } from '../../hooks/action';
import type { Screens } from '../../navigation/types';
import { useRules } from './use-rules';

const lengths = [5, 15, 30, 60, 120, MAX_HOLD_MINUTES].map(value => ({
  value,
  label:
    value < 60 ? phrase(`${value} min`, `${value} 分钟`) : phrase(`${value / 60} h`, `${value / 60} 小时`),
}));

function HoldControls({ rules: { id, name, hold, online } }: { rules: DoorRules }): ReactElement {
  const { moment } = useCommunityTime();
  const [minutes, setMinutes] = useState(15);
  const params = { id };
  const start = useAction(() =>
    call(doorRulesApi.hold, { params, body: { minutes, tappedAt: toIso(serverNow()) } }),
  );
  const end = useAction(() => call(doorRulesApi.release, { params }), {
    success: phrase(`${name} locks again`, `${name}已恢复上锁`),
  });
  return (
    <>
      <Panel>
        {hold ? (
          <>
            <Message
              icon="lock-open"
              tone="caution"
              title={phrase(`${name} is held open`, `${name}常开中`)}
              hint={joinPhrases([
                joinPhrases([phrase('Ends: ', '截止：'), moment(hold.until)], ''),
                hold.byName,
              ])}
            />
            <ActionButton
              icon="lock"
              label={phrase('End it now', '立即结束')}
              busy={end.isBusy}
              onPress={end.run}
            />
          </>
        ) : (
          <Message icon="lock" title={name} hint={phrase('Not held open', '未处于常开状态')} />
        )}
      </Panel>
      {!online && (
        <Callout
          tone="caution"
          icon="cloud-off"
          words={phrase(
            'This door is offline. It can be held open once it is back.',
            '此门当前离线，恢复后才能常开。',
          )}
        />
      )}
      <Panel>
        <Labelled label={phrase('Keep it unlocked for', '常开时长')}>
          <Pills options={lengths} value={minutes} onChange={setMinutes} />
        </Labelled>
        <ActionButton
          variant={hold ? 'tonal' : 'primary'}
          icon="lock-open"
          label={hold ? phrase('Start again from now', '从现在重新计时') : phrase('Hold it open', '开始常开')}
          busy={start.isBusy}
          onPress={start.run}
        />
      </Panel>
      <Callout
        words={phrase(
          'Anyone can walk in meanwhile. The door locks by itself at the end, or sooner if its gateway loses power or the server.',
          '常开期间任何人都可进入。到时自动上锁；网关断电或断网时会提前上锁。',
        )}
      />
    </>
  );
}

export default function HoldOpenPage({ id }: Screens['HoldOpen']): ReactElement {
  const reply = useRules(id);
  return (
    <Page title={phrase('Hold open', '临时常开')} reply={reply}>
      <Loaded reply={reply}>
        {rules =>
          rules.occupied ? (
            <Message
              icon="lock"
              title={rules.name}
              hint={phrase(
                'People live here, so this door cannot be held open.',
                '该房屋已入住，不能设为常开。',
              )}
            />
          ) : (
            <HoldControls rules={rules} />
          )
        }
      </Loaded>
    </Page>
  );
}
