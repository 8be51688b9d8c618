import { phrase } from '@smart-community/core/phrase';
import { MAX_TICKET_PHOTOS, ticketApi, ticketDetails } from '@smart-community/core/tickets/api';
import { deskOf, ticketKinds } from '@smart-community/core/tickets/rules';
import { categoryNames, ticketKindNames } from '@smart-community/core/tickets/wording';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { call, uploadPhotos } from '../../../data/api';
import { ChoiceField, TextField } from '../../components/forms/Fields';
import { FormPage } from '../../components/forms/FormPage';
import { PhotosField } from '../../components/forms/PhotosField';
import { useUsualUnitId, WhichHomeField } from '../../components/forms/WhichHomeField';
import { Panel } from '../../components/Layout';
import { optionsOf } from '../../components/Pills';
import { Callout } from '../../components/Tag';
import { useAccount } from '../../hooks/account';
import { useApiForm } from '../../hooks/form';
import { useGo, type Screens } from '../../navigation/types';
import { deskWords } from './desk-words';

const ticketForm = ticketDetails.extend({ photos: z.array(z.string()).max(MAX_TICKET_PHOTOS) });

export default function NewTicketPage({ desk }: Screens['NewTicket']): ReactElement {
  const go = useGo();
  const { community, homes } = useAccount();
  const words = deskWords[desk];
  const kinds = ticketKinds.filter(kind => deskOf(kind) === desk);
  const form = useApiForm({
    schema: ticketForm,
    defaults: { kind: kinds[0]!, category: '', text: '', location: '', unitId: useUsualUnitId(), photos: [] },
    draft: `ticket.${community!.id}.${desk}`,
    async send(values, requestId) {
      // A draft can name a home that they have left since.
      const unitId = homes.length > 1 ? values.unitId : null;
      const photos = await uploadPhotos(values.photos);
      return call(ticketApi.create, { body: { ...values, unitId, photos, requestId } });
    },
    success: phrase('Sent to the office', '已提交给物业'),
    onDone: ({ id }) => go.replace('Ticket', { id }),
  });
  return (
    <FormPage title={words.add} form={form} submitLabel={phrase('Submit', '提交')}>
      <Panel>
        <ChoiceField
          form={form}
          name="kind"
          label={phrase('Type', '类型')}
          options={kinds.map(kind => ({ value: kind, label: ticketKindNames[kind] }))}
        />
        <ChoiceField
          form={form}
          name="category"
          label={phrase('Category', '分类')}
          options={optionsOf(categoryNames[desk])}
        />
        <WhichHomeField form={form} name="unitId" />
        <TextField form={form} name="text" label={phrase('Description', '情况描述')} multiline />
        <TextField
          form={form}
          name="location"
          label={phrase('Where (optional)', '位置（选填）')}
          placeholder={words.location}
        />
        <PhotosField
          form={form}
          name="photos"
          max={MAX_TICKET_PHOTOS}
          label={phrase(`Photos (up to ${MAX_TICKET_PHOTOS})`, `照片（最多 ${MAX_TICKET_PHOTOS} 张）`)}
        />
      </Panel>
      <Callout icon="visibility" words={words.readers} />
    </FormPage>
  );
}
