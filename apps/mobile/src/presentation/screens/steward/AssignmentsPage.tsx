import { numberLabel } from '@smart-community/core/directory/entries';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import { assignmentApi, coverageOf } from '@smart-community/core/steward/assignments';
import type { ReactElement } from 'react';
import { ListPage } from '../../components/ListPage';
import { Row } from '../../components/Rows';
import { useList } from '../../hooks/replies';
import { useGo } from '../../navigation/types';

export default function AssignmentsPage(): ReactElement {
  const go = useGo();
  return (
    <ListPage
      title={phrase('Stewards', '管家分配')}
      list={useList(assignmentApi.list)}
      renderItem={assignment => (
        <Row
          icon={assignment.unit ? 'door-front' : 'apartment'}
          title={coverageOf(assignment)}
          detail={joinPhrases([
            assignment.staffName,
            assignment.phone ? numberLabel(assignment.phone) : phrase('No number shown', '未公布号码'),
          ])}
          onPress={() => go.navigate('AssignSteward', { assignment })}
        />
      )}
      empty={{
        icon: 'support-agent',
        title: phrase('No stewards yet', '尚未分配管家'),
        hint: phrase(
          'Give each building, or a single unit, one of the staff.',
          '请为楼栋或单套房屋指派一名员工。',
        ),
      }}
      add={{ label: phrase('Assign a steward', '指派管家'), onPress: () => go.navigate('AssignSteward', {}) }}
    />
  );
}
