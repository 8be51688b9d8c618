import { because } from '@smart-community/core/api/fields';
import { unitLabel } from '@smart-community/core/people/units';
import { phrase } from '@smart-community/core/phrase';
import {
  serviceItemApi,
  serviceOrderApi,
  serviceOrderInput,
  serviceProblems,
} from '@smart-community/core/steward-services/api';
import { slotRule, slotsOn } from '@smart-community/core/steward-services/rules';
import { addDays, localTime, MINUTE, toIso } from '@smart-community/core/time';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { call } from '../../../data/api';
import { CalendarField } from '../../components/forms/CalendarField';
import { ChoiceField, DraftNote, SubmitButton, TextField } from '../../components/forms/Fields';
import { Panel } from '../../components/Layout';
import { OnlineOnly } from '../../components/OnlineOnly';
import { Page } from '../../components/Page';
import { Callout } from '../../components/Tag';
import { Words } from '../../components/Words';
import { useAccount, useCommunityTime } from '../../hooks/account';
import { useApiForm } from '../../hooks/form';
import { useList } from '../../hooks/replies';
import { useNow } from '../../hooks/timing';
import { useGo, type Screens } from '../../navigation/types';
import { priceLabel } from './parts';

const fields = serviceOrderInput
  .pick({ note: true, unitId: true })
  .extend({ date: z.string(), slot: z.string() });

export default function OrderPage({ item: opened }: Screens['OrderService']): ReactElement {
  const go = useGo();
  const now = useNow(MINUTE);
  const { timeZone, today } = useCommunityTime();
  const item = useList(serviceItemApi.list).data?.find(({ id }) => id === opened.id) ?? opened;
  const homes = useAccount()
    .homes.filter(({ livesHere }) => livesHere)
    .map(({ unitId, unit }) => ({ value: unitId!, label: unitLabel(unit!) }));
  const choicesOn = (date: string): { value: string; label: string }[] =>
    slotsOn(date, now, timeZone).map(at => ({ value: toIso(at), label: localTime(at, timeZone).time }));

  const form = useApiForm({
    // A time chosen for another day, or in an old draft, no longer counts.
    schema: fields.refine(
      ({ date, slot }) => choicesOn(date).some(({ value }) => value === slot),
      because('Choose a time', '请选择时间', ['slot']),
    ),
    defaults: { date: addDays(today(), 1), slot: '', note: '', unitId: homes[0]?.value },
    draft: `service-order.${item.id}`,
    send: ({ slot, note, unitId }, requestId) =>
      call(serviceOrderApi.create, {
        body: { itemId: item.id, priceCents: item.priceCents, slot, note, unitId, requestId },
      }),
    success: phrase('Order sent', '已下单'),
    onDone: () => go.replace('MyServiceOrders'),
  });
  const slots = choicesOn(useWatch({ control: form.control, name: 'date' }));

  return (
    <Page
      title={item.name}
      footer={
        homes.length === 0 ? (
          <Callout tone="caution" words={serviceProblems.notLivingHere().words} />
        ) : (
          <OnlineOnly>
            {disabled => (
              <SubmitButton form={form} label={phrase('Place the order', '提交订单')} disabled={disabled} />
            )}
          </OnlineOnly>
        )
      }
    >
      <DraftNote form={form} />
      <Panel gap="xs">
        <Words size="headline" weight="bold" tone="brand">
          {priceLabel(item.priceCents)}
        </Words>
        {item.priceCents > 0 && (
          <Words size="small" tone="quiet">
            {phrase('You pay the office. Nothing is charged in the app.', '费用向物业支付，应用内不扣款。')}
          </Words>
        )}
      </Panel>
      <Panel>
        {homes.length > 1 && (
          <ChoiceField form={form} name="unitId" label={phrase('Home', '房屋')} options={homes} />
        )}
        <CalendarField form={form} name="date" mode="date" label={phrase('Date', '日期')} />
        <ChoiceField
          form={form}
          name="slot"
          label={phrase('Time', '时间')}
          hint={slots.length === 0 ? slotRule : undefined}
          options={slots}
        />
        <TextField form={form} name="note" label={phrase('Note (optional)', '备注（选填）')} multiline />
      </Panel>
    </Page>
  );
}
