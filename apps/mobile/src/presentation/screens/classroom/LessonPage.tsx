import { courseApi, type Course } from '@smart-community/core/classroom/api';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { call } from '../../../data/api';
import { ActionButton } from '../../components/Buttons';
import { Toggle } from '../../components/Inputs';
import { Panel, Stack } from '../../components/Layout';
import { Page } from '../../components/Page';
import { Loaded, Message } from '../../components/States';
import { Words } from '../../components/Words';
import { useAction } from '../../hooks/action';
import { useReply } from '../../hooks/replies';
import { useGo, type Screens } from '../../navigation/types';
import { LessonPlayer } from './LessonPlayer';
import { lengthLabel, lessonLabel } from './wording';

function Lesson({
  course: { id, lessons, doneLessons },
  lessonId,
}: {
  course: Course;
  lessonId: string;
}): ReactElement {
  const go = useGo();
  const mark = useAction((done: boolean) =>
    call(courseApi.setProgress, { params: { id, lessonId }, body: { done } }),
  );
  const position = lessons.findIndex(lesson => lesson.id === lessonId);
  const [lesson, next] = [lessons[position], lessons[position + 1]];
  if (!lesson) {
    return (
      <Message
        icon="school"
        title={phrase('This lesson was removed', '该课已被删除')}
        hint={phrase('Go back to see the others.', '请返回查看其他课时。')}
      />
    );
  }
  return (
    <>
      <LessonPlayer
        key={lesson.videoUrl}
        courseId={id}
        lessonId={lessonId}
        title={lesson.title}
        onEnded={() => void mark.run(true)}
      />
      <Panel>
        <Stack gap="xs">
          <Words role="heading" size="title" weight="bold">
            {lesson.title}
          </Words>
          <Words size="small" tone="quiet">
            {joinPhrases([lessonLabel(position + 1), lengthLabel(lesson.minutes)])}
          </Words>
        </Stack>
        <Toggle
          label={phrase('Finished', '已学完')}
          detail={phrase('Turns on when the video ends', '视频播放完毕后自动标记')}
          value={doneLessons.includes(position)}
          onChange={mark.run}
        />
      </Panel>
      {next && (
        <ActionButton
          variant="tonal"
          icon="skip-next"
          label={phrase('Next lesson', '下一课')}
          onPress={() => go.replace('Lesson', { id, lessonId: next.id })}
        />
      )}
    </>
  );
}

export default function LessonPage({ id, lessonId }: Screens['Lesson']): ReactElement {
  const reply = useReply(courseApi.get, { params: { id } });
  return (
    <Page title={reply.data?.title ?? phrase('Course', '课程')} reply={reply}>
      <Loaded reply={reply}>{course => <Lesson key={lessonId} course={course} lessonId={lessonId} />}</Loaded>
    </Page>
  );
}
