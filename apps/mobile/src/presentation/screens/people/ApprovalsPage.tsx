import { approvalApi, MAX_APPROVED_AT_ONCE, type Applicant } from '@smart-community/core/people/approvals';
import { roleName } from '@smart-community/core/people/memberships';
import { unitLabel } from '@smart-community/core/people/units';
import { joinPhrases, phrase, type Phrase } from '@smart-community/core/phrase';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { call } from '../../../data/api';
import { ActionButton, IconButton } from '../../components/Buttons';
import { SearchBox } from '../../components/Inputs';
import { Cluster } from '../../components/Layout';
import { ListPage, noMatches } from '../../components/ListPage';
import { Photo } from '../../components/Photo';
import { Row } from '../../components/Rows';
import { Callout } from '../../components/Tag';
import { useAction } from '../../hooks/action';
import { useList } from '../../hooks/replies';
import { useSettled } from '../../hooks/timing';
import { useGo } from '../../navigation/types';
import { showToast } from '../../stores/feedback';

const nobodyWaiting = {
  icon: 'task-alt',
  tone: 'good',
  title: phrase('Nobody is waiting', '没有待审核的申请'),
  hint: phrase('New applications appear here by themselves.', '新的申请会自动显示在这里。'),
} as const;

function describe(applicant: Applicant): Phrase {
  const { unit, livingThere, otherApplicants: others } = applicant;
  const names = livingThere.join(', ');
  return joinPhrases(
    [
      joinPhrases([unit && unitLabel(unit), roleName(applicant)]),
      names
        ? phrase(`Living there: ${names}`, `现住：${names}`)
        : phrase('Nobody lives there yet', '暂无住户'),
      others > 0 && phrase(`${others} more applied for this home`, `另有 ${others} 人申请该房屋`),
    ],
    '\n',
  );
}

export default function ApprovalsPage(): ReactElement {
  const go = useGo();
  const [search, setSearch] = useState('');
  const queue = useList(approvalApi.queue, { query: { search: useSettled(search) } });
  /** Null unless several are being chosen. */
  const [tickedIds, setTickedIds] = useState<string[] | null>(null);
  const [refusals, setRefusals] = useState('');
  const shown = queue.data ?? [];
  // Only those on screen count, so a search or a colleague's decision never leaves a hidden one ticked.
  const ticked = shown.filter(({ id }) => tickedIds?.includes(id)).slice(0, MAX_APPROVED_AT_ONCE);
  const ids = ticked.map(({ id }) => id);
  const occupied = ticked.filter(({ livingThere }) => livingThere.length > 0).length;
  const approval = phrase(`Approve ${ids.length}`, `通过 ${ids.length} 人`);
  const approve = useAction(() => call(approvalApi.approveMany, { body: { ids } }), {
    ask: {
      title: phrase(`Approve ${ids.length} at once?`, `一次通过 ${ids.length} 人？`),
      message: joinPhrases(
        [
          phrase('Their doors open straight away.', '通过后即可开门。'),
          occupied > 0 &&
            phrase(
              `${occupied} would join a home where people live.`,
              `其中 ${occupied} 人将加入已有住户的房屋。`,
            ),
        ],
        ' ',
      ),
      action: phrase('Approve', '通过'),
    },
    onDone({ approved, skipped }) {
      const nameOf = (id: string): string => ticked.find(applicant => applicant.id === id)?.name ?? '';
      if (approved > 0) showToast(phrase(`Approved ${approved}`, `已通过 ${approved} 人`));
      setRefusals(skipped.map(({ id, message }) => `${nameOf(id)}: ${message}`).join('\n'));
      setTickedIds(null);
    },
  });
  const toggle = (id: string): void =>
    setTickedIds(ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id]);

  return (
    <ListPage
      title={phrase('Approvals', '入住审核')}
      actions={
        tickedIds ? (
          <IconButton
            icon="close"
            label={phrase('Stop choosing', '退出多选')}
            onPress={() => setTickedIds(null)}
          />
        ) : (
          shown.length > 1 && (
            <IconButton
              icon="checklist"
              label={phrase('Choose several', '多选')}
              onPress={() => setTickedIds([])}
            />
          )
        )
      }
      list={queue}
      renderItem={applicant => (
        <Row
          title={applicant.name}
          detail={describe(applicant)}
          end={
            applicant.proofUrl && (
              <Photo
                url={applicant.proofUrl}
                label={phrase('Proof photo', '证明照片')}
                style={styles.proof}
              />
            )
          }
          {...(tickedIds && { role: 'checkbox', checked: ids.includes(applicant.id) })}
          onPress={() =>
            tickedIds ? toggle(applicant.id) : go.navigate('Application', { id: applicant.id })
          }
        />
      )}
      empty={search ? noMatches : nobodyWaiting}
      footer={
        tickedIds && (
          <Cluster>
            <ActionButton
              variant="quiet"
              label={phrase('Choose all shown', '全选已显示')}
              onPress={() => setTickedIds(shown.map(({ id }) => id))}
            />
            <ActionButton
              icon="check"
              label={approval}
              disabled={ids.length === 0}
              busy={approve.isBusy}
              onPress={approve.run}
              style={styles.fill}
            />
          </Cluster>
        )
      }
    >
      <SearchBox
        label={phrase('Name, phone or unit number', '姓名、手机号或房号')}
        value={search}
        onChange={setSearch}
      />
      {refusals ? (
        <Callout tone="caution" words={joinPhrases([phrase('Not approved:', '未通过：'), refusals], '\n')} />
      ) : null}
    </ListPage>
  );
}

const styles = StyleSheet.create({ proof: { width: 72, height: 54 }, fill: { flexGrow: 1 } });
