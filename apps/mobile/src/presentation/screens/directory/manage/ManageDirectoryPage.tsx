import { numberLabel, type ServicePhone } from '@smart-community/core/directory/entries';
import { directoryManageApi as api } from '@smart-community/core/directory/manage';
import { matcherFor } from '@smart-community/core/directory/search';
import { starterSet } from '@smart-community/core/directory/starter-set';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import { describeHours } from '@smart-community/core/weekly-hours';
import { useState, type ReactElement } from 'react';
import { call } from '../../../../data/api';
import { ActionButton, IconButton } from '../../../components/Buttons';
import { SearchBox } from '../../../components/Inputs';
import { Cluster } from '../../../components/Layout';
import { ListPage, noMatches } from '../../../components/ListPage';
import { Row } from '../../../components/Rows';
import { Callout } from '../../../components/Tag';
import { useAction } from '../../../hooks/action';
import { useGo } from '../../../navigation/types';
import { useEntries } from '../listings';
import { directoryTitle, iconOf, membersOnlyLabel, searchLabel } from '../wording';
import { FilesSheet } from './FilesSheet';
import { useReviewQueue } from './review-queue';

function StarterOffer({ entries }: { entries: ServicePhone[] }): ReactElement | null {
  const add = useAction(() => call(api.addStarters), { success: phrase('Added', '已添加') });
  const lacking = starterSet.filter(({ number }) => !entries.some(entry => entry.number === number));
  if (!lacking.some(({ emergency }) => emergency)) return null;
  const numbers = lacking.map(({ number }) => number);
  return (
    <Callout words={phrase(`Not listed yet: ${numbers.join(', ')}`, `尚未收录：${numbers.join('、')}`)}>
      <ActionButton
        compact
        label={phrase('Add the national numbers', '添加全国通用号码')}
        busy={add.isBusy}
        onPress={add.run}
      />
    </Callout>
  );
}

function MoveButtons({
  id,
  isFirst,
  isLast,
}: {
  id: string;
  isFirst: boolean;
  isLast: boolean;
}): ReactElement {
  const { run } = useAction((to: 'top' | 'up' | 'down') => call(api.move, { params: { id }, body: { to } }));
  return (
    <>
      <IconButton
        icon="vertical-align-top"
        label={phrase('Move to the top', '置顶')}
        disabled={isFirst}
        onPress={() => run('top')}
      />
      <IconButton
        icon="arrow-upward"
        label={phrase('Move up', '上移')}
        disabled={isFirst}
        onPress={() => run('up')}
      />
      <IconButton
        icon="arrow-downward"
        label={phrase('Move down', '下移')}
        disabled={isLast}
        onPress={() => run('down')}
      />
    </>
  );
}

export default function ManageDirectoryPage(): ReactElement {
  const go = useGo();
  const entries = useEntries();
  const all = entries.data ?? [];
  const toCheck = useReviewQueue().data?.length ?? 0;
  const [search, setSearch] = useState('');
  const [isOrdering, setOrdering] = useState(false);
  const [showsFiles, setShowsFiles] = useState(false);

  const renderEntry = (entry: ServicePhone): ReactElement =>
    isOrdering ? (
      <Row
        title={entry.label}
        end={<MoveButtons id={entry.id} isFirst={entry === all[0]} isLast={entry === all[all.length - 1]} />}
      />
    ) : (
      <Row
        icon={iconOf(entry)}
        tone={entry.emergency ? 'bad' : 'brand'}
        title={entry.label}
        detail={joinPhrases([
          numberLabel(entry),
          describeHours(entry.hours),
          entry.rota.length > 0 && phrase('duty rota', '有值班表'),
        ])}
        tag={entry.membersOnly && { label: membersOnlyLabel, tone: 'neutral' }}
        onPress={() => go.navigate('DirectoryEditor', { id: entry.id })}
      />
    );
  const empty = {
    icon: 'contact-phone',
    title: phrase('No numbers yet', '暂无服务电话'),
    hint: phrase(
      'Add the gatehouse and the office first, or import a spreadsheet.',
      '请先添加门岗和物业的电话，或从表格导入。',
    ),
  } as const;

  return (
    <ListPage
      title={directoryTitle}
      list={{ ...entries, data: entries.data?.filter(matcherFor(search)) }}
      renderItem={renderEntry}
      empty={search ? noMatches : empty}
      add={
        !isOrdering && {
          label: phrase('Add a number', '添加电话'),
          onPress: () => go.navigate('DirectoryEditor', {}),
        }
      }
    >
      {all.length > 0 && <SearchBox label={searchLabel} value={search} onChange={setSearch} />}
      <Cluster>
        {all.length > 0 && (
          <ActionButton
            compact
            variant="tonal"
            label={phrase('Preview', '预览')}
            onPress={() => go.navigate('DirectoryPreview')}
          />
        )}
        {all.length > 1 && (
          <ActionButton
            compact
            variant={isOrdering ? 'primary' : 'tonal'}
            label={isOrdering ? phrase('Done', '完成') : phrase('Reorder', '排序')}
            onPress={() => setOrdering(!isOrdering)}
          />
        )}
        <ActionButton
          compact
          variant="tonal"
          label={phrase('Import and print', '导入导出')}
          onPress={() => setShowsFiles(true)}
        />
      </Cluster>
      {toCheck > 0 && (
        <Callout
          tone="caution"
          icon="flag"
          words={phrase(`Reported or long unchecked: ${toCheck}`, `${toCheck} 条被反馈或长期未核对`)}
        >
          <ActionButton
            compact
            variant="outline"
            label={phrase('Check them', '去核对')}
            onPress={() => go.navigate('DirectoryReview')}
          />
        </Callout>
      )}
      {entries.data && !entries.hasMore && <StarterOffer entries={all} />}
      {showsFiles && <FilesSheet entries={all} onClose={() => setShowsFiles(false)} />}
    </ListPage>
  );
}
