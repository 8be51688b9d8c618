import { deskApi, type OpeningGround } from '@smart-community/core/doors/desk';
import { joinPhrases, phrase, type Phrase } from '@smart-community/core/phrase';
import { useState, type ReactElement } from 'react';
import { SearchBox } from '../../components/Inputs';
import { ListPage, noMatches } from '../../components/ListPage';
import { Row } from '../../components/Rows';
import type { MessageProps } from '../../components/States';
import { Callout } from '../../components/Tag';
import { useList } from '../../hooks/replies';
import { useSettled } from '../../hooks/timing';
import { describePerson, personSearchLabel } from './person-words';

const grounds: Record<OpeningGround, Phrase> = {
  member: phrase('The door admits every member', '此门对所有成员开放'),
  unit: phrase('The door lists their home', '此门授权了其房屋'),
  building: phrase('The door lists their building', '此门授权了其楼栋'),
  entrance: phrase('The door lists their entrance', '此门授权了其单元'),
  staff: phrase('Staff open all but occupied homes', '员工可开已入住房屋以外的门'),
};

const nobody: MessageProps = {
  icon: 'person-off',
  title: phrase('Nobody can open it', '无人可开此门'),
  hint: phrase('A manager can change whom it admits.', '物业经理可修改此门的授权范围。'),
};

export default function DoorOpenersPage({ id, name }: { id: string; name: string }): ReactElement {
  const [typed, setTyped] = useState('');
  const search = useSettled(typed.trim());
  return (
    <ListPage
      title={phrase(`Who can open ${name}`, `谁能开${name}`)}
      list={useList(deskApi.openers, { params: { id }, query: { search }, stored: false })}
      renderItem={person => (
        <Row
          icon={person.title ? 'badge' : 'person'}
          title={person.name}
          detail={joinPhrases([describePerson(person), grounds[person.ground]], '\n')}
        />
      )}
      empty={search ? noMatches : nobody}
    >
      <SearchBox label={personSearchLabel} value={typed} onChange={setTyped} />
      <Callout
        words={phrase(
          'Residents here can also give visitors a pass. Opening hours, if the door has any, still apply.',
          '以下住户还可为访客发放通行证。如此门设有开放时段，仍受其限制。',
        )}
      />
    </ListPage>
  );
}
