import { offlineInput, rosterApi } from '@smart-community/core/doors/roster';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import { useState, type ReactElement } from 'react';
import { call } from '../../../data/api';
import { SubmitButton, TextField } from '../../components/forms/Fields';
import { ListPage } from '../../components/ListPage';
import { Row } from '../../components/Rows';
import { Sheet } from '../../components/Sheet';
import { Callout } from '../../components/Tag';
import { useMay } from '../../hooks/account';
import { useApiForm } from '../../hooks/form';
import { useList } from '../../hooks/replies';
import { builtInName } from '../gateways/presence';

interface Chosen {
  id: string;
  offlineHours: number;
}

function LifetimeSheet({ id, offlineHours, onClose }: Chosen & { onClose(): void }): ReactElement {
  const form = useApiForm({
    schema: offlineInput,
    defaults: { offlineHours },
    send: body => call(rosterApi.setOfflineHours, { params: { id }, body }),
    onDone: onClose,
  });
  return (
    <Sheet title={phrase('How long it works offline', '离线可用时长')} onClose={onClose}>
      <TextField
        form={form}
        name="offlineHours"
        label={phrase('Hours', '小时')}
        hint={phrase(
          'From 1 to 2,160 (90 days). After that it admits nobody until the server is back.',
          '1 至 2160 小时（90 天）。超时后，在服务器恢复前不再放行。',
        )}
        inputMode="numeric"
      />
      <SubmitButton form={form} label={phrase('Save', '保存')} />
    </Sheet>
  );
}

export default function RostersPage(): ReactElement {
  const [chosen, setChosen] = useState<Chosen | null>(null);
  const mayChange = useMay()(rosterApi.setOfflineHours.access);
  return (
    <>
      <ListPage
        title={phrase('Working offline', '离线运行')}
        list={useList(rosterApi.status)}
        renderItem={({ id, name, simulated, offlineHours, clockFault, pendingRemovals: pending }) => (
          <Row
            icon="router"
            title={simulated ? builtInName : name}
            detail={joinPhrases([
              offlineHours % 24 === 0
                ? phrase(`Up to ${offlineHours / 24} d`, `最长 ${offlineHours / 24} 天`)
                : phrase(`Up to ${offlineHours} h`, `最长 ${offlineHours} 小时`),
              pending > 0 && phrase(`Removals pending: ${pending}`, `${pending} 项移除待同步`),
            ])}
            tag={
              clockFault
                ? { label: phrase('Clock fault', '时钟异常'), tone: 'bad' }
                : pending > 0 && { label: phrase('Behind', '未同步'), tone: 'caution' }
            }
            onPress={mayChange ? () => setChosen({ id, offlineHours }) : undefined}
          />
        )}
        empty={{
          icon: 'router',
          title: phrase('No gateways yet', '暂无网关'),
          hint: phrase('Add one under Gateways.', '请在“网关”中添加。'),
        }}
      >
        <Callout
          words={phrase(
            'With no server, a gateway still takes Bluetooth, My Code and passes. It learns of removals when it reconnects.',
            '无法连接服务器时，网关仍可通过蓝牙、我的码和访客通行证放行，重新连接后同步移除记录。',
          )}
        />
      </ListPage>
      {chosen && <LifetimeSheet {...chosen} onClose={() => setChosen(null)} />}
    </>
  );
}
