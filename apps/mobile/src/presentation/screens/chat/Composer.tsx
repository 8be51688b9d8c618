import { chatApi, MAX_MESSAGE_LENGTH, messageInput } from '@smart-community/core/chat/api';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { call } from '../../../data/api';
import { IconButton } from '../../components/Buttons';
import { TextBox } from '../../components/Inputs';
import { Callout } from '../../components/Tag';
import { space } from '../../constants/theme';
import { usePalette } from '../../hooks/appearance';
import { useApiForm, type Form } from '../../hooks/form';

const label = phrase('Message', '消息');

/** What is typed stays in the box, as a draft, until the server has stored it. */
export function Composer({ threadId: id }: { threadId: string }): ReactElement {
  const form: Form<{ text: string }> = useApiForm({
    schema: messageInput.pick({ text: true }),
    defaults: { text: '' },
    draft: `chat.${id}`,
    async send({ text }, requestId) {
      await call(chatApi.send, { params: { id }, body: { text, requestId } });
      return text;
    },
    onDone(sent) {
      // Keeps whatever was typed while the message was on its way.
      const typed = form.getValues('text');
      form.setValue('text', typed.startsWith(sent) ? typed.slice(sent.length) : typed);
    },
  });
  const { field, fieldState, formState } = useController({ control: form.control, name: 'text' });
  const { value, onChange } = field;
  const isBlank = value.trim() === '';
  const failure = form.failure ?? (isBlank ? null : fieldState.error?.message);
  return (
    <>
      {failure ? <Callout tone="bad" words={failure} /> : null}
      <View style={styles.bar}>
        <TextBox
          {...{ label, value }}
          placeholder={label}
          onChangeText={onChange}
          multiline
          maxLength={MAX_MESSAGE_LENGTH}
          style={styles.box}
        />
        <IconButton
          icon="send"
          label={phrase('Send', '发送')}
          color={usePalette().tones.brand.ink}
          disabled={isBlank || formState.isSubmitting}
          onPress={form.submit}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  box: { flex: 1, minHeight: 48, maxHeight: 140, textAlignVertical: 'center' },
});
