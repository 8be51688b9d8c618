import type { CareDevice, subjectInput } from '@smart-community/core/care/subjects';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import { sensorKindNames } from '@smart-community/core/sensors/api';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { z } from 'zod';
import { Labelled, TextField } from '../../components/forms/Fields';
import { Panel } from '../../components/Layout';
import { Row, RowGroup } from '../../components/Rows';
import type { Form } from '../../hooks/form';
import { sensorIcons, simulatedLabel } from '../sensors/looks';
import { silenceLabel } from './parts';

export type SubjectValues = z.input<typeof subjectInput>;

/** `devices` are those in the person's home that nobody else has. */
export function SubjectFields({
  form,
  devices,
}: {
  form: Form<SubjectValues>;
  devices: CareDevice[];
}): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name: 'deviceIds' });
  const chosen = field.value ?? [];
  const toggle = (id: string): void =>
    field.onChange(chosen.includes(id) ? chosen.filter(other => other !== id) : [...chosen, id]);
  return (
    <>
      <Labelled
        label={phrase('Their devices', '使用的设备')}
        hint={phrase(
          'The office fits emergency buttons and motion sensors.',
          '紧急按钮和人体感应器由物业安装。',
        )}
        error={fieldState.error?.message}
      >
        <RowGroup>
          {devices.map(({ id, name, kind, simulated, connected }) => (
            <Row
              key={id}
              icon={sensorIcons[kind]}
              title={name}
              detail={joinPhrases([sensorKindNames[kind], simulated && simulatedLabel])}
              tag={!connected && { label: phrase('Not connected', '未连接'), tone: 'caution' }}
              role="checkbox"
              checked={chosen.includes(id)}
              onPress={() => toggle(id)}
            />
          ))}
        </RowGroup>
      </Labelled>
      <Panel>
        {devices.some(({ id, kind }) => kind === 'motion' && chosen.includes(id)) && (
          <TextField
            form={form}
            name="noMotionHours"
            label={phrase('Alert after hours without movement', '无活动多少小时后提醒')}
            hint={phrase('From 2 to 72. Allow for a night’s sleep.', '2 至 72 小时，请留出夜间睡眠的时间。')}
            inputMode="numeric"
          />
        )}
        <TextField
          form={form}
          name="silenceHours"
          label={silenceLabel}
          hint={phrase('From 6 to 72, or blank for no door alerts.', '6 至 72 小时，留空则不提醒。')}
          inputMode="numeric"
        />
      </Panel>
    </>
  );
}
