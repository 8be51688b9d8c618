import { profileApi } from '@smart-community/core/accounts/profile';
import { membershipApi } from '@smart-community/core/people/memberships';
import { surveyApi } from '@smart-community/core/surveys/api';
import { DAY, toIso } from '@smart-community/core/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { useWorld } from '../../../../testing/use-world';

const world = useWorld();
const questions = [
  { id: 'park', type: 'single', text: 'More parking?', options: ['Yes', 'No'] },
  { id: 'when', type: 'multi', text: 'When?', options: ['Morning', 'Noon', 'Night'] },
  { id: 'why', type: 'text', text: 'Why?' },
];
const good = { park: 'Yes', when: ['Night'], why: 'It is full' };
const open = (admin, more = {}) =>
  admin.call(surveyApi.create, {
    body: { title: 'Parking', questions, closesAt: toIso(world.now() + DAY), ...more },
  });
const submit = (person, params, answers: object = good, requestId?: string) =>
  person.call(surveyApi.submit, { params, body: { answers, requestId } });
const titlesOf = async (person, state) =>
  (await person.call(surveyApi.list, { query: { state } })).items.map(({ title }) => title);
const textsOf = async (admin, { id }) =>
  (await admin.call(surveyApi.texts, { params: { id, questionId: 'why' } })).items.map(({ text }) => text);

