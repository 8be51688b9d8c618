import { doorApi } from '@smart-community/core/doors/api';
import { phrase } from '@smart-community/core/phrase';
import { useEffect, type ReactElement } from 'react';
import { inChosenOrder } from '../../../domain/door-order';
import { Grid, Panel, Section } from '../../components/Layout';
import { Loaded, Message } from '../../components/States';
import { useMay } from '../../hooks/account';
import { useList } from '../../hooks/replies';
import { useGo } from '../../navigation/types';
import { noteDoorsDrawn } from '../../stores/start';
import { SimulatedDoorOffer } from '../door-registry/SimulatedDoorOffer';
import { DoorTile } from './DoorTile';
import { FailureSheet } from './FailureSheet';
import { useDoorPreferences } from './preferences';

function NoDoors(): ReactElement {
  return useMay()('doors.manage') ? (
    <SimulatedDoorOffer />
  ) : (
    <Panel>
      <Message
        icon="no-meeting-room"
        title={phrase('No doors yet', '暂无门禁')}
        hint={phrase('They appear here once the office has set them up.', '物业设置门禁后会显示在这里。')}
      />
    </Panel>
  );
}

export function DoorGrid(): ReactElement {
  const doors = useList(doorApi.mine, { all: true });
  const [preferences] = useDoorPreferences();
  const isDrawn = Boolean(preferences && doors.data);
  useEffect(() => void (isDrawn && noteDoorsDrawn()), [isDrawn]);
  const go = useGo();
  const arrange = { label: phrase('Arrange', '整理'), onPress: () => go.navigate('ArrangeDoors') };
  return (
    <Section title={phrase('Open a door', '开门')} action={doors.data?.length ? arrange : undefined}>
      <Loaded reply={doors}>
        {items =>
          items.length === 0 ? (
            <NoDoors />
          ) : (
            <Grid cellWidth={156}>
              {preferences &&
                inChosenOrder(items, preferences.order).map(door => (
                  <DoorTile key={door.id} door={door} asksFirst={preferences.askFirst.includes(door.id)} />
                ))}
            </Grid>
          )
        }
      </Loaded>
      <FailureSheet />
    </Section>
  );
}
