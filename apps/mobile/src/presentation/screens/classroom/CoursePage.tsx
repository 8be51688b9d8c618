import { courseApi, type Course } from '@smart-community/core/classroom/api';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/Buttons';
import { Panel } from '../../components/Layout';
import { Page } from '../../components/Page';
import { Row, RowGroup } from '../../components/Rows';
import { ShareBar } from '../../components/ShareBar';
import { Loaded } from '../../components/States';
import { Words } from '../../components/Words';
import { useMay } from '../../hooks/account';
import { useReply } from '../../hooks/replies';
import { useGo, type Screens } from '../../navigation/types';
import { doneTag, lengthLabel, lessonLabel, progressLabel } from './wording';

function Outline({ id, title, lessons, doneLessons }: Course): ReactElement {
  const go = useGo();
  return (
    <>
      <Panel gap="sm">
        <Words role="heading" size="title" weight="bold">
          {title}
        </Words>
        <ShareBar label={phrase('Progress', '学习进度')} part={doneLessons.length} whole={lessons.length} />
        <Words size="small" tone="quiet">
          {progressLabel(doneLessons.length, lessons.length)}
        </Words>
      </Panel>
      <RowGroup>
        {lessons.map((lesson, position) => (
          <Row
            key={lesson.id}
            icon="play-arrow"
            title={lesson.title}
            detail={joinPhrases([lessonLabel(position + 1), lengthLabel(lesson.minutes)])}
            tag={doneLessons.includes(position) && doneTag}
            onPress={() => go.navigate('Lesson', { id, lessonId: lesson.id })}
          />
        ))}
      </RowGroup>
    </>
  );
}

export default function CoursePage({ id }: Screens['Course']): ReactElement {
  const go = useGo();
  const mayEdit = useMay()(courseApi.update.access);
  const reply = useReply(courseApi.get, { params: { id } });
  const edit = (): void => go.navigate('CourseEditor', { course: reply.data });
  return (
    <Page
      title={phrase('Course', '课程')}
      reply={reply}
      actions={
        mayEdit && reply.data && <IconButton icon="edit" label={phrase('Edit', '编辑')} onPress={edit} />
      }
    >
      <Loaded reply={reply}>{course => <Outline {...course} />}</Loaded>
    </Page>
  );
}