test('acceptance check 9: of racing submissions one counts, and only its own retry is answered', async () => {
  const {
    admin,
    residents: [one],
  } = await world.estate();
  const params = await open(admin);
  const tries = await Promise.allSettled(
    Array.from({ length: 20 }, (_, index) => submit(one, params, good, `try ${index}`)),
  );
  expect(tries.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  const winner = `try ${tries.findIndex(({ status }) => status === 'fulfilled')}`;
  expect(await submit(one, params, { ...good, park: 'No' }, winner)).toEqual({
    surveyId: params.id,
    userId: one.userId,
    answers: good,
  });
  await expect(submit(one, params)).rejects.toMatchObject({ status: 409, code: 'already_answered' });
  expect((await one.call(surveyApi.list)).items).toMatchObject([{ answered: true }]);
  expect((await admin.call(surveyApi.results, { params })).submissions).toBe(1);
});

test('answers stop at closesAt or when staff close it, and start again if they extend it', async () => {
  const {
    admin,
    residents: [one],
  } = await world.estate();
  await expect(open(admin, { closesAt: toIso(world.now() - 1) })).rejects.toThrow('in the future');
  const late = await open(admin, { title: 'Late', closesAt: toIso(world.now() + 3 * DAY) });
  const soon = await open(admin, { title: 'Soon' });
  expect(await titlesOf(one, 'open')).toEqual(['Soon', 'Late']);
  await world.advance(DAY);
  await admin.call(surveyApi.close, { params: late });
  for (const params of [soon, late])
    await expect(submit(one, params)).rejects.toMatchObject({ code: 'survey_closed' });
  expect([await titlesOf(one, 'open'), await titlesOf(one, 'closed')]).toEqual([[], ['Late', 'Soon']]);
  await admin.call(surveyApi.update, { params: soon, body: { ...soon, closesAt: late.closesAt } });
  expect((await submit(one, soon)).answers).toEqual(good);
});

test.each([
  [{ park: undefined }, 'Choose one option'],
  [{ park: 'Maybe' }, 'Choose one option'],
  [{ park: ['Yes', 'No'] }, 'Choose one option'],
  [{ when: [] }, 'Choose one or more'],
  [{ when: ['Noon', 'Noon'] }, 'Choose one or more'],
  [{ why: ['Yes'] }, 'Answer in words'],
  [{ why: 'x'.repeat(1001) }, 'answers.why'],
  [{ other: 'Yes' }, 'questions have changed'],
])('wrong answer %# is refused, and does not use up the submission', async (wrong, cause) => {
  const {
    admin,
    residents: [one],
  } = await world.estate({ units: 1 });
  const params = await open(admin);
  await expect(submit(one, params, { ...good, ...wrong })).rejects.toThrow(cause);
  expect((await submit(one, params, { ...good, why: ' ' })).answers).toEqual({
    park: 'Yes',
    when: ['Night'],
  });
});

test('a survey needs questions with distinct ids and options, and a submission needs an answer', async () => {
  const {
    admin,
    residents: [one],
  } = await world.estate();
  const [single, , text] = questions;
  await expect(open(admin, { questions: [] })).rejects.toThrow('questions: This is required');
  await expect(open(admin, { questions: [single, single] })).rejects.toThrow('same id');
  await expect(open(admin, { questions: [{ ...single, options: ['Yes'] }] })).rejects.toThrow('at least two');
  await expect(open(admin, { questions: [{ ...single, options: ['Yes', ' Yes'] }] })).rejects.toThrow(
    'are the same',
  );
  await expect(submit(one, await open(admin, { questions: [text] }), {})).rejects.toThrow(
    'at least one question',
  );
});

test('the results are the sum of the submissions', async () => {
  const { admin, residents } = await world.estate({ units: 25 });
  const params = await open(admin);
  const [park, when] = questions.map(({ options }) => options);
  const answer = fc.record({
    park: fc.constantFrom(...park),
    when: fc.shuffledSubarray(when, { minLength: 1 }),
    why: fc.constantFrom('', '车位太少', '<b>No</b>'),
  });
  const given = fc.sample(answer, { seed: 7, numRuns: residents.length });
  await Promise.all(residents.map((person, index) => submit(person, params, given[index])));
  const texts = given.map(({ why }) => why).filter(Boolean);
  expect(await admin.call(surveyApi.results, { params })).toMatchObject({
    submissions: 25,
    questions: [
      { counts: park.map(option => given.filter(one => one.park === option).length) },
      { counts: when.map(option => given.filter(one => one.when.includes(option)).length) },
      { texts: texts.length },
    ],
  });
  expect((await textsOf(admin, params)).sort()).toEqual(texts.sort());
});

test('an answer to a question since reworded is refused, and the first answer fixes the questions', async () => {
  const {
    admin,
    residents: [one],
  } = await world.estate();
  const worded = (text: string) => [{ type: 'single' as const, text, options: ['Yes', 'No'] }];
  const params = await open(admin, { questions: worded('Keep the pool?') });
  const edit = (text: string, title = 'Pool') =>
    admin.call(surveyApi.update, { params, body: { ...params, title, questions: worded(text) } });
  const [{ id }] = (await edit('Close the pool?')).questions;
  await expect(submit(one, params, { [params.questions[0].id]: 'Yes' })).rejects.toMatchObject({
    code: 'survey_changed',
  });
  await submit(one, params, { [id]: 'No' });
  await expect(edit('Keep the pool?')).rejects.toMatchObject({ code: 'questions_fixed' });
  expect(await edit('Close the pool?', 'The pool')).toMatchObject({ title: 'The pool', questions: [{ id }] });
  await admin.call(surveyApi.remove, { params });
  expect(await titlesOf(one, 'open')).toEqual([]);
});

test('a retried create makes one survey, which residents answer and only its editors count', async () => {
  const [{ admin, residents }, elsewhere] = [await world.estate(), await world.estate()];
  const [params] = await Promise.all([1, 2].map(() => open(admin, { requestId: 'once' })));
  expect(await titlesOf(admin, 'open')).toEqual(['Parking']);
  await expect(submit(admin, params)).rejects.toMatchObject({ code: 'not_resident' });
  expect((await residents[0].fetch(surveyApi.results, { params })).status).toBe(403);
  await expect(submit(elsewhere.residents[0], params)).rejects.toMatchObject({ status: 404 });
  await expect(textsOf(elsewhere.admin, params)).rejects.toMatchObject({ status: 404 });
  for (const route of [surveyApi.get, surveyApi.results, surveyApi.close, surveyApi.remove])
    expect((await elsewhere.admin.fetch(route, { params })).status).toBe(404);
});

test('the next household sees nothing of the last one’s answers, which go with their account', async () => {
  const estate = await world.estate();
  const {
    admin,
    residents: [leaver],
  } = estate;
  const params = await open(admin);
  await submit(leaver, params);
  await admin.call(membershipApi.remove, { params: { id: leaver.membershipId } });
  const next = await world.member(estate, { role: 'resident', unitId: leaver.unitId });
  expect(await next.call(surveyApi.get, { params })).toMatchObject({ answered: false, answers: null });
  expect(await textsOf(admin, params)).toEqual(['It is full']);
  await leaver.call(profileApi.deleteAccount);
  expect(await textsOf(admin, params)).toEqual([]);
  expect(await admin.call(surveyApi.results, { params })).toMatchObject({
    submissions: 0,
    questions: [{ counts: [0, 0] }, {}, {}],
  });
});
