import { joinPhrases, type Phrase } from '@smart-community/core/phrase';
import type { Survey } from '@smart-community/core/surveys/api';
import type { ReactElement } from 'react';
import { Stack } from '../../components/Layout';
import { Words } from '../../components/Words';
import { useClosingLabel } from './wording';

export function SurveyHeading({ survey, note }: { survey: Survey; note?: Phrase }): ReactElement {
  const closingLabel = useClosingLabel();
  return (
    <Stack gap="xs">
      <Words role="heading" size="title" weight="bold">
        {survey.title}
      </Words>
      <Words size="small" tone="quiet">
        {joinPhrases([closingLabel(survey.closesAt), note])}
      </Words>
    </Stack>
  );
}
