import type { Pass } from '@smart-community/core/passes/api';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { Callout } from '../../components/Tag';

/** A door hears of a pass, and of its revocation, only while it is online. */
export function OfflineDoorsNote({
  doors,
  isRevoked,
}: {
  doors: Pass['doors'];
  isRevoked?: boolean;
}): ReactElement | null {
  const names = doors.filter(({ online }) => !online).map(({ name }) => name);
  if (names.length === 0) return null;
  const subject = `${names.join(', ')} ${names.length > 1 ? 'are' : 'is'} offline`;
  const words = isRevoked
    ? phrase(
        `${subject}, and may still accept this pass until back online.`,
        `${names.join('、')}当前离线，恢复联网前可能仍会接受此通行证。`,
      )
    : phrase(
        `${subject}, and may refuse this pass until back online.`,
        `${names.join('、')}当前离线，恢复联网前可能无法识别此通行证。`,
      );
  return <Callout tone="caution" icon="cloud-off" words={words} />;
}
