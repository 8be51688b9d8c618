import { numberLabel, reportReasonNames } from '@smart-community/core/directory/entries';
import { directoryManageApi } from '@smart-community/core/directory/manage';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { call } from '../../../../data/api';
import { ActionButton } from '../../../components/Buttons';
import { Cluster, Panel } from '../../../components/Layout';
import { ListPage } from '../../../components/ListPage';
import { Callout } from '../../../components/Tag';
import { Words } from '../../../components/Words';
import { useCommunityTime } from '../../../hooks/account';
import { useAction } from '../../../hooks/action';
import { useGo } from '../../../navigation/types';
import { callNumber } from '../calls';
import { useReviewQueue, type Review } from './review-queue';

function ReviewCard({ id, entry, reports }: Review): ReactElement {
  const go = useGo();
  const { moment } = useCommunityTime();
  const check = useAction(() => call(directoryManageApi.check, { params: { id } }), {
    success: phrase('Marked as checked', '已标记为核对无误'),
  });
  return (
    <Panel gap="sm">
      <Words role="heading" size="lead" weight="medium">
        {entry.label}
      </Words>
      <Words size="small" tone="quiet">
        {joinPhrases([
          numberLabel(entry),
          joinPhrases([phrase('last checked', '上次核对'), moment(entry.checkedAt)], ' '),
        ])}
      </Words>
      {reports.map(({ id: key, reason, reporter, createdAt, note }) => (
        <Callout
          key={key}
          tone="caution"
          icon="flag"
          words={joinPhrases(
            [joinPhrases([reportReasonNames[reason], reporter, moment(createdAt)]), note],
            '\n',
          )}
        />
      ))}
      <Cluster>
        <ActionButton
          compact
          label={phrase('Correct it', '更正')}
          onPress={() => go.navigate('DirectoryEditor', { id })}
        />
        <ActionButton
          compact
          variant="tonal"
          label={phrase('It is right', '核对无误')}
          busy={check.isBusy}
          onPress={check.run}
        />
        <ActionButton
          compact
          variant="quiet"
          icon="call"
          label={phrase('Try it', '试拨')}
          onPress={() => callNumber(entry)}
        />
      </Cluster>
    </Panel>
  );
}

export default function ReviewPage(): ReactElement {
  return (
    <ListPage
      title={phrase('Numbers to check', '待核对的电话')}
      list={useReviewQueue()}
      layout="cards"
      renderItem={review => <ReviewCard {...review} />}
      empty={{
        icon: 'fact-check',
        tone: 'good',
        title: phrase('Nothing to check', '没有待核对的电话'),
        hint: phrase(
          'Numbers that residents report, or that go 180 days unchecked, appear here.',
          '住户反馈有误或 180 天未核对的电话会显示在这里。',
        ),
      }}
    />
  );
}
