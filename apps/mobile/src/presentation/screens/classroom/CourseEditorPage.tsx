import { courseApi, courseInput, MAX_LESSONS } from '@smart-community/core/classroom/api';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { call } from '../../../data/api';
import { AskFirstButton } from '../../components/AskFirstButton';
import { DraftNote, SubmitButton, TextField } from '../../components/forms/Fields';
import { PanelsField } from '../../components/forms/PanelsField';
import { Panel } from '../../components/Layout';
import { Page } from '../../components/Page';
import { Callout } from '../../components/Tag';
import { useApiForm } from '../../hooks/form';
import { useGo, type Screens } from '../../navigation/types';
import { lessonLabel } from './wording';

const blankLesson = { title: '', videoUrl: '', minutes: '' };
const VIDEO_HINT = phrase(
  'The file itself, best as MP4, and not a page that shows it',
  '视频文件本身的地址（建议 MP4），而非播放页面',
);

export default function CourseEditorPage({ course }: Screens['CourseEditor']): ReactElement {
  const go = useGo();
  const params = { id: course?.id ?? 'new' };
  const form = useApiForm({
    schema: courseInput,
    defaults: { title: course?.title ?? '', lessons: course?.lessons ?? [blankLesson] },
    draft: `course.${params.id}`,
    send: (body, requestId) =>
      course
        ? call(courseApi.update, { params, body })
        : call(courseApi.create, { body: { ...body, requestId } }),
    success: course ? phrase('Saved', '已保存') : phrase('Published', '已发布'),
    onDone: () => go.goBack(),
  });
  const { errors } = useFormState({ control: form.control });
  return (
    <Page
      title={course ? phrase('Edit the course', '编辑课程') : phrase('New course', '新建课程')}
      footer={
        <>
          {errors.lessons && (
            <Callout tone="bad" words={phrase('Check the lessons marked above.', '请检查上方标出的课时。')} />
          )}
          <SubmitButton form={form} label={course ? phrase('Save', '保存') : phrase('Publish', '发布')} />
        </>
      }
    >
      <DraftNote form={form} />
      <Panel>
        <TextField form={form} name="title" label={phrase('Course title', '课程名称')} />
      </Panel>
      <PanelsField
        form={form}
        name="lessons"
        titleOf={lessonLabel}
        addLabel={phrase('Add a lesson', '添加课时')}
        blank={blankLesson}
        max={MAX_LESSONS}
      >
        {({ textField }) => (
          <>
            {textField('title', phrase('Title', '标题'))}
            {textField('videoUrl', phrase('Video address', '视频地址'), {
              hint: VIDEO_HINT,
              inputMode: 'url',
              autoCapitalize: 'none',
              autoCorrect: false,
            })}
            {textField('minutes', phrase('Minutes', '时长（分钟）'), { inputMode: 'numeric' })}
          </>
        )}
      </PanelsField>
      {course && (
        <AskFirstButton
          label={phrase('Delete the course', '删除课程')}
          question={phrase('Delete this course?', '删除该课程？')}
          consequence={phrase('Everyone’s progress in it is deleted too.', '所有人的学习进度将一并删除。')}
          act={() => call(courseApi.remove, { params })}
          onDone={() => go.pop(2)}
        />
      )}
    </Page>
  );
}
