import {
  gatewayApi,
  gatewayInput,
  type Gateway,
  type GatewayPairing,
} from '@smart-community/core/gateways/api';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { call } from '../../../data/api';
import { useSettings } from '../../../data/settings';
import { ActionButton } from '../../components/Buttons';
import { SubmitButton, TextField } from '../../components/forms/Fields';
import { Panel } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';
import { Callout } from '../../components/Tag';
import { Words } from '../../components/Words';
import { useAction } from '../../hooks/action';
import { usePalette } from '../../hooks/appearance';
import { useApiForm } from '../../hooks/form';

interface SheetProps {
  onPairing(pairing: GatewayPairing): void;
  onClose(): void;
}

export function NewGatewaySheet({ onPairing, onClose }: SheetProps): ReactElement {
  const form = useApiForm({
    schema: gatewayInput,
    defaults: { name: '' },
    send: body => call(gatewayApi.create, { body }),
    onDone: onPairing,
  });
  return (
    <Sheet title={phrase('Add a gateway', '添加网关')} onClose={onClose}>
      <TextField
        form={form}
        name="name"
        label={phrase('Name', '名称')}
        placeholder={phrase('Gatehouse', '门卫室')}
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={phrase('Get a pairing code', '获取配对码')} />
    </Sheet>
  );
}

export function GatewaySheet({
  gateway: { id, name },
  onPairing,
  onClose,
}: SheetProps & { gateway: Gateway }): ReactElement {
  const reset = useAction(() => call(gatewayApi.reset, { params: { id } }), { onDone: onPairing });
  const remove = useAction(() => call(gatewayApi.remove, { params: { id } }).finally(onClose));
  return (
    <Sheet title={name} onClose={onClose}>
      <Callout
        tone="caution"
        words={phrase(
          'Pairing again ends its key at once. Its doors stay offline until a gateway uses the new code.',
          '重新配对会立即作废其密钥。在网关使用新配对码之前，其门禁将保持离线。',
        )}
      />
      <ActionButton
        variant="tonal"
        label={phrase('End its key and pair again', '作废密钥并重新配对')}
        busy={reset.isBusy}
        onPress={reset.run}
      />
      <ActionButton
        variant="danger"
        label={phrase('Delete the gateway', '删除网关')}
        busy={remove.isBusy}
        onPress={remove.run}
      />
    </Sheet>
  );
}

export function PairingSheet({
  pairing,
  isOnline,
  onClose,
}: {
  pairing: GatewayPairing;
  isOnline: boolean;
  onClose(): void;
}): ReactElement {
  const serverUrl = useSettings(settings => settings.serverUrl);
  return (
    <Sheet title={phrase(`Pair ${pairing.name}`, `配对“${pairing.name}”`)} onClose={onClose}>
      <Words tone="quiet">
        {phrase(
          'Run this on the gateway’s computer. The code works once, within an hour.',
          '请在网关电脑上运行以下命令。配对码一小时内有效，仅限一次。',
        )}
      </Words>
      <Panel style={{ backgroundColor: usePalette().page }}>
        <Words
          weight="medium"
          selectable
        >{`npm run gateway -- --server ${serverUrl} --pair ${pairing.pairingCode}`}</Words>
      </Panel>
      {isOnline ? (
        <Callout
          tone="good"
          icon="check-circle"
          words={phrase(
            'Paired and online. You can now give it doors.',
            '已配对并在线，现在可以为其添加门禁。',
          )}
        />
      ) : (
        <Callout icon="hourglass-top" words={phrase('Waiting for the gateway…', '正在等待网关连接…')} />
      )}
    </Sheet>
  );
}
