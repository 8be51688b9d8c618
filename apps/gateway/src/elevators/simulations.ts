import type { ElevatorCommand } from '@smart-community/core/elevators/protocol';
import type { RelayBoard } from '@smart-community/core/elevators/registry';
import { SimulatedElevator } from '../simulators/elevator';

export type Wiring = Omit<RelayBoard, 'gatewayId'>;

/** The built-in gateway's simulated elevators. Each starts at its first call, and is driven like a real board. */
export class Simulations {
  private readonly running = new Map<string, { elevator: SimulatedElevator; address: Promise<string> }>();

  async wiringOf({ elevatorId, floors }: ElevatorCommand): Promise<Wiring> {
    const key = `${elevatorId} ${floors.join()}`;
    let simulation = this.running.get(key);
    if (!simulation) {
      const elevator = new SimulatedElevator(floors);
      this.running.set(key, (simulation = { elevator, address: elevator.start() }));
    }
    return {
      address: await simulation.address,
      unitId: 1,
      firstRelay: 1,
      timedBy: 'board',
      positionRegister: 0,
    };
  }

  async stop(): Promise<void> {
    await Promise.all([...this.running.values()].map(({ elevator }) => elevator.stop()));
  }
}
