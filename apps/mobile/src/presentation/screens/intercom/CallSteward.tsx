import { callApi } from '@smart-community/core/intercom/calls';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { v4 as randomId } from 'uuid';
import { call } from '../../../data/api';
import { useConnection } from '../../../data/connection';
import { ActionButton } from '../../components/Buttons';
import { useAction } from '../../hooks/action';

/** The call's screen opens by itself, once the call is among this phone's current ones. */
export default function CallSteward(): ReactElement {
  const isOnline = useConnection(connection => connection.isOnline);
  const ring = useAction(() => call(callApi.callSteward, { body: { requestId: randomId() } }));
  return (
    <ActionButton
      compact
      variant="tonal"
      icon="videocam"
      label={phrase('Video call', '视频通话')}
      disabled={!isOnline}
      busy={ring.isBusy}
      onPress={ring.run}
    />
  );
}
