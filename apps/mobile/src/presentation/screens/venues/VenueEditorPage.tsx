import { phrase } from '@smart-community/core/phrase';
import { venueApi, venueInput } from '@smart-community/core/venues/api';
import type { ReactElement } from 'react';
import { call } from '../../../data/api';
import { AskFirstButton } from '../../components/AskFirstButton';
import { CalendarField } from '../../components/forms/CalendarField';
import { TextField } from '../../components/forms/Fields';
import { FormPage } from '../../components/forms/FormPage';
import { Grid, Panel } from '../../components/Layout';
import { Callout } from '../../components/Tag';
import { useApiForm } from '../../hooks/form';
import { useGo, type Screens } from '../../navigation/types';

export default function VenueEditorPage({ venue }: Screens['VenueEditor']): ReactElement {
  const go = useGo();
  const params = { id: venue?.id ?? 'new' };
  const { name = '', note = '', openFrom = '08:00', openTo = '22:00' } = venue ?? {};
  const form = useApiForm({
    schema: venueInput,
    defaults: { name, note, openFrom, openTo: openTo === '24:00' ? '00:00' : openTo },
    draft: `venue.${params.id}`,
    send: (body, requestId) =>
      venue
        ? call(venueApi.update, { params, body })
        : call(venueApi.create, { body: { ...body, requestId } }),
    success: phrase('Saved', '已保存'),
    onDone: () => go.goBack(),
  });
  return (
    <FormPage
      title={venue ? phrase('Edit the venue', '编辑场地') : phrase('Add a venue', '添加场地')}
      form={form}
    >
      <Panel>
        <TextField form={form} name="name" label={phrase('Name', '名称')} />
        <Grid cellWidth={150} maxColumns={2}>
          <CalendarField form={form} name="openFrom" mode="time" label={phrase('Opens at', '开放时间')} />
          <CalendarField
            form={form}
            name="openTo"
            mode="time"
            label={phrase('Closes at', '关闭时间')}
            hint={phrase('00:00 is midnight.', '00:00 表示午夜。')}
          />
        </Grid>
        <TextField
          form={form}
          name="note"
          label={phrase('Note for residents (optional)', '使用说明（选填）')}
          multiline
        />
      </Panel>
      {venue && (
        <>
          <Callout
            words={phrase(
              'Bookings already made stand when the hours change.',
              '修改开放时间不影响已有的预约。',
            )}
          />
          <AskFirstButton
            label={phrase('Remove the venue', '删除场地')}
            question={phrase('Remove this venue?', '删除该场地？')}
            consequence={phrase(
              'Its future bookings are cancelled, and their holders are told.',
              '未开始的预约将被取消，并通知预约人。',
            )}
            act={() => call(venueApi.remove, { params })}
            onDone={() => go.goBack()}
          />
        </>
      )}
    </FormPage>
  );
}
