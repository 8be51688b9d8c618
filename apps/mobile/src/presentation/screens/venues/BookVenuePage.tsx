import { because } from '@smart-community/core/api/fields';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import { localTime, toIso } from '@smart-community/core/time';
import { bookingApi, venueApi } from '@smart-community/core/venues/api';
import type { Span } from '@smart-community/core/venues/slots';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import { call } from '../../../data/api';
import { serverNow } from '../../../data/server-clock';
import { DraftNote, SubmitButton } from '../../components/forms/Fields';
import { Panel } from '../../components/Layout';
import { OnlineOnly } from '../../components/OnlineOnly';
import { Page } from '../../components/Page';
import { Loaded } from '../../components/States';
import { Callout } from '../../components/Tag';
import { Words } from '../../components/Words';
import { useCommunityTime } from '../../hooks/account';
import { useApiForm } from '../../hooks/form';
import { useReply } from '../../hooks/replies';
import { useGo, type Screens } from '../../navigation/types';
import { DayPicker } from './DayPicker';
import { SlotGrid } from './SlotGrid';
import { hoursOf, spanLabel } from './wording';

const choice = z.object({ span: z.custom<Span | null>(Boolean, because('Choose a time', '请选择时段')) });
const rules = phrase(
  'Book from 30 minutes to 4 hours, with at most 2 future bookings. You can cancel until 1 hour before the start.',
  '每次可约 30 分钟至 4 小时，最多保留 2 个未开始的预约。开始前 1 小时内不能取消。',
);

export default function BookVenuePage({ venue }: Screens['BookVenue']): ReactElement {
  const go = useGo();
  const time = useCommunityTime();
  const form = useApiForm({
    schema: choice,
    defaults: { span: null },
    draft: `booking.${venue.id}`,
    send({ span }, requestId) {
      const { start, end } = span!;
      // After a lost reply, other slots are another request and not a retry.
      return call(bookingApi.create, {
        body: {
          venueId: venue.id,
          start: toIso(start),
          end: toIso(end),
          requestId: `${requestId} ${start} ${end}`,
        },
      });
    },
    success: phrase('The venue is booked', '预约成功'),
    onDone: () => go.goBack(),
  });
  const { field } = useController({ control: form.control, name: 'span' });
  const [browsed, setBrowsed] = useState(time.today);
  // A draft can be older than its slots.
  const chosen = field.value && field.value.start > serverNow() ? field.value : null;
  const date = chosen ? localTime(chosen.start, time.timeZone).date : browsed;
  const reply = useReply(venueApi.slots, { params: { id: venue.id }, query: { date } });
  function choose(day: string, span: Span | null): void {
    setBrowsed(day);
    field.onChange(span);
  }
  return (
    <Page
      title={venue.name}
      reply={reply}
      footer={
        <OnlineOnly>
          {disabled => (
            <SubmitButton
              form={form}
              disabled={disabled || !chosen}
              label={
                chosen
                  ? joinPhrases([phrase('Book', '预约'), spanLabel(chosen, time)], ' ')
                  : phrase('Choose a time', '请选择时段')
              }
            />
          )}
        </OnlineOnly>
      }
    >
      {chosen && <DraftNote form={form} />}
      <Panel gap="sm">
        <Words tone="quiet">{joinPhrases([hoursOf(venue), venue.note], '\n')}</Words>
        <DayPicker date={date} onChange={day => choose(day, null)} />
      </Panel>
      <Loaded reply={reply}>
        {({ slots }) => <SlotGrid slots={slots} chosen={chosen} onChange={span => choose(date, span)} />}
      </Loaded>
      <Callout words={rules} />
    </Page>
  );
}
