import type { ReactElement } from 'react';
import { Frame } from '../../components/Page';
import { DirectoryList } from './DirectoryList';
import { useEntries, useMyBuildings } from './listings';
import { directoryTitle } from './wording';

export default function DirectoryPage(): ReactElement {
  const entries = useEntries();
  return (
    <Frame title={directoryTitle} reply={entries}>
      <DirectoryList reply={entries} buildings={useMyBuildings()} />
    </Frame>
  );
}
