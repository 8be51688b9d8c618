import { elevatorApi, type ElevatorCall } from '@smart-community/core/elevators/api';
import { floorLabel, type Direction } from '@smart-community/core/elevators/floors';
import { phrase, type Phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Callout } from '../../components/Tag';
import { useReply } from '../../hooks/replies';

export const directionNames: Record<Direction, Phrase> = {
  up: phrase('Up', '上行'),
  down: phrase('Down', '下行'),
};

function describe({ status, floor, direction, carFloor }: ElevatorCall): Phrase {
  const [target, car] = [floorLabel(floor), floorLabel(carFloor ?? floor)];
  return {
    sent: phrase(
      `Call sent: floor ${target}, going ${direction}`,
      `已呼叫：${target} 层，${directionNames[direction].zh}`,
    ),
    coming: phrase(
      `On its way to floor ${target}. The car is at floor ${car}`,
      `正在前往 ${target} 层，电梯现在位于 ${car} 层`,
    ),
    arrived: phrase(`The elevator has reached floor ${target}`, `电梯已到达 ${target} 层`),
  }[status];
}

/** What the controller answered, and then whatever it reports of the car. */
export function CallStatus({ call }: { call: ElevatorCall }): ReactElement {
  const latest = useReply(elevatorApi.progress, { params: { id: call.id }, stored: false }).data ?? call;
  const isComing = latest.status === 'coming';
  return (
    <View role="status" aria-live="polite">
      <Callout
        tone={isComing ? 'brand' : 'good'}
        icon={isComing ? 'elevator' : 'check-circle'}
        words={describe(latest)}
      />
    </View>
  );
}
