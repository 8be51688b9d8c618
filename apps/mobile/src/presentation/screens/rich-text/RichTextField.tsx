import { phrase, type Phrase } from '@smart-community/core/phrase';
import { applyMark, type Mark, type Selection } from '@smart-community/core/rich-text/marks';
import { useRef, useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, type TextInput } from 'react-native';
import { IconButton } from '../../components/Buttons';
import { Labelled, type FieldProps } from '../../components/forms/Fields';
import type { IconName } from '../../components/Icon';
import { TextBox } from '../../components/Inputs';
import { Cluster } from '../../components/Layout';
import { useSay } from '../../hooks/appearance';

const tools: [Mark, IconName, Phrase][] = [
  ['heading', 'title', phrase('Heading', '小标题')],
  ['bold', 'format-bold', phrase('Bold', '加粗')],
  ['italic', 'format-italic', phrase('Italic', '斜体')],
  ['bullets', 'format-list-bulleted', phrase('Bulleted list', '项目符号')],
  ['numbers', 'format-list-numbered', phrase('Numbered list', '编号')],
  ['link', 'link', phrase('Link', '链接')],
];

const HINT = phrase('Markdown and HTML work. Images are left out.', '支持 Markdown 和 HTML，图片不会显示。');

/** A text box under a toolbar that types Markdown for whoever does not know it. */
export function RichTextField<Values extends FieldValues>({
  form,
  name,
  label,
}: FieldProps<Values>): ReactElement {
  const say = useSay();
  const { field, fieldState } = useController({ control: form.control, name });
  const text = String(field.value ?? '');
  const box = useRef<TextInput>(null);
  const selected = useRef<Selection>({ start: Infinity, end: Infinity });
  // Set only just after a tool was used: a selection that is always controlled upsets Chinese keyboards.
  const [placed, setPlaced] = useState<Selection>();

  function format(mark: Mark): void {
    const { text: marked, ...selection } = applyMark(
      { text, ...selected.current },
      mark,
      say(phrase('text', '文字')),
    );
    field.onChange(marked);
    setPlaced((selected.current = selection));
    box.current?.focus();
  }

  return (
    <Labelled label={label} hint={HINT} error={fieldState.error?.message}>
      <Cluster gap="xs">
        {tools.map(([mark, icon, words]) => (
          <IconButton key={mark} icon={icon} label={words} onPress={() => format(mark)} />
        ))}
      </Cluster>
      <TextBox
        multiline
        ref={box}
        label={label}
        value={text}
        selection={placed}
        isInvalid={fieldState.invalid}
        onChangeText={typed => {
          setPlaced(undefined);
          field.onChange(typed);
        }}
        onSelectionChange={({ nativeEvent }) => {
          selected.current = nativeEvent.selection;
          setPlaced(undefined);
        }}
        style={styles.box}
      />
    </Labelled>
  );
}

const styles = StyleSheet.create({ box: { minHeight: 280 } });
