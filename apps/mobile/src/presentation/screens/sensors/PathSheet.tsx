import { phrase } from '@smart-community/core/phrase';
import type { SensorKind } from '@smart-community/core/sensors/reports';
import type { ReactElement } from 'react';
import { copyText } from '../../../infrastructure/clipboard';
import { ActionButton } from '../../components/Buttons';
import { Labelled } from '../../components/forms/Fields';
import { Sheet } from '../../components/Sheet';
import { Callout } from '../../components/Tag';
import { Words } from '../../components/Words';

const examples: Record<SensorKind, string> = {
  outdoor: '{"aqi": 48, "pm25": 33, "temperature": 21.5}',
  indoor: '{"pm25": 12, "co2": 640, "humidity": 45, "noise": 41}',
  button: '{"sos": true}',
  motion: '{"motion": true}',
};

interface PathSheetProps {
  kind: SensorKind;
  path: string;
  onClose(): void;
}

export function PathSheet({ kind, path, onClose }: PathSheetProps): ReactElement {
  return (
    <Sheet title={phrase('Set up the sensor', '设置传感器')} onClose={onClose}>
      <Callout
        words={phrase(
          'Set it to post to the gateway’s address, at its GATEWAY_READER_PORT, with this path. It is shown only now.',
          '请将传感器设置为向网关地址的 GATEWAY_READER_PORT 端口提交，并使用以下路径。该路径仅显示这一次。',
        )}
      />
      <Labelled label={phrase('Path', '路径')}>
        <Words selectable>{path}</Words>
      </Labelled>
      <Labelled label={phrase('An example of its body', '上报内容示例')}>
        <Words selectable>{examples[kind]}</Words>
      </Labelled>
      <ActionButton
        variant="tonal"
        icon="content-copy"
        label={phrase('Copy the path', '复制路径')}
        onPress={() => copyText(path)}
      />
      <ActionButton label={phrase('Done', '完成')} onPress={onClose} />
    </Sheet>
  );
}
