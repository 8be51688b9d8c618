import { unitLabel } from '@smart-community/core/people/units';
import { joinPhrases } from '@smart-community/core/phrase';
import type { TicketSummary } from '@smart-community/core/tickets/api';
import type { TicketKind, TicketStatus } from '@smart-community/core/tickets/rules';
import { ticketLabel, ticketStatusNames } from '@smart-community/core/tickets/wording';
import type { ReactElement } from 'react';
import type { IconName } from '../../components/Icon';
import { Row } from '../../components/Rows';
import type { TagProps } from '../../components/Tag';
import type { Tone } from '../../constants/theme';
import { useCommunityTime } from '../../hooks/account';
import { useGo } from '../../navigation/types';

const icons: Record<TicketKind, IconName> = {
  repair: 'build',
  report: 'report',
  complaint: 'thumb-down',
  praise: 'thumb-up',
};

const tones: Record<TicketStatus, Tone> = {
  submitted: 'caution',
  assigned: 'brand',
  in_progress: 'brand',
  done: 'good',
  closed: 'neutral',
};

export const ticketTag = (status: TicketStatus): TagProps => ({
  label: ticketStatusNames[status],
  tone: tones[status],
});

const EXCERPT_LENGTH = 60;

function excerptOf(text: string): string {
  const letters = [...text.replace(/\s+/g, ' ')];
  return letters.slice(0, EXCERPT_LENGTH).join('') + (letters.length > EXCERPT_LENGTH ? '…' : '');
}

export function TicketRow({ ticket, forStaff }: { ticket: TicketSummary; forStaff?: boolean }): ReactElement {
  const go = useGo();
  const { moment } = useCommunityTime();
  const { id, kind, text, status, createdAt, unit, assigneeName } = ticket;
  const what = joinPhrases([ticketLabel(ticket), moment(createdAt)]);
  return (
    <Row
      icon={icons[kind]}
      tone={tones[status]}
      title={excerptOf(text)}
      detail={joinPhrases([what, forStaff && joinPhrases([unitLabel(unit), assigneeName])], '\n')}
      tag={ticketTag(status)}
      onPress={() => go.navigate('Ticket', { id })}
    />
  );
}
