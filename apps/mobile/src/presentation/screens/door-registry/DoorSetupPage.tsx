import { brands } from '@smart-community/core/doors/drivers';
import { doorHealthApi } from '@smart-community/core/doors/health-api';
import { doorKindNames, doorRegistryApi, type RegisteredDoor } from '@smart-community/core/doors/registry';
import { buildingLabel, unitLabel } from '@smart-community/core/people/units';
import { joinPhrases, phrase, type Phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { call } from '../../../data/api';
import { unlock } from '../../../data/unlock';
import { AskFirstButton } from '../../components/AskFirstButton';
import { ActionButton, IconButton } from '../../components/Buttons';
import { Page } from '../../components/Page';
import { Row, RowGroup } from '../../components/Rows';
import { Loaded } from '../../components/States';
import { Callout } from '../../components/Tag';
import { useAction } from '../../hooks/action';
import { useReply } from '../../hooks/replies';
import { Slot } from '../../navigation/registry';
import { useGo, type Screens } from '../../navigation/types';
import { showToast } from '../../stores/feedback';
import { HealthRow } from '../door-health/HealthRow';
import { doorIcons } from '../doors/door-icons';
import { presenceTag } from '../gateways/presence';
import { kindHints } from './AudienceFields';
import { ConnectionTest } from './ConnectionTest';

function audienceOf({ kind, units, buildings }: RegisteredDoor): Phrase {
  const picks = [
    ...buildings.map(pick => buildingLabel(pick.building, pick.entrance)),
    ...units.map(unitLabel),
  ];
  if (picks.length > 0) return joinPhrases(picks, '; ');
  return kind === 'shared'
    ? phrase('No units are listed, so only staff can open it.', '未指定房屋，仅员工可开门。')
    : kindHints[kind];
}

function ControllerRow({ door }: { door: RegisteredDoor }): ReactElement {
  const health = useReply(doorHealthApi.get, { params: { id: door.id }, stored: false }).data;
  const row = { icon: 'memory', title: brands[door.driver]?.name ?? door.driver } as const;
  return health ? <HealthRow {...row} health={health} /> : <Row {...row} tag={presenceTag(door.online)} />;
}

function TestOpen({ door }: { door: RegisteredDoor }): ReactElement {
  const test = useAction(() => unlock(door), {
    onDone: result =>
      result.ending === 'opened'
        ? showToast(phrase(`${door.name} is open`, `${door.name}已打开`))
        : showToast(result.words, 'bad'),
  });
  if (door.occupied)
    return (
      <Callout
        icon="lock"
        words={phrase(
          'People live here, so only they can open this door.',
          '该房屋已入住，只有住户可以开门。',
        )}
      />
    );
  return (
    <ActionButton
      variant="tonal"
      icon="lock-open"
      label={phrase('Test-open', '测试开门')}
      busy={test.isBusy}
      onPress={test.run}
    />
  );
}

export default function DoorSetupPage(params: Screens['DoorSetup']): ReactElement {
  const go = useGo();
  const reply = useReply(doorRegistryApi.get, { params, stored: false });
  const edit = reply.data && (
    <IconButton
      icon="edit"
      label={phrase('Edit the door', '编辑门禁')}
      onPress={() => go.navigate('DoorEditor', { door: reply.data })}
    />
  );
  return (
    <Page title={reply.data?.name ?? phrase('Door', '门禁')} reply={reply} actions={edit}>
      <Loaded reply={reply}>
        {door => (
          <>
            <RowGroup>
              <Row icon={doorIcons[door.kind]} title={doorKindNames[door.kind]} detail={audienceOf(door)} />
              <ControllerRow door={door} />
            </RowGroup>
            {!door.simulated && <ConnectionTest doorId={door.id} controller={door} />}
            <TestOpen door={door} />
            <Slot name="doorSetup" props={{ door }} />
            <AskFirstButton
              label={phrase('Delete the door', '删除门禁')}
              question={phrase('Delete this door?', '删除该门禁？')}
              consequence={phrase(
                'Nobody can open it from the app afterwards. Its history stays.',
                '删除后将无法通过应用开门，开门记录会保留。',
              )}
              act={() => call(doorRegistryApi.remove, { params })}
              onDone={() => go.goBack()}
            />
          </>
        )}
      </Loaded>
    </Page>
  );
}
