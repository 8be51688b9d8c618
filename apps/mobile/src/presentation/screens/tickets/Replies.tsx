import { joinPhrases, phrase } from '@smart-community/core/phrase';
import { ticketApi, ticketReplyInput, type Ticket } from '@smart-community/core/tickets/api';
import type { ReactElement } from 'react';
import { call } from '../../../data/api';
import { SubmitButton, TextField } from '../../components/forms/Fields';
import { Panel, Section } from '../../components/Layout';
import { Words } from '../../components/Words';
import { useCommunityTime } from '../../hooks/account';
import { useApiForm, type Form } from '../../hooks/form';

const office = phrase('Office', '物业');

function ReplyForm({ id }: { id: string }): ReactElement {
  const form: Form<{ text: string }> = useApiForm({
    schema: ticketReplyInput.pick({ text: true }),
    defaults: { text: '' },
    draft: `ticket-reply.${id}`,
    send: ({ text }, requestId) => call(ticketApi.reply, { params: { id }, body: { text, requestId } }),
    // Once react-hook-form has finished the submit, or it would find fault with the empty box.
    onDone: () => setTimeout(() => form.reset()),
  });
  return (
    <Panel gap="sm">
      <TextField form={form} name="text" label={phrase('Your reply', '回复内容')} multiline />
      <SubmitButton form={form} variant="tonal" icon="send" label={phrase('Send the reply', '发送回复')} />
    </Panel>
  );
}

export function Replies({ ticket, isOpen }: { ticket: Ticket; isOpen: boolean }): ReactElement | null {
  const { moment } = useCommunityTime();
  if (!isOpen && ticket.replies.length === 0) return null;
  return (
    <Section title={phrase('Replies', '回复')}>
      {ticket.replies.map(({ by, name, text, at }, index) => (
        <Panel key={index} gap="xs">
          <Words size="small" tone={by === ticket.userId ? 'quiet' : 'brand'}>
            {joinPhrases([by !== ticket.userId && office, name, moment(at)])}
          </Words>
          <Words selectable>{text}</Words>
        </Panel>
      ))}
      {isOpen && <ReplyForm id={ticket.id} />}
    </Section>
  );
}
