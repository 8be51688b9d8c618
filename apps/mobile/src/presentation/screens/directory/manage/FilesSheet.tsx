import type { ServicePhone } from '@smart-community/core/directory/entries';
import { directoryManageApi as api } from '@smart-community/core/directory/manage';
import { buildingLabel } from '@smart-community/core/people/units';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { call } from '../../../../data/api';
import { shareFile } from '../../../../infrastructure/share';
import { Row, RowGroup } from '../../../components/Rows';
import { Sheet } from '../../../components/Sheet';
import { useAction } from '../../../hooks/action';
import { useSay } from '../../../hooks/appearance';
import { directoryTitle } from '../wording';

const lobbySheet = phrase('Lobby sheet to print', '可打印的大堂告示');

export function FilesSheet({ entries, onClose }: { entries: ServicePhone[]; onClose(): void }): ReactElement {
  const name = useSay()(directoryTitle);
  const { run: offer } = useAction((fetchFile: () => Promise<Blob>, extension: string) =>
    fetchFile()
      .then(file => shareFile(file, `${name}.${extension}`))
      .finally(onClose),
  );
  const buildings = entries.length > 0 ? [null, ...new Set(entries.flatMap(entry => entry.buildings))] : [];
  return (
    <Sheet title={phrase('Print', '打印')} onClose={onClose}>
      <RowGroup>
        {buildings.map(building => (
          <Row
            key={building ?? ''}
            icon="print"
            title={joinPhrases([lobbySheet, building && buildingLabel(building)])}
            detail={building ? null : phrase('Leaves out members-only numbers', '不含仅住户可见的号码')}
            onPress={() => offer(() => call(api.lobbySheet, { query: { building } }), 'html')}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
