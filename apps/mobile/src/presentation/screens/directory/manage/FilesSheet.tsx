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
import { useGo } from '../../../navigation/types';
import { directoryTitle } from '../wording';

const lobbySheet = phrase('Lobby sheet to print', '可打印的大堂告示');

export function FilesSheet({ entries, onClose }: { entries: ServicePhone[]; onClose(): void }): ReactElement {
  const go = useGo();
  const name = useSay()(directoryTitle);
  const { run: offer } = useAction((fetchFile: () => Promise<Blob>, extension: string) =>
    fetchFile()
      .then(file => shareFile(file, `${name}.${extension}`))
      .finally(onClose),
  );
  const buildings = entries.length > 0 ? [null, ...new Set(entries.flatMap(entry => entry.buildings))] : [];
  return (
    <Sheet title={phrase('Import and print', '导入导出')} onClose={onClose}>
      <RowGroup>
        <Row
          icon="upload-file"
          title={phrase('Import a spreadsheet', '从表格导入')}
          onPress={() => {
            onClose();
            go.navigate('DirectoryImport');
          }}
        />
        {(['xlsx', 'csv'] as const).map(format => (
          <Row
            key={format}
            icon="download"
            title={
              format === 'csv'
                ? phrase('Export as CSV', '导出为 CSV')
                : phrase('Export for Excel', '导出为 Excel')
            }
            onPress={() => offer(() => call(api.export, { query: { format } }), format)}
          />
        ))}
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
