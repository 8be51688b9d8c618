import { doorRegistryApi } from '@smart-community/core/doors/registry';
import {
  stationApi,
  stationInput,
  type Station,
  type StationPairing,
} from '@smart-community/core/intercom/stations';
import { phrase } from '@smart-community/core/phrase';
import { pageApi } from '@smart-community/core/streams/api';
import { useState, type ReactElement } from 'react';
import { call } from '../../../data/api';
import { useSettings } from '../../../data/settings';
import { AskFirstButton } from '../../components/AskFirstButton';
import { ActionButton } from '../../components/Buttons';
import { ChoiceField, TextField } from '../../components/forms/Fields';
import { FormPage } from '../../components/forms/FormPage';
import { SearchBox } from '../../components/Inputs';
import { Panel } from '../../components/Layout';
import { Page } from '../../components/Page';
import { Callout } from '../../components/Tag';
import { Words } from '../../components/Words';
import { useAction } from '../../hooks/action';
import { useApiForm } from '../../hooks/form';
import { useList, useReply } from '../../hooks/replies';
import { useSettled } from '../../hooks/timing';
import { useGo, type Screens } from '../../navigation/types';

const DOORS_SHOWN = 12;

function PairingPage({ id, name, pairingCode }: StationPairing): ReactElement {
  const go = useGo();
  const serverUrl = useSettings(settings => settings.serverUrl);
  // Only a fresh reply counts: a stored one may tell of the key that has just ended.
  const [openedAt] = useState(Date.now);
  const stations = useList(stationApi.list, { all: true });
  const isPaired = stations.savedAt > openedAt && stations.data?.some(one => one.id === id && one.paired);
  return (
    <Page title={name} footer={<ActionButton label={phrase('Done', '完成')} onPress={() => go.goBack()} />}>
      <Panel>
        <Words tone="quiet">
          {phrase('On the tablet at the door, open this address:', '请在门口的平板上打开此地址：')}
        </Words>
        <Words weight="medium" selectable>
          {serverUrl + pageApi.station.path}
        </Words>
        <Words tone="quiet">
          {phrase(
            'Enter this code. It works once, within an hour.',
            '然后输入配对码。一小时内有效，仅限一次。',
          )}
        </Words>
        <Words size="display" weight="bold" center selectable>
          {pairingCode}
        </Words>
      </Panel>
      {isPaired ? (
        <Callout
          tone="good"
          icon="check-circle"
          words={phrase('Paired. Visitors can call now.', '已配对，访客现在可以呼叫。')}
        />
      ) : (
        <Callout icon="hourglass-top" words={phrase('Waiting for the tablet…', '正在等待平板配对…')} />
      )}
    </Page>
  );
}

export default function StationEditorPage({ station }: Screens['DoorStationEditor']): ReactElement {
  const go = useGo();
  const params = { id: station?.id ?? 'new' };
  const [pairing, setPairing] = useState<StationPairing | null>(null);
  const [search, setSearch] = useState('');
  const doors = useReply(doorRegistryApi.list, { query: { limit: DOORS_SHOWN, search: useSettled(search) } });
  const own = station ? [{ id: station.doorId, name: station.doorName }] : [];
  const choices = [...own, ...(doors.data?.items ?? []).filter(({ id }) => id !== station?.doorId)];

  const form = useApiForm({
    schema: stationInput,
    defaults: { name: station?.name ?? '', doorId: station?.doorId ?? '' },
    draft: `door-station.${params.id}`,
    send: (body, requestId): Promise<Station | StationPairing> =>
      station
        ? call(stationApi.update, { params, body })
        : call(stationApi.create, { body: { ...body, requestId } }),
    onDone: saved => ('pairingCode' in saved ? setPairing(saved) : go.goBack()),
  });
  const pairAgain = phrase('Get a new pairing code', '获取新配对码');
  const reset = useAction(() => call(stationApi.reset, { params }), {
    ask: {
      title: phrase('Pair this station again?', '重新配对该门口机？'),
      message: phrase(
        'Its tablet cannot call until the new code is entered.',
        '输入新配对码之前，该平板将无法呼叫。',
      ),
      action: pairAgain,
    },
    onDone: setPairing,
  });

  if (pairing) return <PairingPage {...pairing} />;
  return (
    <FormPage
      title={
        station ? phrase('Edit the door station', '编辑门口机') : phrase('Add a door station', '添加门口机')
      }
      form={form}
      submitLabel={station ? phrase('Save', '保存') : phrase('Get a pairing code', '获取配对码')}
    >
      <Panel>
        <TextField form={form} name="name" label={phrase('Name', '名称')} />
        {(search !== '' || Boolean(doors.data?.next)) && (
          <SearchBox label={phrase('Search doors', '搜索门')} value={search} onChange={setSearch} />
        )}
        <ChoiceField
          form={form}
          name="doorId"
          label={phrase('Door', '门')}
          hint={phrase('It can call the homes that may use this door.', '可呼叫有权使用此门的住户。')}
          options={choices.map(({ id, name }) => ({ value: id, label: name }))}
        />
      </Panel>
      {station && (
        <>
          <ActionButton variant="tonal" label={pairAgain} busy={reset.isBusy} onPress={reset.run} />
          <AskFirstButton
            label={phrase('Delete the door station', '删除门口机')}
            question={phrase('Delete this door station?', '删除该门口机？')}
            act={() => call(stationApi.remove, { params })}
            onDone={() => go.goBack()}
          />
        </>
      )}
    </FormPage>
  );
}
