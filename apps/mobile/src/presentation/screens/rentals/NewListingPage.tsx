import { typedAmount } from '@smart-community/core/money';
import { unitLabel } from '@smart-community/core/people/units';
import { phrase } from '@smart-community/core/phrase';
import { listingInput, MAX_LISTING_PHOTOS, rentalApi } from '@smart-community/core/rentals/api';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { call, uploadPhotos } from '../../../data/api';
import { ChoiceField, TextField } from '../../components/forms/Fields';
import { FormPage } from '../../components/forms/FormPage';
import { PhotosField } from '../../components/forms/PhotosField';
import { Panel } from '../../components/Layout';
import { useAccount } from '../../hooks/account';
import { useApiForm } from '../../hooks/form';
import { useGo } from '../../navigation/types';

const schema = listingInput
  .pick({ unitId: true, areaM2: true, rooms: true })
  .extend({ rent: typedAmount.pipe(listingInput.shape.rentCents), photos: z.array(z.string()) });

export default function NewListingPage(): ReactElement {
  const go = useGo();
  const homes = useAccount().homes.map(({ unitId, unit }) => ({ value: unitId!, label: unitLabel(unit!) }));
  const form = useApiForm({
    schema,
    defaults: { unitId: homes[0]?.value ?? '', rent: '', areaM2: '', rooms: '', photos: [] },
    draft: 'rental',
    async send({ rent, photos, ...home }, requestId) {
      const photoIds = await uploadPhotos(photos);
      return call(rentalApi.create, {
        body: { ...home, rentCents: typedAmount.parse(rent), photoIds, requestId },
      });
    },
    success: phrase('Your home is listed', '已发布'),
    onDone: ({ id }) => go.replace('Listing', { id }),
  });
  return (
    <FormPage title={phrase('List my home', '发布出租')} form={form} submitLabel={phrase('Publish', '发布')}>
      <Panel>
        <ChoiceField
          form={form}
          name="unitId"
          label={phrase('Home', '房屋')}
          hint={phrase(
            'Members of the community see its address. Your phone number is never shown.',
            '本小区成员可看到房屋地址，您的电话号码不会显示。',
          )}
          options={homes}
        />
        <TextField
          form={form}
          name="rent"
          label={phrase('Monthly rent in yuan', '月租金（元）')}
          inputMode="decimal"
        />
        <TextField form={form} name="rooms" label={phrase('Rooms', '房间数')} inputMode="numeric" />
        <TextField
          form={form}
          name="areaM2"
          label={phrase('Area in m² (optional)', '面积（平方米，选填）')}
          hint={phrase(
            'Left empty, it is the area that the office has on record.',
            '留空则使用物业登记的面积。',
          )}
          inputMode="decimal"
        />
        <PhotosField
          form={form}
          name="photos"
          label={phrase(`Photos (up to ${MAX_LISTING_PHOTOS})`, `照片（最多 ${MAX_LISTING_PHOTOS} 张）`)}
          max={MAX_LISTING_PHOTOS}
        />
      </Panel>
    </FormPage>
  );
}
