import { phrase } from '@smart-community/core/phrase';
import type { ReactElement, ReactNode } from 'react';
import { useConnection } from '../../data/connection';
import { Stack } from './Layout';
import { Words } from './Words';

/** For what must never wait in a queue, such as a booking. Pass `disabled` on to the button. */
export function OnlineOnly({ children }: { children(disabled: boolean): ReactNode }): ReactElement {
  const isOnline = useConnection(connection => connection.isOnline);
  return (
    <Stack>
      {!isOnline && (
        <Words size="small" tone="caution" center>
          {phrase('This needs a connection.', '此操作需要联网。')}
        </Words>
      )}
      {children(!isOnline)}
    </Stack>
  );
}
