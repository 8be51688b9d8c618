import { deskApi, type DeskPerson } from '@smart-community/core/doors/desk';
import { UNLOCK_TIMEOUT } from '@smart-community/core/doors/outcomes';
import { phrase } from '@smart-community/core/phrase';
import { SECOND, toIso } from '@smart-community/core/time';
import { useState, type ReactElement } from 'react';
import { v4 as randomId } from 'uuid';
import { call } from '../../../data/api';
import { serverNow } from '../../../data/server-clock';
import { wordsFor } from '../../../domain/failure';
import { ActionButton } from '../../components/Buttons';
import { SearchBox } from '../../components/Inputs';
import { ListPage, noMatches } from '../../components/ListPage';
import { Row } from '../../components/Rows';
import { Sheet } from '../../components/Sheet';
import { Loaded, type MessageProps } from '../../components/States';
import { Callout } from '../../components/Tag';
import { Words } from '../../components/Words';
import type { Wording } from '../../hooks/appearance';
import { useList } from '../../hooks/replies';
import { useSettled } from '../../hooks/timing';
import { showToast } from '../../stores/feedback';
import { doorIcons } from '../doors/door-icons';
import { describePerson, personSearchLabel } from './person-words';

const beforeSearching: MessageProps = {
  icon: 'person-search',
  title: phrase('Who is at the door?', '请查找来人'),
  hint: phrase(
    'Find them, then choose the door. The log records that you opened it for them.',
    '找到此人后选择门禁，通行记录会注明由您代开。',
  ),
};

function DoorChoice({ person, onClose }: { person: DeskPerson; onClose(): void }): ReactElement {
  const doors = useList(deskApi.doorsFor, { params: { id: person.id }, all: true, stored: false });
  const [openingId, setOpeningId] = useState<string | null>(null);
  // Shown in the sheet, which would cover a toast.
  const [failure, setFailure] = useState<Wording | null>(null);
  async function open({ id, name }: { id: string; name: string }): Promise<void> {
    setOpeningId(id);
    setFailure(null);
    try {
      const body = { membershipId: person.id, requestId: randomId(), tappedAt: toIso(serverNow()) };
      await call(deskApi.assist, { params: { id }, body, timeout: UNLOCK_TIMEOUT + 2 * SECOND });
      showToast(phrase(`${name} is open for ${person.name}`, `已为 ${person.name} 打开${name}`));
      onClose();
    } catch (error) {
      setFailure(wordsFor(error));
      setOpeningId(null);
    }
  }
  return (
    <Sheet title={person.name} onClose={onClose}>
      <Words tone="quiet">{describePerson(person)}</Words>
      {failure && <Callout tone="bad" words={failure} />}
      <Loaded reply={doors}>
        {items =>
          items.map(door => (
            <ActionButton
              key={door.id}
              variant="tonal"
              icon={doorIcons[door.kind]}
              label={phrase(`Open ${door.name}`, `打开${door.name}`)}
              busy={openingId === door.id}
              disabled={openingId !== null && openingId !== door.id}
              onPress={() => open(door)}
            />
          ))
        }
      </Loaded>
      <Words size="small" tone="quiet">
        {phrase(
          'Only doors that admit this person are offered, and never a home.',
          '仅列出此人有权通行的门，入户门不能代开。',
        )}
      </Words>
    </Sheet>
  );
}

export default function AssistedEntryPage(): ReactElement {
  const [typed, setTyped] = useState('');
  const search = useSettled(typed.trim());
  const [chosen, choose] = useState<DeskPerson | null>(null);
  return (
    <>
      <ListPage
        title={phrase('Open for someone', '代开门')}
        list={useList(deskApi.findPeople, { query: { search } })}
        renderItem={person => (
          <Row
            icon="person"
            title={person.name}
            detail={describePerson(person)}
            onPress={() => choose(person)}
          />
        )}
        empty={search ? noMatches : beforeSearching}
      >
        <SearchBox label={personSearchLabel} value={typed} onChange={setTyped} />
      </ListPage>
      {chosen && <DoorChoice person={chosen} onClose={() => choose(null)} />}
    </>
  );
}
