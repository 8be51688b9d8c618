import { because, calendarDate, timeOfDay } from '@smart-community/core/api/fields';
import { eventApi, eventInput } from '@smart-community/core/events/api';
import { phrase } from '@smart-community/core/phrase';
import { addDays, instantAt, localTime, minutesOf, toIso } from '@smart-community/core/time';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { call } from '../../../data/api';
import { AskFirstButton } from '../../components/AskFirstButton';
import { CalendarField } from '../../components/forms/CalendarField';
import { TextField } from '../../components/forms/Fields';
import { FormPage } from '../../components/forms/FormPage';
import { Grid, Panel } from '../../components/Layout';
import { useCommunityTime } from '../../hooks/account';
import { useApiForm } from '../../hooks/form';
import { useGo, type Screens } from '../../navigation/types';

/** The start is typed as a date and a time on the community's clocks. */
const typedEvent = eventInput.omit({ startsAt: true }).extend({
  date: z
    .string()
    .refine(date => calendarDate.safeParse(date).success, because('Choose a date', '请选择日期')),
  time: timeOfDay,
});

export default function EventEditorPage({ event }: Screens['EventEditor']): ReactElement {
  const go = useGo();
  const { timeZone, today } = useCommunityTime();
  const params = { id: event?.id ?? 'new' };
  const start = event
    ? localTime(Date.parse(event.startsAt), timeZone)
    : { date: addDays(today(), 7), time: '10:00' };
  const { title = '', place = '', description = '', capacity = '' } = event ?? {};
  const form = useApiForm({
    schema: typedEvent,
    defaults: { title, place, description, capacity, date: start.date, time: start.time },
    draft: `event.${params.id}`,
    send({ date, time, ...details }, requestId) {
      // Left alone, the start keeps its seconds, and its place in an hour that the clocks repeat.
      const isUnmoved = event && date === start.date && time === start.time;
      const body = {
        ...details,
        requestId,
        startsAt: isUnmoved ? event.startsAt : toIso(instantAt(date, minutesOf(time), timeZone)),
      };
      return event ? call(eventApi.update, { params, body }) : call(eventApi.create, { body });
    },
    success: phrase('Saved', '已保存'),
    onDone: () => go.goBack(),
  });
  return (
    <FormPage
      title={event ? phrase('Edit the event', '编辑活动') : phrase('Add an event', '发布活动')}
      form={form}
      submitLabel={event ? phrase('Save', '保存') : phrase('Publish', '发布')}
    >
      <Panel>
        <TextField form={form} name="title" label={phrase('Title', '活动名称')} />
        <Grid cellWidth={150} maxColumns={2}>
          <CalendarField form={form} name="date" mode="date" label={phrase('Date', '日期')} />
          <CalendarField form={form} name="time" mode="time" label={phrase('Starts at', '开始时间')} />
        </Grid>
        <TextField
          form={form}
          name="capacity"
          label={phrase('Number of places', '名额')}
          inputMode="numeric"
        />
        <TextField form={form} name="place" label={phrase('Where (optional)', '地点（选填）')} />
        <TextField
          form={form}
          name="description"
          label={phrase('Details (optional)', '详情（选填）')}
          multiline
        />
      </Panel>
      {event && (
        <AskFirstButton
          label={phrase('Delete the event', '删除活动')}
          question={phrase('Delete this event?', '删除该活动？')}
          consequence={phrase(
            'If it is still to come, those who signed up are told.',
            '若活动尚未开始，将通知已报名的人。',
          )}
          act={() => call(eventApi.remove, { params })}
          onDone={() => go.pop(2)}
        />
      )}
    </FormPage>
  );
}
