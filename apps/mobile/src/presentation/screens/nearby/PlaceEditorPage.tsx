import { placeApi, placeInput } from '@smart-community/core/nearby/api';
import type { Datum } from '@smart-community/core/nearby/geo';
import { phrase } from '@smart-community/core/phrase';
import { useState, type ReactElement } from 'react';
import { call } from '../../../data/api';
import type { Position } from '../../../domain/nearby';
import { findPosition } from '../../../infrastructure/position';
import { AskFirstButton } from '../../components/AskFirstButton';
import { ActionButton } from '../../components/Buttons';
import { ChoiceField, TextField } from '../../components/forms/Fields';
import { FormPage } from '../../components/forms/FormPage';
import { Panel } from '../../components/Layout';
import { optionsOf } from '../../components/Pills';
import { useAccount } from '../../hooks/account';
import { useAction } from '../../hooks/action';
import { useApiForm } from '../../hooks/form';
import { useGo, type Screens } from '../../navigation/types';
import { placeCategoryNames } from './categories';
import { PositionNote } from './PositionNote';

const sources = optionsOf<Datum>({
  wgs84: 'GPS',
  gcj02: phrase('AMap or Tencent', '高德或腾讯地图'),
  bd09: phrase('Baidu', '百度地图'),
});

const blank = { name: '', category: 'pharmacy', address: '', lat: '', lng: '' } as const;

export default function PlaceEditorPage({ place }: Screens['PlaceEditor']): ReactElement {
  const go = useGo();
  const params = { id: place?.id ?? 'new' };
  const [position, setPosition] = useState<Position | null>(null);
  const form = useApiForm({
    schema: placeInput,
    defaults: { ...(place ?? blank), datum: 'wgs84' },
    draft: `place.${useAccount().community!.id}.${params.id}`,
    send: (body, requestId) =>
      place
        ? call(placeApi.update, { params, body })
        : call(placeApi.create, { body: { ...body, requestId } }),
    success: phrase('Saved', '已保存'),
    onDone: () => go.goBack(),
  });
  const locate = useAction(async () => {
    const found = await findPosition({ mayAsk: true });
    setPosition(found);
    if ('failure' in found) return;
    for (const axis of ['lat', 'lng'] as const)
      form.setValue(axis, found.point[axis].toFixed(6), { shouldValidate: true });
    form.setValue('datum', 'wgs84');
  });
  return (
    <FormPage
      title={place ? phrase('Edit the place', '编辑地点') : phrase('Add a place', '添加地点')}
      form={form}
    >
      <Panel>
        <TextField form={form} name="name" label={phrase('Name', '名称')} />
        <ChoiceField
          form={form}
          name="category"
          label={phrase('Category', '分类')}
          options={optionsOf(placeCategoryNames)}
        />
        <TextField form={form} name="address" label={phrase('Address (optional)', '地址（选填）')} />
      </Panel>
      <Panel>
        <TextField
          form={form}
          name="lat"
          label={phrase('Latitude', '纬度')}
          keyboardType="numbers-and-punctuation"
        />
        <TextField
          form={form}
          name="lng"
          label={phrase('Longitude', '经度')}
          keyboardType="numbers-and-punctuation"
        />
        <ChoiceField
          form={form}
          name="datum"
          label={phrase('These numbers come from', '坐标来源')}
          hint={phrase(
            'Chinese maps differ from GPS by hundreds of metres.',
            '国内地图的坐标与 GPS 相差数百米。',
          )}
          options={sources}
        />
        <ActionButton
          variant="tonal"
          icon="my-location"
          label={phrase('Use where I am now', '使用我的当前位置')}
          busy={locate.isBusy}
          onPress={locate.run}
        />
        <PositionNote position={position} />
      </Panel>
      {place && (
        <AskFirstButton
          label={phrase('Delete the place', '删除地点')}
          question={phrase('Delete this place?', '删除该地点？')}
          act={() => call(placeApi.remove, { params })}
          onDone={() => go.goBack()}
        />
      )}
    </FormPage>
  );
}
