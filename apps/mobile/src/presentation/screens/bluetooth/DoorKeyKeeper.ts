import { bluetoothApi } from '@smart-community/core/bluetooth/api';
import { doorApi } from '@smart-community/core/doors/api';
import { useEffect } from 'react';
import { refreshReplies } from '../../../data/cache';
import { doorKeys } from '../../../data/door-keys';
import { useList } from '../../hooks/replies';

/** Keeps the keys of the person's Bluetooth doors at hand, for when there is no server to ask. */
export function DoorKeyKeeper(): null {
  const doors = useList(doorApi.mine, { all: true }).data?.filter(({ bleId }) => bleId) ?? [];
  const keys = useList(bluetoothApi.doorKeys, { all: true, enabled: doors.length > 0 }).data;
  useEffect(() => keys?.forEach(({ doorId, publicKey }) => doorKeys.set(doorId, publicKey)), [keys]);

  // A door can be new to this person without its key being new.
  const lacking = keys && doors.filter(({ id }) => !keys.some(({ doorId }) => doorId === id));
  const lackingIds = lacking?.map(({ id }) => id).join();
  useEffect(() => {
    if (lackingIds) void refreshReplies([bluetoothApi.doorKeys.path]);
  }, [lackingIds]);
  return null;
}
