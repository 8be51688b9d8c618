import { subjectApi, type CareSubject } from '@smart-community/core/care/subjects';
import { unitLabel } from '@smart-community/core/people/units';
import { joinPhrases, phrase, type Phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { ListPage } from '../../components/ListPage';
import { Row } from '../../components/Rows';
import { useList } from '../../hooks/replies';
import { useGo } from '../../navigation/types';
import OpenAlerts from './OpenAlerts';
import { AlertsButton, consentTag } from './parts';

function detailOf({ unit, deviceIds: { length }, silenceHours }: CareSubject): Phrase {
  const devices = phrase(`${length} ${length === 1 ? 'device' : 'devices'}`, `${length} 台设备`);
  return joinPhrases([unitLabel(unit), devices, silenceHours !== null && phrase('Door events', '通行提醒')]);
}

export default function SmartCarePage(): ReactElement {
  const go = useGo();
  return (
    <ListPage
      title={phrase('Smart Care', '智慧关怀')}
      actions={<AlertsButton />}
      list={useList(subjectApi.list)}
      renderItem={subject => (
        <Row
          icon="favorite"
          title={subject.name}
          detail={detailOf(subject)}
          tag={consentTag(subject)}
          onPress={() => go.navigate('CareSubject', { id: subject.id })}
        />
      )}
      empty={{
        icon: 'favorite',
        title: phrase('Nobody is enrolled yet', '尚未添加关怀对象'),
        hint: phrase(
          'Enrol an older person or a child, to hear from their emergency button, their motion sensor and the doors.',
          '添加老人或孩子后，可接收紧急按钮、人体感应器和门禁的警报。',
        ),
      }}
      add={{ label: phrase('Enrol someone', '添加关怀对象'), onPress: () => go.navigate('CareSubject', {}) }}
    >
      <OpenAlerts />
    </ListPage>
  );
}
