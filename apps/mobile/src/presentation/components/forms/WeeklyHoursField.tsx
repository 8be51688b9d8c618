import { phrase } from '@smart-community/core/phrase';
import { dayNames, week, type WeeklyHours } from '@smart-community/core/weekly-hours';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { corner, space } from '../../constants/theme';
import { useLayout, usePalette, useSay } from '../../hooks/appearance';
import { ActionButton, IconButton } from '../Buttons';
import { Cluster, Stack } from '../Layout';
import { Pills } from '../Pills';
import { Words } from '../Words';
import { CalendarBox } from './CalendarBox';
import { Labelled, type FieldProps } from './Fields';

type Span = WeeklyHours[number];

const MAX_SPANS = 21;
const dayOptions = week.map(value => ({ value, label: dayNames[value]! }));
const edges = { from: phrase('From', '开始'), to: phrase('Until', '结束') };

interface SpanEditorProps {
  span: Span;
  onChange(span: Span): void;
  onRemove(): void;
}

function SpanEditor({ span, onChange, onRemove }: SpanEditorProps): ReactElement {
  const { textScale } = useLayout();
  const toggle = (day: number): void =>
    onChange({ ...span, days: week.filter(other => span.days.includes(other) !== (other === day)) });
  return (
    <Stack style={[styles.span, { borderColor: usePalette().line }]}>
      <Pills options={dayOptions} value={span.days} onChange={toggle} />
      <Cluster>
        {(['from', 'to'] as const).map(edge => (
          <Stack key={edge} style={{ flexGrow: 1, flexBasis: 110 * textScale }}>
            <CalendarBox
              label={edges[edge]}
              mode="time"
              value={span[edge] === '24:00' ? '00:00' : span[edge]}
              onChange={time => onChange({ ...span, [edge]: time })}
            />
          </Stack>
        ))}
        <IconButton
          icon="delete-outline"
          label={phrase('Remove these hours', '删除此时段')}
          onPress={onRemove}
        />
      </Cluster>
      {span.to !== '' && span.to <= span.from && (
        <Words size="small" tone="quiet">
          {phrase('Ends the next day', '次日结束')}
        </Words>
      )}
    </Stack>
  );
}

/** Edits a `WeeklyHours` field. Without spans it holds `whenEmpty`. */
export function WeeklyHoursField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  whenEmpty = [],
}: FieldProps<Values> & { whenEmpty?: [] | null }): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  const say = useSay();
  const spans: WeeklyHours = field.value ?? [];
  const set = (next: WeeklyHours): void => field.onChange(next.length > 0 ? next : whenEmpty);
  const incomplete = phrase('Give each span its days and both times', '请为每个时段选择星期和起止时间');
  return (
    <Labelled
      label={label}
      hint={hint}
      error={fieldState.error && (fieldState.error.message ?? say(incomplete))}
    >
      {spans.map((span, index) => (
        <SpanEditor
          key={index}
          span={span}
          onChange={changed => set(spans.map(other => (other === span ? changed : other)))}
          onRemove={() => set(spans.filter(other => other !== span))}
        />
      ))}
      {spans.length < MAX_SPANS && (
        <ActionButton
          variant="tonal"
          icon="schedule"
          label={phrase('Add hours', '添加时段')}
          onPress={() => set([...spans, { days: [...week], from: '08:00', to: '18:00' }])}
        />
      )}
    </Labelled>
  );
}

const styles = StyleSheet.create({
  span: { borderWidth: 1, borderRadius: corner.md, padding: space.sm },
});
