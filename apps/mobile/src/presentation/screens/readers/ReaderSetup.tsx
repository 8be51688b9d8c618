import type { RegisteredDoor } from '@smart-community/core/doors/registry';
import { readerSchema, rosterApi, type ReaderInput } from '@smart-community/core/doors/roster';
import { phrase } from '@smart-community/core/phrase';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { call } from '../../../data/api';
import { ChoiceField, SubmitButton, TextField } from '../../components/forms/Fields';
import { optionsOf } from '../../components/Pills';
import { Row, RowGroup } from '../../components/Rows';
import { Sheet } from '../../components/Sheet';
import { Callout } from '../../components/Tag';
import { Words } from '../../components/Words';
import { useApiForm } from '../../hooks/form';
import { useReply } from '../../hooks/replies';

const title = phrase('Code reader', '扫码读头');
const kindNames = {
  none: phrase('None', '无'),
  http: phrase('Network (HTTP post)', '网络（HTTP）'),
  serial: phrase('Serial or USB', '串口或 USB'),
};
const speeds = [9600, 19_200, 38_400, 57_600, 115_200].map(value => ({ value, label: `${value}` }));

function ReaderSheet({
  id,
  reader,
  onClose,
}: {
  id: string;
  reader: ReaderInput;
  onClose(): void;
}): ReactElement {
  const [postPath, setPostPath] = useState<string | null>(null);
  const form = useApiForm({
    schema: readerSchema,
    defaults: { path: '/dev/ttyACM0', baudRate: 9600, ...reader } as ReaderInput,
    send: body => call(rosterApi.setReader, { params: { id }, body }),
    onDone: saved => (saved.postPath ? setPostPath(saved.postPath) : onClose()),
  });
  const kind = useWatch({ control: form.control, name: 'kind' });
  return (
    <Sheet title={title} onClose={onClose}>
      {postPath ? (
        <>
          <Callout
            words={phrase(
              'Set the reader to post to the gateway’s address, at its GATEWAY_READER_PORT, with this path. It is shown only now.',
              '请将读头设置为向网关地址的 GATEWAY_READER_PORT 端口提交，并使用以下路径。该路径仅显示这一次。',
            )}
          />
          <Words weight="medium" selectable>
            {postPath}
          </Words>
        </>
      ) : (
        <>
          <ChoiceField
            form={form}
            name="kind"
            label={phrase('Connection', '连接方式')}
            options={optionsOf(kindNames)}
          />
          {kind === 'serial' && (
            <TextField
              form={form}
              name="path"
              label={phrase('Port on the gateway', '网关上的端口')}
              autoCapitalize="none"
            />
          )}
          {kind === 'serial' && (
            <ChoiceField form={form} name="baudRate" label={phrase('Baud rate', '波特率')} options={speeds} />
          )}
          <SubmitButton form={form} label={phrase('Save', '保存')} />
        </>
      )}
    </Sheet>
  );
}

export default function ReaderSetup({ door: { id } }: { door: RegisteredDoor }): ReactElement | null {
  const reader = useReply(rosterApi.reader, { params: { id }, stored: false }).data;
  const [isOpen, setOpen] = useState(false);
  if (!reader) return null;
  return (
    <>
      <RowGroup>
        <Row
          icon="qr-code-scanner"
          title={title}
          detail={kindNames[reader.kind]}
          onPress={() => setOpen(true)}
        />
      </RowGroup>
      {isOpen && <ReaderSheet id={id} reader={reader} onClose={() => setOpen(false)} />}
    </>
  );
}
