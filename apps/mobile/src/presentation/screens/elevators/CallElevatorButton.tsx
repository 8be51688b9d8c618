import { elevatorApi } from '@smart-community/core/elevators/api';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { ActionButton } from '../../components/Buttons';
import { useList } from '../../hooks/replies';
import { useGo } from '../../navigation/types';

export default function CallElevatorButton(): ReactElement | null {
  const go = useGo();
  if (!useList(elevatorApi.mine).data?.length) return null;
  return (
    <ActionButton
      variant="tonal"
      icon="elevator"
      label={phrase('Call Elevator', '呼叫电梯')}
      onPress={() => go.navigate('CallElevator')}
    />
  );
}
