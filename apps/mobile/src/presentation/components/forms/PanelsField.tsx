import { joinPhrases, phrase, type Phrase } from '@smart-community/core/phrase';
import type { ReactElement, ReactNode } from 'react';
import { get, useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { ActionButton, IconButton } from '../Buttons';
import { TextBox, type TextBoxProps } from '../Inputs';
import { Panel, Stack } from '../Layout';
import { Words } from '../Words';
import { Labelled, type FieldProps } from './Fields';

export interface PanelItem<Item> {
  item: Item;
  change(changes: Partial<Item>): void;
  /** A labelled text box for one of the item's keys, with its error. */
  textField(
    key: keyof Item & string,
    label: Phrase,
    more?: Partial<TextBoxProps> & { hint?: Phrase },
  ): ReactElement;
}

interface PanelsFieldProps<Values extends FieldValues, Item> extends Pick<
  FieldProps<Values>,
  'form' | 'name'
> {
  /** Such as "Question 2". */
  titleOf(ordinal: number): Phrase;
  addLabel: Phrase;
  blank: Item;
  max: number;
  children(panel: PanelItem<Item>): ReactNode;
}

/** An ordered list of one or more small forms, each on a panel. */
export function PanelsField<Values extends FieldValues, Item extends object>({
  form,
  name,
  titleOf,
  addLabel,
  blank,
  max,
  children,
}: PanelsFieldProps<Values, Item>): ReactElement {
  const { field, formState } = useController({ control: form.control, name });
  const items: Item[] = field.value;

  function panelOf(item: Item, index: number): ReactElement {
    const title = titleOf(index + 1);
    const others = items.filter((_, at) => at !== index);
    const put = (value: Item, at: number): void =>
      field.onChange([...others.slice(0, at), value, ...others.slice(at)]);
    const change = (changes: Partial<Item>): void => put({ ...item, ...changes }, index);
    const about = (words: Phrase): Phrase => joinPhrases([title, words], ': ');
    const textField: PanelItem<Item>['textField'] = (key, label, { hint, ...input } = {}) => {
      const error: string | undefined = get(formState.errors, `${name}.${index}.${key}.message`);
      return (
        <Labelled {...{ label, hint, error }}>
          <TextBox
            {...input}
            label={about(label)}
            value={String(item[key])}
            isInvalid={Boolean(error)}
            onChangeText={typed => change({ [key]: typed } as Partial<Item>)}
          />
        </Labelled>
      );
    };
    return (
      <Panel key={index}>
        <View style={styles.heading}>
          <Words role="heading" weight="bold" style={styles.title}>
            {title}
          </Words>
          <IconButton
            icon="arrow-upward"
            label={about(phrase('Move up', '上移'))}
            disabled={index === 0}
            onPress={() => put(item, index - 1)}
          />
          <IconButton
            icon="delete-outline"
            label={about(phrase('Remove', '移除'))}
            disabled={items.length === 1}
            onPress={() => field.onChange(others)}
          />
        </View>
        {children({ item, change, textField })}
      </Panel>
    );
  }

  return (
    <Stack gap="md">
      {items.map(panelOf)}
      {items.length < max && (
        <ActionButton
          variant="tonal"
          icon="add"
          label={addLabel}
          onPress={() => field.onChange([...items, blank])}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', marginVertical: -8 },
  title: { flex: 1 },
});
