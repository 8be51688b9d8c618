import { phrase } from '@smart-community/core/phrase';
import { MAX_ANSWER_LENGTH, type Answers, type Question } from '@smart-community/core/surveys/questions';
import type { ReactElement } from 'react';
import { TextBox } from '../../components/Inputs';
import { Stack } from '../../components/Layout';
import { Row, RowGroup } from '../../components/Rows';
import { Words } from '../../components/Words';

type Answer = Answers[string];

const prompts = {
  single: phrase('Choose one', '单选'),
  multi: phrase('Choose any that apply', '多选'),
  text: phrase('Optional', '选填'),
};

interface QuestionCardProps {
  question: Question;
  ordinal: number;
  answer: Answer | undefined;
  error?: string | undefined;
  /** Left out once the answer can no longer change. */
  onChange?(answer: Answer): void;
}

export function QuestionCard({
  question: { type, text, options },
  ordinal,
  answer = '',
  error,
  onChange,
}: QuestionCardProps): ReactElement {
  const picks = answer === '' ? [] : [answer].flat();
  const toggled = (option: string): string[] =>
    options.filter(other => picks.includes(other) !== (other === option));
  return (
    <Stack>
      <Stack gap="xs">
        <Words role="heading" weight="bold">{`${ordinal}. ${text}`}</Words>
        {onChange && (
          <Words size="small" {...(error ? { tone: 'bad', role: 'alert' } : { tone: 'quiet' })}>
            {error ?? prompts[type]}
          </Words>
        )}
      </Stack>
      {!onChange ? (
        <RowGroup>
          {picks.length > 0 ? (
            picks.map(pick => <Row key={pick} title={pick} />)
          ) : (
            <Row title={phrase('No answer', '未作答')} />
          )}
        </RowGroup>
      ) : type === 'text' ? (
        <TextBox
          multiline
          label={text}
          maxLength={MAX_ANSWER_LENGTH}
          value={String(answer)}
          onChangeText={onChange}
        />
      ) : (
        <RowGroup>
          {options.map(option => (
            <Row
              key={option}
              title={option}
              role={type === 'multi' ? 'checkbox' : 'radio'}
              checked={picks.includes(option)}
              onPress={() => onChange(type === 'multi' ? toggled(option) : option)}
            />
          ))}
        </RowGroup>
      )}
    </Stack>
  );
}
