import { courseApi } from '@smart-community/core/classroom/api';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { ListPage } from '../../components/ListPage';
import { Row } from '../../components/Rows';
import { useMay } from '../../hooks/account';
import { useList } from '../../hooks/replies';
import { useGo } from '../../navigation/types';
import { doneTag, lengthLabel, progressLabel } from './wording';

export default function CoursesPage(): ReactElement {
  const go = useGo();
  const mayEdit = useMay()(courseApi.create.access);
  return (
    <ListPage
      title={phrase('Classroom', '在线课堂')}
      list={useList(courseApi.list)}
      renderItem={({ id, title, lessonCount, doneCount, minutes }) => (
        <Row
          icon="school"
          tone="caution"
          title={title}
          detail={joinPhrases([progressLabel(doneCount, lessonCount), lengthLabel(minutes)])}
          tag={doneCount === lessonCount && doneTag}
          onPress={() => go.navigate('Course', { id })}
        />
      )}
      empty={{
        icon: 'school',
        title: phrase('No courses yet', '暂无课程'),
        hint: mayEdit
          ? phrase('Add the first one with the + button.', '点击 + 添加第一门课程。')
          : phrase('Courses from the office will appear here.', '物业发布的课程会显示在这里。'),
      }}
      add={
        mayEdit && { label: phrase('New course', '新建课程'), onPress: () => go.navigate('CourseEditor', {}) }
      }
    />
  );
}
