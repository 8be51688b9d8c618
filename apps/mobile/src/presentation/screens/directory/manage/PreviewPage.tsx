import { publicViewOf } from '@smart-community/core/directory/public-view';
import { phrase } from '@smart-community/core/phrase';
import { useMemo, useState, type ReactElement } from 'react';
import { Frame } from '../../../components/Page';
import { optionsOf, Pills } from '../../../components/Pills';
import { DirectoryList } from '../DirectoryList';
import { useEntries } from '../listings';

const viewers = { member: phrase('A resident', '住户'), pending: phrase('Awaiting approval', '待审核住户') };
const anyBuilding: string[] = [];

export default function PreviewPage(): ReactElement {
  const entries = useEntries();
  const [viewer, setViewer] = useState<keyof typeof viewers>('member');
  const data = useMemo(
    () => (viewer === 'member' ? entries.data : entries.data && [...publicViewOf(entries.data).values()]),
    [viewer, entries.data],
  );
  return (
    <Frame
      title={phrase('What residents see', '住户看到的样子')}
      reply={entries}
      footer={<Pills options={optionsOf(viewers)} value={viewer} onChange={setViewer} />}
    >
      <DirectoryList reply={{ ...entries, data }} buildings={anyBuilding} />
    </Frame>
  );
}
