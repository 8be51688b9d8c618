import { guardianApi, type GuardianLink } from '@smart-community/core/care/guardians';
import { joinPhrases, phrase, type Phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { ListPage } from '../../components/ListPage';
import { Row } from '../../components/Rows';
import { useAccount, useCommunityTime } from '../../hooks/account';
import { useList } from '../../hooks/replies';
import { useGo } from '../../navigation/types';
import { useKeptFresh } from '../door-desk/keep-fresh';
import { AlertsButton, consentTag } from './parts';

function LinkRow({ link }: { link: GuardianLink }): ReactElement {
  const go = useGo();
  const { user } = useAccount();
  const { moment } = useCommunityTime();
  const { id, status, wardName, lastEvent, silenceHours: hours } = link;
  const isGuardian = link.guardianId === user.id;

  function detail(): Phrase {
    const ward = link.wardId === user.id ? phrase('you', '您') : phrase(wardName, wardName);
    if (!isGuardian) {
      return status === 'active'
        ? phrase(`Watches over ${ward.en}`, `正在守护${ward.zh}`)
        : phrase(`Asks to watch over ${ward.en}`, `请求守护${ward.zh}`);
    }
    const last = lastEvent
      ? joinPhrases([lastEvent.doorName, moment(lastEvent.at)])
      : status === 'active' && phrase('No access events yet', '暂无通行记录');
    return joinPhrases(
      [last, phrase(`Alert after ${hours} h without access`, `${hours} 小时无通行时提醒`)],
      '\n',
    );
  }

  return (
    <Row
      icon={isGuardian ? 'person' : 'visibility'}
      title={isGuardian ? wardName : link.guardianName}
      detail={detail()}
      tag={consentTag(link)}
      onPress={() => go.navigate('GuardianLink', { id })}
    />
  );
}

export default function GuardianshipPage(): ReactElement {
  const go = useGo();
  useKeptFresh(guardianApi.list);
  return (
    <ListPage
      title={phrase('Family Guardianship', '家人守护')}
      actions={<AlertsButton />}
      list={useList(guardianApi.list, { all: true })}
      renderItem={link => <LinkRow link={link} />}
      empty={{
        icon: 'family-restroom',
        title: phrase('Nobody is linked yet', '尚未关联家人'),
        hint: phrase(
          'With their consent, see when a relative last used a door, and hear if they go quiet.',
          '经家人同意后，可查看其最近的通行记录，长时间无通行时会收到提醒。',
        ),
      }}
      add={{ label: phrase('Watch over someone', '守护家人'), onPress: () => go.navigate('AskToWatch') }}
    />
  );
}
