import type { ImportProgress, ImportReport } from '@smart-community/core/imports/api';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Grid, Panel, Section } from '../../components/Layout';
import { Row, RowGroup } from '../../components/Rows';
import { Spinner } from '../../components/States';
import { Callout } from '../../components/Tag';
import { Words } from '../../components/Words';
import { corner } from '../../constants/theme';
import { usePalette, useSay } from '../../hooks/appearance';

const countNames = {
  created: phrase('New', '新增'),
  updated: phrase('Changed', '更新'),
  unchanged: phrase('Unchanged', '不变'),
};

export function ImportCounts({ report }: { report: ImportReport }): ReactElement {
  return (
    <Grid cellWidth={96} maxColumns={3}>
      {(['created', 'updated', 'unchanged'] as const).map(count => (
        <Panel key={count} gap="xs">
          <Words size="headline" weight="bold" center>
            {String(report[count])}
          </Words>
          <Words size="small" tone="quiet" center>
            {countNames[count]}
          </Words>
        </Panel>
      ))}
    </Grid>
  );
}

export function ImportPreview({ report }: { report: ImportReport }): ReactElement {
  const { rows = [], used = [], ignored = [] } = report.preview ?? {};
  return (
    <>
      <ImportCounts report={report} />
      {rows.length > 0 && (
        <Section title={phrase('The first rows, as read', '前几行的读取结果')}>
          <RowGroup>
            {rows.map((row, index) => (
              <Row key={index} title={row} />
            ))}
          </RowGroup>
        </Section>
      )}
      <RowGroup>
        <Row icon="view-column" title={phrase('Columns read', '已读取的列')} detail={used.join(', ')} />
        {ignored.length > 0 && (
          <Row
            icon="visibility-off"
            tone="caution"
            title={phrase('Columns ignored', '已忽略的列')}
            detail={ignored.join(', ')}
          />
        )}
      </RowGroup>
    </>
  );
}

export function ImportErrors({ report: { errors, moreErrors = 0 } }: { report: ImportReport }): ReactElement {
  const count = errors.length + moreErrors;
  return (
    <>
      <Callout
        tone="bad"
        words={phrase(
          `Nothing was imported. Correct ${count === 1 ? 'this row' : `these ${count} rows`}, save the file and choose it again.`,
          `未导入任何内容。请改正以下 ${count} 行，保存后重新选择文件。`,
        )}
      />
      <RowGroup>
        {errors.map(({ row, message }, index) => (
          <Row key={index} title={phrase(`Row ${row}`, `第 ${row} 行`)} detail={message} />
        ))}
        {moreErrors > 0 && <Row title={phrase(`And ${moreErrors} more`, `另有 ${moreErrors} 行`)} />}
      </RowGroup>
    </>
  );
}

export function ImportWait({ progress }: { progress: ImportProgress | null }): ReactElement {
  const { line, tones } = usePalette();
  const say = useSay();
  if (!progress) return <Spinner />;
  const { step, done, total } = progress;
  const label =
    step === 'checking'
      ? phrase(`Checking row ${done} of ${total}`, `正在检查第 ${done} 行，共 ${total} 行`)
      : phrase(`Saving row ${done} of ${total}`, `正在保存第 ${done} 行，共 ${total} 行`);
  const percent = Math.round((100 * done) / total);
  return (
    <Panel gap="sm">
      <Words>{label}</Words>
      <View
        role="progressbar"
        aria-label={say(label)}
        aria-valuenow={percent}
        style={[styles.bar, { backgroundColor: line }]}
      >
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: tones.brand.ink }]} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: corner.round } });
