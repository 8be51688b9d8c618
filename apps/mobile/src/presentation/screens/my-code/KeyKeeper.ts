import { HOUR, MINUTE } from '@smart-community/core/time';
import { useEffect } from 'react';
import { useConnection } from '../../../data/connection';
import { eraseKeyList, renewKeyList } from '../../../data/key-list';
import { registerPhoneKey } from '../../../data/phone-key';
import { useMay } from '../../hooks/account';

/** Registers this phone's key, and keeps a guard's list of everyone's, ahead of any loss of signal. */
export function KeyKeeper(): null {
  const isOnline = useConnection(connection => connection.isOnline);
  const checksCodes = useMay()('doors.assist');
  useEffect(() => {
    const catchUp = (): void =>
      void Promise.allSettled([registerPhoneKey(), checksCodes ? renewKeyList(HOUR) : eraseKeyList()]);
    catchUp();
    const timer = setInterval(catchUp, MINUTE);
    return () => clearInterval(timer);
  }, [isOnline, checksCodes]);
  return null;
}
