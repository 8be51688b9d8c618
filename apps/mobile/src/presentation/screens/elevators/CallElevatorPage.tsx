import { elevatorApi } from '@smart-community/core/elevators/api';
import { directionsAt, floorLabel, type Direction } from '@smart-community/core/elevators/floors';
import { phrase } from '@smart-community/core/phrase';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { accountStorage } from '../../../data/account-storage';
import { ActionButton } from '../../components/Buttons';
import { Grid, Section } from '../../components/Layout';
import { Page } from '../../components/Page';
import { Pills } from '../../components/Pills';
import { Loaded, Message } from '../../components/States';
import { Callout } from '../../components/Tag';
import { Tappable } from '../../components/Tappable';
import { Words } from '../../components/Words';
import { corner, faintShadow } from '../../constants/theme';
import { usePalette } from '../../hooks/appearance';
import { useList } from '../../hooks/replies';
import { CallStatus, directionNames } from './CallStatus';
import { sendCall, type CallOutcome } from './send-call';

const LAST_CHOICE = 'elevator.last';

interface Choice {
  elevatorId?: string;
  floor?: number;
  direction?: Direction;
}

function FloorKey({
  floor,
  checked,
  onPress,
}: {
  floor: number;
  checked: boolean;
  onPress(): void;
}): ReactElement {
  const { card, tones } = usePalette();
  const name = floorLabel(floor);
  return (
    <Tappable
      role="radio"
      label={phrase(`Floor ${name}`, `${name} 层`)}
      {...{ checked, onPress }}
      style={[styles.key, { backgroundColor: checked ? tones.brand.ink : card }]}
    >
      <Words size="lead" weight="medium" {...(checked && { tone: 'onInk' })}>
        {name}
      </Words>
    </Tappable>
  );
}

export default function CallElevatorPage(): ReactElement {
  const list = useList(elevatorApi.mine);
  const [choice, setChoice] = useState<Choice>({});
  const [outcome, setOutcome] = useState<CallOutcome | 'calling' | null>(null);
  useEffect(() => {
    void accountStorage.read<Choice>(LAST_CHOICE).then(last => setChoice(chosen => ({ ...last, ...chosen })));
  }, []);

  const elevator = list.data?.find(({ id }) => id === choice.elevatorId) ?? list.data?.[0];
  const floor = elevator?.floors.find(served => served === choice.floor);
  const offered = elevator && floor !== undefined ? directionsAt(elevator.floors, floor) : [];
  // From upstairs most people are going out.
  const usual = floor !== undefined && floor > 1 ? 'down' : 'up';
  const direction = offered.find(each => each === (choice.direction ?? usual)) ?? offered[0];

  async function callIt(): Promise<void> {
    if (!elevator || floor === undefined || !direction) return;
    setOutcome('calling');
    void accountStorage.write(LAST_CHOICE, { elevatorId: elevator.id, floor, direction });
    setOutcome(await sendCall(elevator, floor, direction));
  }

  return (
    <Page
      title={phrase('Call Elevator', '呼叫电梯')}
      reply={list}
      footer={
        elevator && (
          <>
            {outcome &&
              outcome !== 'calling' &&
              ('call' in outcome ? (
                <CallStatus call={outcome.call} />
              ) : (
                <Callout tone="bad" words={outcome.failure} />
              ))}
            <Pills
              options={offered.map(value => ({ value, label: directionNames[value] }))}
              value={direction}
              onChange={picked => setChoice({ ...choice, direction: picked })}
            />
            <ActionButton
              icon={direction ? (direction === 'up' ? 'arrow-upward' : 'arrow-downward') : 'elevator'}
              label={
                floor === undefined
                  ? phrase('Choose a floor', '请选择楼层')
                  : phrase(`Call to floor ${floorLabel(floor)}`, `呼叫至 ${floorLabel(floor)} 层`)
              }
              disabled={!direction}
              busy={outcome === 'calling'}
              onPress={callIt}
            />
          </>
        )
      }
    >
      <Loaded reply={list}>
        {elevators =>
          elevator ? (
            <>
              <Pills
                options={elevators.map(({ id, name }) => ({ value: id, label: name }))}
                value={elevator.id}
                onChange={elevatorId => setChoice({ ...choice, elevatorId })}
              />
              {elevator.simulated && (
                <Callout
                  tone="caution"
                  words={phrase(
                    'This elevator is simulated. No real car will come.',
                    '这是模拟电梯，不会呼叫真实的电梯。',
                  )}
                />
              )}
              <Section title={phrase('Target floor', '目标楼层')}>
                <Words size="small" tone="quiet">
                  {phrase('The floor where you are waiting', '您所在的楼层')}
                </Words>
                <Grid cellWidth={56} maxColumns={8}>
                  {elevator.floors.map(served => (
                    <FloorKey
                      key={served}
                      floor={served}
                      checked={served === floor}
                      onPress={() => setChoice({ elevatorId: elevator.id, floor: served })}
                    />
                  ))}
                </Grid>
              </Section>
            </>
          ) : (
            <Message
              icon="elevator"
              title={phrase('No elevator to call', '暂无可呼叫的电梯')}
              hint={phrase(
                'The office has connected none that serves your home.',
                '物业尚未接入服务于您房屋的电梯。',
              )}
            />
          )
        }
      </Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({
  key: {
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.md,
    boxShadow: faintShadow,
  },
});
