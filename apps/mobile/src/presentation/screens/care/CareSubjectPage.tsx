import { ESCALATION_MINUTES } from '@smart-community/core/care/alerts';
import {
  subjectApi,
  subjectInput,
  type CareDevice,
  type CareSubject,
  type Relative,
} from '@smart-community/core/care/subjects';
import { unitLabel } from '@smart-community/core/people/units';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { call } from '../../../data/api';
import { AskFirstButton } from '../../components/AskFirstButton';
import { ChoiceField, DraftNote, SubmitButton } from '../../components/forms/Fields';
import { FormPage } from '../../components/forms/FormPage';
import { Panel } from '../../components/Layout';
import { Page } from '../../components/Page';
import { Loaded } from '../../components/States';
import { Callout } from '../../components/Tag';
import { useApiForm } from '../../hooks/form';
import { useList } from '../../hooks/replies';
import { useGo, type Screens } from '../../navigation/types';
import { ConsentPanel, EndedPage } from './parts';
import { SubjectFields, type SubjectValues } from './SubjectFields';

const title = phrase('Smart Care', '智慧关怀');
const terms = phrase(
  `The household and any guardians are alerted to an emergency call, or to a long time without movement or access. Staff are told of a call that nobody acknowledges in ${ESCALATION_MINUTES} minutes, or when there is nobody else to tell. It can be turned off at any time.`,
  `紧急求助、长时间无活动或无通行时，同住家人和守护人会收到警报。求助 ${ESCALATION_MINUTES} 分钟内无人确认，或没有其他人可通知时，将通知物业。可随时关闭。`,
);

function devicesFor(person: Relative | undefined, subjectId?: string): CareDevice[] {
  return person?.devices.filter(device => device.subjectId === null || device.subjectId === subjectId) ?? [];
}

/** A draft may name a device that has gone since, or one in another person's home. */
function withOnly(devices: CareDevice[], values: SubjectValues): SubjectValues {
  return { ...values, deviceIds: values.deviceIds?.filter(id => devices.some(device => device.id === id)) };
}

function Enrolment({ people }: { people: Relative[] }): ReactElement {
  const go = useGo();
  const personOf = (membershipId: string): Relative | undefined =>
    people.find(({ id }) => id === membershipId);
  const form = useApiForm<SubjectValues, unknown>({
    schema: subjectInput,
    defaults: { deviceIds: [], noMotionHours: '12', silenceHours: '24' },
    draft: 'care-subject.new',
    send: (values, requestId) =>
      call(subjectApi.create, {
        body: { ...withOnly(devicesFor(personOf(values.membershipId)), values), requestId },
      }),
    onDone: () => go.goBack(),
  });
  const person = personOf(useWatch({ control: form.control, name: 'membershipId' }));
  const hasHomes = new Set(people.map(({ unitId }) => unitId)).size > 1;
  const label = person?.mayConsent
    ? phrase('Agree and start', '同意并开始')
    : phrase('Ask for their consent', '请求对方同意');
  return (
    <FormPage title={phrase('Enrol someone', '添加关怀对象')} form={form} submitLabel={label}>
      <Panel>
        <ChoiceField
          form={form}
          name="membershipId"
          label={phrase('Who', '关怀谁')}
          hint={phrase(
            'Someone who is not listed must first join your household, or be linked in Guardianship.',
            '未列出的家人需先加入您的家庭，或在“家人守护”中关联。',
          )}
          options={people.map(({ id, name, unit }) => ({
            value: id,
            label: joinPhrases([name, hasHomes && unitLabel(unit)]),
          }))}
        />
      </Panel>
      {person && <SubjectFields form={form} devices={devicesFor(person)} />}
      <Callout words={terms} />
    </FormPage>
  );
}

function Settings({ subject, person }: { subject: CareSubject; person: Relative }): ReactElement {
  const go = useGo();
  const { id, name, deviceIds, noMotionHours, silenceHours } = subject;
  const params = { id };
  const devices = devicesFor(person, id);
  const form = useApiForm<SubjectValues, unknown>({
    schema: subjectInput,
    defaults: { membershipId: person.id, deviceIds, noMotionHours, silenceHours },
    draft: `care-subject.${id}`,
    send: values => call(subjectApi.update, { params, body: withOnly(devices, values) }),
    success: phrase('Saved', '已保存'),
    onDone: () => go.goBack(),
  });
  const isAsked = subject.status === 'pending' && subject.mayConsent;
  const ending = isAsked ? phrase('Decline', '拒绝') : phrase('Turn off Smart Care', '关闭智慧关怀');
  return (
    <Page
      title={name}
      footer={
        <SubmitButton form={form} variant={isAsked ? 'tonal' : 'primary'} label={phrase('Save', '保存')} />
      }
    >
      <DraftNote form={form} />
      <ConsentPanel consent={subject} terms={terms} agree={() => call(subjectApi.accept, { params })} />
      <SubjectFields form={form} devices={devices} />
      <AskFirstButton
        label={ending}
        question={phrase(`${ending.en}?`, `${ending.zh}？`)}
        consequence={phrase(
          'Past alerts are deleted, and the others are told.',
          '历史警报将被删除，其他家人会收到通知。',
        )}
        act={() => call(subjectApi.end, { params })}
        onDone={() => go.goBack()}
      />
    </Page>
  );
}

export default function CareSubjectPage({ id }: Screens['CareSubject']): ReactElement {
  const subjects = useList(subjectApi.list);
  const relatives = useList(subjectApi.relatives);
  if (!subjects.data || !relatives.data) {
    return (
      <Page title={title}>
        <Loaded<unknown> reply={subjects.data ? relatives : subjects}>{() => null}</Loaded>
      </Page>
    );
  }
  const isFor = (person: Relative, { userId, unitId }: CareSubject): boolean =>
    person.userId === userId && person.unitId === unitId;
  const enrolled = subjects.data;
  if (!id)
    return (
      <Enrolment people={relatives.data.filter(person => !enrolled.some(each => isFor(person, each)))} />
    );
  const subject = enrolled.find(each => each.id === id);
  const person = subject && relatives.data.find(each => isFor(each, subject));
  return subject && person ? <Settings {...{ subject, person }} /> : <EndedPage title={title} />;
}
