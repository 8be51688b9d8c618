import { doorApi, type Door } from '@smart-community/core/doors/api';
import { MAX_PASS_DOORS, passApi } from '@smart-community/core/passes/api';
import { visitRule } from '@smart-community/core/passes/wording';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import { localTime, toIso } from '@smart-community/core/time';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { call } from '../../../data/api';
import { serverNow } from '../../../data/server-clock';
import { CalendarField } from '../../components/forms/CalendarField';
import { ChoiceField, TextField, ToggleField } from '../../components/forms/Fields';
import { FormPage } from '../../components/forms/FormPage';
import { Grid, Panel } from '../../components/Layout';
import { Page } from '../../components/Page';
import { Loaded, Message } from '../../components/States';
import { useAccount, useCommunityTime } from '../../hooks/account';
import { useApiForm } from '../../hooks/form';
import { useList } from '../../hooks/replies';
import { useGo } from '../../navigation/types';
import { invitation, windowOf } from './invitation';
import { OfflineDoorsNote } from './OfflineDoorsNote';

const title = phrase('Invite a visitor', '邀请访客');

function InviteForm({ doors }: { doors: Door[] }): ReactElement {
  const go = useGo();
  const { timeZone, moment } = useCommunityTime();
  const isStaff = useAccount().standing.title !== null;
  const { date, time } = localTime(serverNow(), timeZone);
  // The way in, but never the home itself. Staff are listed lobbies that are not theirs to lend.
  const usual = doors.filter(({ kind }) => kind === 'common' || (kind === 'shared' && !isStaff));
  const form = useApiForm({
    schema: invitation,
    defaults: {
      visitorName: '',
      plate: '',
      date,
      time,
      hours: '2',
      doorIds: usual.length <= MAX_PASS_DOORS ? usual.map(({ id }) => id) : [],
      allowsReentry: false,
    },
    draft: 'pass',
    send(values, requestId) {
      const { visitorName, plate, allowsReentry } = values;
      const { from, to } = windowOf(values, timeZone)!;
      // A draft can name a door that has gone since.
      const doorIds = values.doorIds.filter(id => doors.some(door => door.id === id));
      const body = { visitorName, plate, allowsReentry, doorIds, requestId };
      return call(passApi.create, { body: { ...body, validFrom: toIso(from), validTo: toIso(to) } });
    },
    onDone: ({ id }) => go.replace('Pass', { id }),
  });
  const typed = useWatch({ control: form.control });
  const end = windowOf(typed, timeZone)?.to;
  return (
    <FormPage title={title} form={form} submitLabel={phrase('Create the pass', '生成通行证')}>
      <Panel>
        <TextField
          form={form}
          name="visitorName"
          label={phrase('Visitor’s name', '访客姓名')}
          autoCapitalize="words"
        />
        <Grid cellWidth={150} maxColumns={2}>
          <CalendarField form={form} name="date" mode="date" label={phrase('Visit date', '来访日期')} />
          <CalendarField form={form} name="time" mode="time" label={phrase('From', '开始时间')} />
        </Grid>
        <TextField
          form={form}
          name="hours"
          label={phrase('Valid for (1–24 hours)', '有效时长（1–24 小时）')}
          hint={end === undefined ? undefined : joinPhrases([phrase('Ends: ', '截止：'), moment(end)], '')}
          inputMode="numeric"
        />
        <TextField
          form={form}
          name="plate"
          label={phrase('Car plate (optional)', '车牌号（选填）')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Panel>
      <Panel>
        <ChoiceField
          form={form}
          name="doorIds"
          label={phrase('Doors', '可通行的门')}
          options={doors.map(({ id, name }) => ({ value: id, label: name }))}
        />
        <OfflineDoorsNote doors={doors.filter(({ id }) => typed.doorIds?.includes(id))} />
        <ToggleField
          form={form}
          name="allowsReentry"
          label={phrase('Allow re-entry', '允许多次进入')}
          hint={visitRule(Boolean(typed.allowsReentry))}
        />
      </Panel>
    </FormPage>
  );
}

export default function InvitePage(): ReactElement {
  const reply = useList(doorApi.mine, { all: true });
  const doors = reply.data?.filter(({ kind }) => kind !== 'staff');
  if (doors?.length) return <InviteForm doors={doors} />;
  return (
    <Page title={title} reply={reply}>
      <Loaded reply={reply}>
        {() => (
          <Message
            icon="no-meeting-room"
            title={phrase('No doors to open yet', '暂无可通行的门')}
            hint={phrase('Ask the office to set up your doors first.', '请先联系物业设置门禁。')}
          />
        )}
      </Loaded>
    </Page>
  );
}
