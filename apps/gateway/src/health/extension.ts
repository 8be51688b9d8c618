import { SIMULATED } from '@smart-community/core/doors/drivers';
import { MAX_REPORTS_PER_MESSAGE } from '@smart-community/core/gateways/protocol';
import type { Controller } from '../drivers/controller';
import type { Extension } from '../extensions';
import { DoorMonitor } from './door-monitor';

/** A monitor reports its present state and up to two missed alarms. */
const DOORS_PER_MESSAGE = Math.floor(MAX_REPORTS_PER_MESSAGE / 3);

interface Watch {
  monitor: DoorMonitor;
  pulsesSeen: number;
  timer?: NodeJS.Timeout;
}

/** Keeps looking at each real controller, tells the server what changes, and tests connections for staff. */
export const health: Extension = ({ doors, uplink, log, options: { clock } }) => {
  const watches = new Map<Controller, Watch>();
  let isRunning = false;
  let sending = Promise.resolve();

  async function send(which: 'all' | 'news'): Promise<void> {
    const monitors = [...watches.values()]
      .map(({ monitor }) => monitor)
      .filter(({ hasNews }) => which === 'all' || hasNews);
    while (monitors.length > 0 && uplink.isConnected) {
      const batch = monitors.splice(0, DOORS_PER_MESSAGE).map(monitor => monitor.report(clock.elapsed()));
      await uplink.request(
        'health:report',
        batch.flatMap(({ reports }) => reports),
      );
      for (const sent of batch) sent.acknowledge();
    }
  }

  function report(which: 'all' | 'news'): Promise<void> {
    return (sending = sending
      .then(() => send(which))
      .catch((err: unknown) => log.warn({ err }, 'Door health will be sent again at the next heartbeat')));
  }

  function lookIn(pause: number, controller: Controller, watch: Watch): void {
    // The jitter keeps the doors of one device from asking together.
    watch.timer = setTimeout(() => void look(controller, watch), pause * (0.8 + Math.random() * 0.2));
  }

  async function look(controller: Controller, watch: Watch): Promise<void> {
    delete watch.timer;
    const sighting = await controller.look();
    if (!watches.has(controller)) return;
    const wasPulsed = controller.pulses !== watch.pulsesSeen;
    watch.pulsesSeen = controller.pulses;
    watch.monitor.observe({ ...sighting, isReleased: sighting.isReleased || wasPulsed }, clock.elapsed());
    if (watch.monitor.hasNews) void report('news');
    lookIn(watch.monitor.pause, controller, watch);
  }

  function followDoors(): void {
    const wanted = new Set(isRunning ? doors.all().filter(({ door }) => door.driver !== SIMULATED) : []);
    for (const [controller, { timer }] of watches) {
      if (wanted.delete(controller)) continue;
      clearTimeout(timer);
      watches.delete(controller);
    }
    for (const controller of wanted) {
      const watch = { monitor: new DoorMonitor(controller.door.id, controller.door.settings), pulsesSeen: 0 };
      watches.set(controller, watch);
      lookIn(0, controller, watch);
    }
  }

  doors.onChange(followDoors);
  uplink.on('device:check', async ({ checkId, door }) => {
    const finding = await doors.check(door);
    await uplink.request('device:checked', { checkId, ...finding });
    // A door that was just put right need not wait out its pause. One with no timer is being looked at.
    for (const [controller, watch] of watches) {
      if (controller.door.id === door.id && watch.timer) {
        clearTimeout(watch.timer);
        lookIn(0, controller, watch);
      }
    }
  });

  return {
    start() {
      isRunning = true;
      followDoors();
    },
    onHeartbeat: () => report('all'),
    stop() {
      isRunning = false;
      followDoors();
    },
  };
};
