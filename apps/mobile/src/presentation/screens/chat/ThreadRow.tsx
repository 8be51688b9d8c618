import type { Thread } from '@smart-community/core/chat/api';
import { unitLabel } from '@smart-community/core/people/units';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { Row } from '../../components/Rows';
import { useCommunityTime } from '../../hooks/account';
import { useGo } from '../../navigation/types';

export function ThreadRow({ id, otherName, unit, unread, last }: Thread): ReactElement {
  const go = useGo();
  const { moment } = useCommunityTime();
  return (
    <Row
      icon="chat"
      tone={unread > 0 ? 'brand' : 'neutral'}
      title={otherName}
      detail={joinPhrases(
        [last?.text.replace(/\s+/g, ' '), joinPhrases([unitLabel(unit), last && moment(last.at)])],
        '\n',
      )}
      tag={unread > 0 && { label: phrase(`${unread} unread`, `${unread} 条未读`), tone: 'bad' }}
      onPress={() => go.navigate('Chat', { id })}
    />
  );
}
