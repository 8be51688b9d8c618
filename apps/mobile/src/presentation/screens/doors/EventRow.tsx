import type { AccessEvent } from '@smart-community/core/doors/api';
import { methodNames, nameless, resultNames } from '@smart-community/core/doors/desk';
import { outcomes, type AccessResult } from '@smart-community/core/doors/outcomes';
import { joinPhrases, phrase, type Phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import type { IconName } from '../../components/Icon';
import { Row } from '../../components/Rows';
import type { Tone } from '../../constants/theme';
import { useAccount, useCommunityTime } from '../../hooks/account';

const looks: Record<AccessResult, { tone: Tone; icon: IconName }> = {
  ok: { tone: 'good', icon: 'lock-open' },
  denied: { tone: 'bad', icon: 'block' },
  fail: { tone: 'caution', icon: 'error' },
};

function whoOf({ passId, visitorName, userName, openedFor }: AccessEvent): Phrase {
  if (passId) return joinPhrases([phrase('Visitor', '访客'), visitorName], ' ');
  if (userName === null) return phrase('Unknown person', '未知人员');
  const actor = joinPhrases([userName || nameless]);
  if (openedFor === null) return actor;
  const helped = joinPhrases([openedFor || nameless]);
  return phrase(`${actor.en} for ${helped.en}`, `${actor.zh} 为 ${helped.zh} 代开`);
}

/** Outside the staff log, a person's own attempts need no name. */
export function EventRow({ event, inLog }: { event: AccessEvent; inLog?: boolean }): ReactElement {
  const { icon, tone } = looks[event.result];
  const isOwn = event.userId === useAccount().user.id && event.openedFor === null;
  const how = joinPhrases([
    useCommunityTime().moment(event.at),
    methodNames[event.method],
    event.result !== 'ok' && outcomes[event.reason].words,
  ]);
  return (
    <Row
      icon={icon}
      tone={tone}
      title={event.doorName}
      detail={joinPhrases([(inLog || !isOwn) && whoOf(event), how], '\n')}
      tag={{ label: resultNames[event.result], tone }}
    />
  );
}
