import { writeFloors } from '@smart-community/core/elevators/floors';
import { elevatorRegistryApi, type RegisteredElevator } from '@smart-community/core/elevators/registry';
import { buildingLabel } from '@smart-community/core/people/units';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { ListPage } from '../../components/ListPage';
import { Row } from '../../components/Rows';
import type { TagProps } from '../../components/Tag';
import { useList } from '../../hooks/replies';
import { useGo } from '../../navigation/types';

function tagOf({ simulated, online }: RegisteredElevator): TagProps {
  if (simulated) return { label: phrase('Simulated', '模拟'), tone: 'neutral' };
  return online
    ? { label: phrase('Gateway online', '网关在线'), tone: 'good' }
    : { label: phrase('Gateway offline', '网关离线'), tone: 'bad' };
}

export default function ElevatorRegistryPage(): ReactElement {
  const go = useGo();
  return (
    <ListPage
      title={phrase('Elevators', '电梯')}
      list={useList(elevatorRegistryApi.list)}
      renderItem={elevator => (
        <Row
          icon="elevator"
          title={elevator.name}
          detail={joinPhrases([
            elevator.building === null
              ? phrase('Every member', '全体成员')
              : buildingLabel(elevator.building, elevator.entrance),
            writeFloors(elevator.floors),
          ])}
          tag={tagOf(elevator)}
          onPress={() => go.navigate('ElevatorEditor', { elevator })}
        />
      )}
      empty={{
        icon: 'elevator',
        title: phrase('No elevators yet', '暂无电梯'),
        hint: phrase(
          'Add one, and Call Elevator appears on Home for those it serves.',
          '添加后，相关住户的首页会出现“呼叫电梯”。',
        ),
      }}
      add={{ label: phrase('Add an elevator', '添加电梯'), onPress: () => go.navigate('ElevatorEditor', {}) }}
    />
  );
}
