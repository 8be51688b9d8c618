import { templateRouteOf, type ImportRoute } from '@smart-community/core/imports/api';
import { phrase, type Phrase } from '@smart-community/core/phrase';
import type { ReactElement, ReactNode } from 'react';
import { call } from '../../../data/api';
import { shareFile } from '../../../infrastructure/share';
import { ActionButton } from '../../components/Buttons';
import { Panel } from '../../components/Layout';
import { Page } from '../../components/Page';
import { Row, RowGroup } from '../../components/Rows';
import { Message } from '../../components/States';
import { Callout } from '../../components/Tag';
import { useAction } from '../../hooks/action';
import { useSay } from '../../hooks/appearance';
import { useGo } from '../../navigation/types';
import { ImportCounts, ImportErrors, ImportPreview, ImportWait } from './ImportSummary';
import { useImport } from './use-import';

interface ImportFlowProps {
  route: ImportRoute;
  title: Phrase;
  /** Which columns the file needs. */
  hint: Phrase;
  /** Shown once the import is saved, such as the way to the next step. */
  children?: ReactNode;
}

/** A whole screen: template, file, preview or errors by row, progress and result. */
export function ImportFlow({ route, title, hint, children }: ImportFlowProps): ReactElement {
  const [go, say] = [useGo(), useSay()];
  const { state, progress, choose, save } = useImport(route);
  const template = useAction(async () => shareFile(await call(templateRouteOf(route)), `${say(title)}.xlsx`));
  const report = state.step === 'checked' ? state.report : null;
  const changes = report ? report.created + report.updated : 0;

  const footer = (
    <>
      {'failure' in state && state.failure && <Callout tone="bad" words={state.failure} />}
      {changes > 0 && (
        <ActionButton
          icon="check"
          label={phrase(`Import ${changes} ${changes === 1 ? 'row' : 'rows'}`, `导入 ${changes} 行`)}
          onPress={save}
        />
      )}
      {state.step === 'saved' ? (
        <ActionButton label={phrase('Done', '完成')} onPress={() => go.goBack()} />
      ) : (
        <ActionButton
          icon="upload-file"
          variant={changes > 0 ? 'quiet' : 'primary'}
          label={report ? phrase('Choose another file', '重新选择文件') : phrase('Choose a file', '选择文件')}
          disabled={state.step === 'checking' || state.step === 'saving'}
          onPress={choose}
        />
      )}
    </>
  );

  return (
    <Page title={title} footer={footer}>
      {state.step === 'choosing' ? (
        <>
          <Panel>
            <Message icon="table-view" title={phrase('From a spreadsheet', '从表格导入')} hint={hint} />
            <ActionButton
              variant="tonal"
              icon="download"
              label={phrase('Get the template', '下载模板')}
              busy={template.isBusy}
              onPress={template.run}
            />
          </Panel>
          <Callout
            words={phrase(
              'Your own xlsx or CSV file works too, with Chinese or English headings in any order. You see a preview first, and importing twice adds nothing twice.',
              '也可以直接使用现有的 xlsx 或 CSV 文件，中英文表头均可，顺序不限。导入前会先预览，重复导入不会产生重复数据。',
            )}
          />
        </>
      ) : (
        <RowGroup>
          <Row icon="description" title={state.file.name} />
        </RowGroup>
      )}
      {(state.step === 'checking' || state.step === 'saving') && <ImportWait progress={progress} />}
      {report && report.errors.length > 0 && <ImportErrors report={report} />}
      {report && report.errors.length === 0 && (
        <>
          {changes === 0 && (
            <Callout words={phrase('This file has nothing new to import.', '该文件没有需要导入的新内容。')} />
          )}
          <ImportPreview report={report} />
        </>
      )}
      {state.step === 'saved' && (
        <>
          <Message icon="task-alt" tone="good" title={phrase('Imported', '导入完成')} />
          <ImportCounts report={state.report} />
          {children}
        </>
      )}
    </Page>
  );
}
