import type { AccessEvent } from '@smart-community/core/doors/api';
import { outcomes, type AccessResult } from '@smart-community/core/doors/outcomes';
import { joinPhrases, phrase, type Phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import type { IconName } from '../../components/Icon';
import { Row } from '../../components/Rows';
import type { Tone } from '../../constants/theme';
import { useCommunityTime } from '../../hooks/account';

const looks: Record<AccessResult, { label: Phrase; tone: Tone; icon: IconName }> = {
  ok: { label: phrase('Opened', '已开门'), tone: 'good', icon: 'lock-open' },
  denied: { label: phrase('Refused', '已拒绝'), tone: 'bad', icon: 'block' },
  fail: { label: phrase('Failed', '失败'), tone: 'caution', icon: 'error' },
};

export function EventRow({ event }: { event: AccessEvent }): ReactElement {
  const { icon, ...tag } = looks[event.result];
  const detail = joinPhrases([
    useCommunityTime().moment(event.at),
    event.result !== 'ok' && outcomes[event.reason].words,
  ]);
  return <Row icon={icon} tone={tag.tone} title={event.doorName} detail={detail} tag={tag} />;
}
