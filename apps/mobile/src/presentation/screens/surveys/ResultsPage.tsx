import { phrase } from '@smart-community/core/phrase';
import { surveyApi, type SurveyResults } from '@smart-community/core/surveys/api';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { call } from '../../../data/api';
import { AskFirstButton } from '../../components/AskFirstButton';
import { ActionButton, IconButton } from '../../components/Buttons';
import { Cluster, Panel, Stack } from '../../components/Layout';
import { Page } from '../../components/Page';
import { ShareBar } from '../../components/ShareBar';
import { Loaded } from '../../components/States';
import { Words } from '../../components/Words';
import { useReply } from '../../hooks/replies';
import { useGo, type Screens } from '../../navigation/types';
import { SurveyHeading } from './SurveyHeading';
import { hasClosed, typeNames } from './wording';

function Tally({ option, count, of }: { option: string; count: number; of: number }): ReactElement {
  return (
    <Stack gap="xs">
      <Cluster style={styles.apart}>
        <Words>{option}</Words>
        <Words
          size="small"
          weight="medium"
          tone="quiet"
        >{`${count} · ${of > 0 ? Math.round((100 * count) / of) : 0}%`}</Words>
      </Cluster>
      <ShareBar label={option} part={count} whole={of} />
    </Stack>
  );
}

function Results({ surveyId, submissions, questions }: SurveyResults & { surveyId: string }): ReactElement[] {
  const go = useGo();
  return questions.map(({ id, type, text, options, counts, texts }, index) => (
    <Panel key={id}>
      <Stack gap="xs">
        <Words role="heading" weight="bold">{`${index + 1}. ${text}`}</Words>
        <Words size="small" tone="quiet">
          {typeNames[type]}
        </Words>
      </Stack>
      {options.map((option, choice) => (
        <Tally key={option} option={option} count={counts[choice] ?? 0} of={submissions} />
      ))}
      {type === 'text' && (
        <ActionButton
          variant="tonal"
          label={phrase(`Read the answers (${texts})`, `查看回答（${texts}）`)}
          onPress={() => go.navigate('SurveyTexts', { id: surveyId, questionId: id, question: text })}
        />
      )}
    </Panel>
  ));
}

export default function ResultsPage({ id }: Screens['SurveyResults']): ReactElement {
  const go = useGo();
  const params = { id };
  const survey = useReply(surveyApi.get, { params }).data;
  const reply = useReply(surveyApi.results, { params });
  const count = reply.data?.submissions ?? 0;
  const edit = (): void => go.navigate('SurveyEditor', { survey, hasAnswers: count > 0 });
  return (
    <Page
      title={phrase('Results', '问卷结果')}
      reply={reply}
      actions={
        survey && reply.data && <IconButton icon="edit" label={phrase('Edit', '编辑')} onPress={edit} />
      }
    >
      {survey && (
        <SurveyHeading
          survey={survey}
          note={reply.data && phrase(`${count} submitted`, `${count} 人已提交`)}
        />
      )}
      <Loaded reply={reply}>{results => <Results surveyId={id} {...results} />}</Loaded>
      {survey && !hasClosed(survey.closesAt) && (
        <AskFirstButton
          label={phrase('Close the survey now', '立即截止')}
          question={phrase('Stop taking answers?', '停止收集回答？')}
          act={() => call(surveyApi.close, { params })}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ apart: { justifyContent: 'space-between' } });
