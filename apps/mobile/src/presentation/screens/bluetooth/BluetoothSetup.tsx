import { bluetoothApi, type BluetoothSetup as Setup } from '@smart-community/core/bluetooth/api';
import { phrase, type Phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { call } from '../../../data/api';
import { Toggle } from '../../components/Inputs';
import { Panel } from '../../components/Layout';
import { Row, RowGroup } from '../../components/Rows';
import { Loaded } from '../../components/States';
import { Callout } from '../../components/Tag';
import { useAction } from '../../hooks/action';
import { useReply } from '../../hooks/replies';
import type { Slots } from '../../navigation/types';

const title = phrase('Open by Bluetooth', '蓝牙开门');

function obstacleOf({ radio, takenBy }: Setup): Phrase | null {
  if (takenBy !== null)
    return phrase(
      `This gateway’s radio opens ${takenBy}. Each Bluetooth door needs a gateway beside it.`,
      `该网关的蓝牙已用于“${takenBy}”。每道蓝牙门禁需要一台单独的网关。`,
    );
  if (radio === 'absent')
    return phrase(
      'Needs a gateway beside the door, started with GATEWAY_BLUETOOTH=hci0.',
      '需要在门旁安装网关，并以 GATEWAY_BLUETOOTH=hci0 启动。',
    );
  if (radio === 'faulty')
    return phrase(
      'The gateway’s radio is not working. Its log says why.',
      '网关的蓝牙未正常工作，原因请查看网关日志。',
    );
  return null;
}

export default function BluetoothSetup({ door }: Slots['doorSetup']): ReactElement {
  const params = { id: door.id };
  const reply = useReply(bluetoothApi.setup, { params, stored: false });
  const change = useAction((enabled: boolean) => call(bluetoothApi.change, { params, body: { enabled } }));
  return (
    <Loaded reply={reply}>
      {setup => {
        const obstacle = obstacleOf(setup);
        return !setup.bleId && (setup.radio === 'absent' || setup.takenBy !== null) ? (
          <RowGroup>
            <Row icon="bluetooth-disabled" tone="neutral" title={title} detail={obstacle} />
          </RowGroup>
        ) : (
          <Panel gap="sm">
            <Toggle
              label={title}
              detail={phrase('Works with no signal and no server.', '无信号或服务器故障时也能开门。')}
              value={setup.bleId !== null}
              onChange={change.run}
            />
            {obstacle && <Callout tone="caution" words={obstacle} />}
          </Panel>
        );
      }}
    </Loaded>
  );
}
