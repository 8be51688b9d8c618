import { listLimits, type EntryInput } from '@smart-community/core/directory/manage';
import { isPersonal } from '@smart-community/core/directory/numbers';
import { phrase, type Phrase } from '@smart-community/core/phrase';
import type { ReactElement, ReactNode } from 'react';
import { useFieldArray, useWatch, type FieldArray } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../../../components/Buttons';
import { CalendarField } from '../../../components/forms/CalendarField';
import { Labelled, TextField, ToggleField } from '../../../components/forms/Fields';
import { WeeklyHoursField } from '../../../components/forms/WeeklyHoursField';
import { Toggle } from '../../../components/Inputs';
import { Stack } from '../../../components/Layout';
import { corner, space } from '../../../constants/theme';
import { useCommunityTime } from '../../../hooks/account';
import { usePalette } from '../../../hooks/appearance';
import type { Form } from '../../../hooks/form';
import { membersOnlyLabel } from '../wording';

interface Props {
  form: Form<EntryInput>;
}

/** A number with its extension. Typing a mobile number turns members-only on, which staff can undo. */
export function NumberFields({
  form,
  at,
}: Props & { at: '' | `${'otherNumbers' | 'rota'}.${number}.` }): ReactElement {
  const typed = useWatch({ control: form.control, name: `${at}number` });
  function type(number: string): void {
    if (isPersonal(number) && !isPersonal(typed ?? '')) form.setValue(`${at}membersOnly`, true);
    form.setValue(`${at}number`, number, { shouldValidate: form.formState.isSubmitted });
  }
  return (
    <>
      <TextField
        form={form}
        name={`${at}number`}
        label={phrase('Number', '号码')}
        inputMode="tel"
        onChangeText={type}
      />
      <TextField
        form={form}
        name={`${at}extension`}
        label={phrase('Extension (optional)', '分机（选填）')}
        inputMode="numeric"
      />
      <ToggleField
        form={form}
        name={`${at}membersOnly`}
        label={membersOnlyLabel}
        hint={phrase('Hidden from applicants and the lobby sheet', '待审核住户和大堂告示上不显示')}
      />
    </>
  );
}

interface RepeatedProps<Name extends keyof typeof listLimits> extends Props {
  name: Name;
  label: Phrase;
  hint?: Phrase;
  add: Phrase;
  blank: FieldArray<EntryInput, Name>;
  children(index: number): ReactNode;
}

function Repeated<Name extends keyof typeof listLimits>({
  form,
  name,
  add,
  blank,
  children,
  ...words
}: RepeatedProps<Name>): ReactElement {
  const { fields, append, remove } = useFieldArray({ control: form.control, name });
  const { line } = usePalette();
  return (
    <Labelled {...words}>
      {fields.map(({ id }, index) => (
        <Stack key={id} style={[styles.item, { borderColor: line }]}>
          {children(index)}
          <ActionButton
            variant="quiet"
            icon="delete-outline"
            label={phrase('Remove', '删除')}
            onPress={() => remove(index)}
          />
        </Stack>
      ))}
      {fields.length < listLimits[name] && (
        <ActionButton
          variant="tonal"
          icon="add"
          label={add}
          onPress={() => append(blank, { shouldFocus: false })}
        />
      )}
    </Labelled>
  );
}

const blankLine = { name: '', number: '', extension: '', membersOnly: false };

export function OtherNumberFields({ form }: Props): ReactElement {
  return (
    <Repeated
      form={form}
      name="otherNumbers"
      label={phrase('Further numbers', '其他号码')}
      add={phrase('Add another number', '添加号码')}
      blank={blankLine}
    >
      {index => (
        <>
          <TextField
            form={form}
            name={`otherNumbers.${index}.name`}
            label={phrase('What it is for', '用途')}
          />
          <NumberFields form={form} at={`otherNumbers.${index}.`} />
        </>
      )}
    </Repeated>
  );
}

export function RotaFields({ form }: Props): ReactElement {
  return (
    <Repeated
      form={form}
      name="rota"
      label={phrase('Duty rota', '值班表')}
      hint={phrase(
        'During a shift, a call goes to that person instead of the main number.',
        '值班时段内，来电会拨给值班人而不是主号码。',
      )}
      add={phrase('Add a shift', '添加班次')}
      blank={{ ...blankLine, hours: [{ days: [1, 2, 3, 4, 5], from: '20:00', to: '08:00' }] }}
    >
      {index => (
        <>
          <TextField form={form} name={`rota.${index}.name`} label={phrase('Who is on duty', '值班人')} />
          <NumberFields form={form} at={`rota.${index}.`} />
          <WeeklyHoursField form={form} name={`rota.${index}.hours`} label={phrase('Shift', '值班时段')} />
        </>
      )}
    </Repeated>
  );
}

function HolidayHours({ form, index }: Props & { index: number }): ReactElement {
  const at = `holidays.${index}` as const;
  const isClosed = useWatch({ control: form.control, name: `${at}.from` }) === null;
  function setClosed(closed: boolean): void {
    form.setValue(`${at}.from`, closed ? null : '09:00');
    form.setValue(`${at}.to`, closed ? null : '12:00');
  }
  return (
    <>
      <Toggle label={phrase('Closed all day', '全天休息')} value={isClosed} onChange={setClosed} />
      {!isClosed && (
        <CalendarField form={form} name={`${at}.from`} mode="time" label={phrase('From', '开始')} />
      )}
      {!isClosed && (
        <CalendarField form={form} name={`${at}.to`} mode="time" label={phrase('Until', '结束')} />
      )}
    </>
  );
}

export function HolidayFields({ form }: Props): ReactElement {
  const today = useCommunityTime().today();
  return (
    <Repeated
      form={form}
      name="holidays"
      label={phrase('Holidays and special days', '节假日与调休')}
      add={phrase('Add a holiday', '添加节假日')}
      blank={{ first: today, last: today, from: null, to: null }}
    >
      {index => (
        <>
          <CalendarField
            form={form}
            name={`holidays.${index}.first`}
            mode="date"
            label={phrase('First day', '开始日期')}
          />
          <CalendarField
            form={form}
            name={`holidays.${index}.last`}
            mode="date"
            label={phrase('Last day', '结束日期')}
          />
          <HolidayHours form={form} index={index} />
        </>
      )}
    </Repeated>
  );
}

const styles = StyleSheet.create({ item: { borderWidth: 1, borderRadius: corner.md, padding: space.sm } });
