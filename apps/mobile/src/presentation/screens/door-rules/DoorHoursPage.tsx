import { doorHoursInput, doorRulesApi, type DoorRules } from '@smart-community/core/doors/rules';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { call } from '../../../data/api';
import { ToggleField } from '../../components/forms/Fields';
import { FormPage } from '../../components/forms/FormPage';
import { WeeklyHoursField } from '../../components/forms/WeeklyHoursField';
import { Panel } from '../../components/Layout';
import { Page } from '../../components/Page';
import { Loaded } from '../../components/States';
import { Callout } from '../../components/Tag';
import { useApiForm } from '../../hooks/form';
import { useReply } from '../../hooks/replies';
import { useGo, type Screens } from '../../navigation/types';

const title = phrase('Opening hours', '开放时间');

function HoursForm({ rules: { id, name, hours, isWayHome } }: { rules: DoorRules }): ReactElement {
  const go = useGo();
  const form = useApiForm({
    schema: doorHoursInput,
    defaults: { hours, isWayHome },
    draft: `door-hours.${id}`,
    send: body => call(doorRulesApi.setHours, { params: { id }, body }),
    success: phrase('Saved', '已保存'),
    onDone: () => go.goBack(),
  });
  const isExempt = useWatch({ control: form.control, name: 'isWayHome' });
  return (
    <FormPage title={name} form={form}>
      <Panel>
        <WeeklyHoursField
          form={form}
          name="hours"
          whenEmpty={null}
          label={title}
          hint={
            isExempt
              ? phrase('Not applied while this door is the way home.', '此门为回家必经之门，时段不生效。')
              : phrase('With none, the door can be opened at any hour.', '不设时段则全天可开门。')
          }
        />
      </Panel>
      <Panel>
        <ToggleField
          form={form}
          name="isWayHome"
          label={phrase('This door is the way home', '回家必经之门')}
          hint={phrase(
            'Residents must pass it to get home, so hours never apply.',
            '住户回家必须经过此门，因此不受时段限制。',
          )}
        />
      </Panel>
      <Callout
        words={phrase(
          'Hours limit when the door can be opened. They never unlock it, and never stop anyone from leaving.',
          '开放时间只限制何时可以开门，不会自动开锁，也不影响出门。',
        )}
      />
    </FormPage>
  );
}

export default function DoorHoursPage({ id }: Screens['DoorHours']): ReactElement {
  const reply = useReply(doorRulesApi.get, { params: { id }, stored: false });
  if (reply.data) return <HoursForm rules={reply.data} />;
  return (
    <Page title={title} reply={reply}>
      <Loaded reply={reply}>{() => null}</Loaded>
    </Page>
  );
}
