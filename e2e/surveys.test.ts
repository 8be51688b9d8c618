import { surveyApi } from '@smart-community/core/surveys/api';
import { DAY, toIso } from '@smart-community/core/time';
import { expect, test } from 'vitest';
import { usePhones } from './use-phones';

const { world, openPhone } = usePhones();

test('acceptance check 9: a resident submits an open survey, and submitting again is blocked', async () => {
  const {
    admin,
    residents: [resident],
  } = await world.estate();
  const [office, home] = [await openPhone({ as: admin }), await openPhone({ as: resident })];
  await office.tap('Manage', 'Surveys', 'New survey');
  await office.fill({ Title: 'Parking', 'Question 1: Wording': 'More bays?', 'Question 1: Options': 'Yes' });
  await office.tap('Publish');
  await office.sees('Give at least two options');
  await office.fill({ 'Question 1: Options': 'Yes\nNo\n' });
  await office.missing('Give at least two options');
  await office.tap('Add a question', 'Text');
  await office.fill({ 'Question 2: Wording': 'Why?' });
  await office.tap('Add a question', 'Multiple choice');
  await office.fill({ 'Question 3: Wording': 'When?', 'Question 3: Options': 'Morning\nNoon\nNight' });
  await office.tap('Question 3: Move up', 'Publish', 'Parking');
  await office.sees('0 submitted');

  await home.tap('Surveys', 'Parking');
  await home.sees('2. When?');
  await home.tap('Yes', 'Submit');
  await home.sees('Choose one or more options');
  await home.tap('Night', 'Noon', 'Morning', 'Noon');
  await home.fill({ 'Why?': '车位太少' });
  await home.tap('Submit');
  await home.sees('You have answered this survey');
  await home.tap('Back', /^Parking.*Submitted$/);
  await home.sees('车位太少');
  expect(await home.control('Submit').count()).toBe(0);
  const [params] = (await resident.call(surveyApi.list)).items;
  const { answers } = await resident.call(surveyApi.get, { params });
  await expect(resident.call(surveyApi.submit, { params, body: { answers } })).rejects.toMatchObject({
    code: 'already_answered',
  });

  await office.sees('1 submitted');
  const bars = await office.page
    .getByRole('progressbar')
    .evaluateAll(all => all.map(bar => `${bar.ariaLabel} ${bar.ariaValueNow}`));
  expect(bars).toEqual(['Yes 1', 'No 0', 'Morning 1', 'Noon 0', 'Night 1']);
  await office.tap('Read the answers (1)');
  await office.sees('车位太少');
  await office.tap('Back', 'Close the survey now');
  await office.sees('Stop taking answers?');
  await office.tap('Close the survey now');
  await office.sees(/^Closed:/);
  await office.tap('Edit');
  await office.sees('the questions cannot change');
  await office.fill({ Title: 'Bays' });
  await office.tap('Save');
  await home.sees(/^Bays$/);
});

test('answers given offline stay as a draft, and are sent later', async () => {
  const {
    admin,
    residents: [resident],
  } = await world.estate();
  const questions = [{ id: '1', type: 'single', text: 'Clean?', options: ['Yes', 'No'] }];
  const params = await admin.call(surveyApi.create, {
    body: { title: 'Stairs', questions, closesAt: toIso(world.now() + DAY) },
  });
  const phone = await openPhone({ as: resident });
  await phone.tap('Surveys', 'Stairs', 'Submit');
  await phone.sees('Choose one option');
  await phone.loseSignal();
  await phone.tap('No', 'Submit');
  await phone.sees('No connection to the server');
  await phone.page.unrouteAll();
  await phone.page.reload();
  await phone.tap('Surveys', 'Stairs');
  await phone.sees('This is your unsent draft');
  await phone.tap('Submit');
  await phone.sees('You have answered this survey');
  expect((await resident.call(surveyApi.get, { params })).answers).toEqual({ 1: 'No' });
});
