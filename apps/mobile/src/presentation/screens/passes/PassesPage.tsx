import { passApi } from '@smart-community/core/passes/api';
import { passStatusNames, type PassStatus } from '@smart-community/core/passes/status';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import { SECOND } from '@smart-community/core/time';
import { useState, type ReactElement } from 'react';
import { ActionButton } from '../../components/Buttons';
import { ListPage } from '../../components/ListPage';
import { optionsOf, Pills } from '../../components/Pills';
import { Row } from '../../components/Rows';
import { useCommunityTime } from '../../hooks/account';
import { useList } from '../../hooks/replies';
import { useNow } from '../../hooks/timing';
import { useGo } from '../../navigation/types';
import { statusAt, statusTag, validityOf } from './pass-state';

const filters = optionsOf({ all: phrase('All', '全部'), ...passStatusNames });

export default function PassesPage(): ReactElement {
  const go = useGo();
  const time = useCommunityTime();
  const now = useNow(5 * SECOND);
  const [filter, setFilter] = useState<PassStatus | 'all'>('all');
  const list = useList(passApi.list, { query: filter === 'all' ? {} : { status: filter } });
  return (
    <ListPage
      title={phrase('Visitors', '访客')}
      list={list}
      renderItem={pass => {
        const tag = statusTag(statusAt(pass, now));
        const arrival =
          pass.firstUsedAt && joinPhrases([phrase('Arrived', '到达'), time.moment(pass.firstUsedAt)], ' ');
        return (
          <Row
            icon={pass.plate ? 'directions-car' : 'person'}
            tone={tag.tone}
            title={pass.visitorName}
            detail={joinPhrases([arrival || validityOf(pass, time), pass.plate], '\n')}
            tag={tag}
            onPress={() => go.navigate('Pass', { id: pass.id })}
          />
        );
      }}
      empty={
        filter === 'all'
          ? {
              icon: 'person-add',
              title: phrase('No visitors yet', '还没有访客'),
              hint: phrase(
                'Invite a guest or a courier. They get a code for the doors, and need no app.',
                '邀请亲友或快递员，对方凭码开门，无需安装应用。',
              ),
            }
          : {
              icon: 'filter-list-off',
              title: phrase('No such passes', '没有此类通行证'),
              hint: phrase('Choose All to see the others.', '选择“全部”查看其他通行证。'),
            }
      }
      footer={
        <ActionButton
          icon="person-add"
          label={phrase('Invite a visitor', '邀请访客')}
          onPress={() => go.navigate('InviteVisitor')}
        />
      }
    >
      <Pills options={filters} value={filter} onChange={setFilter} />
    </ListPage>
  );
}
