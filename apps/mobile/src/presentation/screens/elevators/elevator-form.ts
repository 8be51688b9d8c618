import { writeFloors } from '@smart-community/core/elevators/floors';
import { elevatorInput, type RegisteredElevator } from '@smart-community/core/elevators/registry';
import { z } from 'zod';

export interface ElevatorValues {
  name: string;
  building: string;
  entrance: string;
  floors: string;
  controller: 'modbus' | 'simulated';
  /** Kept while the simulator is chosen, so that switching back loses nothing. */
  board: NonNullable<z.input<typeof elevatorInput>['board']>;
}

export function valuesOf(elevator?: RegisteredElevator): ElevatorValues {
  return {
    name: elevator?.name ?? '',
    building: elevator?.building ?? '',
    entrance: elevator?.entrance ?? '',
    floors: writeFloors(elevator?.floors ?? []),
    controller: elevator?.simulated ? 'simulated' : 'modbus',
    board: elevator?.board ?? {
      gatewayId: '',
      address: '',
      unitId: 1,
      firstRelay: 1,
      timedBy: 'board',
      positionRegister: null,
    },
  };
}

export function bodyOf({ controller, board, ...details }: ElevatorValues): z.input<typeof elevatorInput> {
  return { ...details, board: controller === 'modbus' ? board : null };
}

export const elevatorForm = z.custom<ElevatorValues>().transform(bodyOf).pipe(elevatorInput);
