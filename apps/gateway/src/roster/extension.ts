import { HEARTBEAT_INTERVAL } from '@smart-community/core/gateways/protocol';
import { DAY } from '@smart-community/core/time';
import type { Extension } from '../extensions';

/** Keeps the roster and the door clock current. */
export const rosterUpkeep: Extension = ({ uplink, roster, doorClock, serverTime, log }) => {
  let hasWholeCopy = false;
  let timer: NodeJS.Timeout | undefined;

  function noteContact(): void {
    // Being connected proves nothing until this connection has brought a whole copy.
    if (hasWholeCopy && Number.isFinite(serverTime.now())) roster.noteFacts({ contactAt: serverTime.now() });
  }

  function saveClock(): void {
    try {
      doorClock.save();
    } catch (err) {
      log.error({ err }, 'The gateway’s state cannot be written');
    }
  }

  uplink.onConnect(() => (hasWholeCopy = false));
  uplink.on('roster:change', async changes => {
    roster.apply(changes);
    if (changes.copy?.isLast) {
      hasWholeCopy = true;
      noteContact();
    }
    // If this is lost, the next connection's whole copy is confirmed instead.
    if (changes.confirm) await uplink.request('roster:confirm', changes.confirm).catch(() => {});
  });

  return {
    start: () => void (timer = setInterval(saveClock, HEARTBEAT_INTERVAL)),
    async onHeartbeat() {
      if (!Number.isFinite(serverTime.now())) return;
      const clockFault = doorClock.correct();
      saveClock();
      noteContact();
      roster.forgetPassesEndedBefore(doorClock.read().now - DAY);
      const lifetime = await uplink.request('roster:status', { clockFault });
      if (lifetime !== roster.fact('lifetime')) roster.noteFacts({ lifetime });
      noteContact();
    },
    stop() {
      clearInterval(timer);
      saveClock();
    },
  };
};
