import { unitLabel } from '@smart-community/core/people/units';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import { ticketApi, type Ticket } from '@smart-community/core/tickets/api';
import { mayTake, type TicketAction } from '@smart-community/core/tickets/rules';
import { ticketLabel } from '@smart-community/core/tickets/wording';
import type { ReactElement } from 'react';
import { Cluster, Panel, Stack } from '../../components/Layout';
import { Page } from '../../components/Page';
import { PhotoWall } from '../../components/PhotoWall';
import { Loaded } from '../../components/States';
import { Tag } from '../../components/Tag';
import { Words } from '../../components/Words';
import { useAccount } from '../../hooks/account';
import { useReply } from '../../hooks/replies';
import type { Screens } from '../../navigation/types';
import { GivenRating, RatingForm } from './Rating';
import { Replies } from './Replies';
import { EndButton, WorkButtons } from './TicketActions';
import { ticketTag } from './TicketRow';
import { Timeline } from './Timeline';

function TicketDetails({ ticket }: { ticket: Ticket }): ReactElement {
  const { user, standing } = useAccount();
  const allows = (action: TicketAction): boolean =>
    mayTake(ticket, { userId: user.id, title: standing.title }, action);
  return (
    <>
      <Panel>
        <Stack>
          <Cluster>
            <Tag {...ticketTag(ticket.status)} />
            <Words size="small" tone="quiet">
              {joinPhrases([unitLabel(ticket.unit), ticket.location])}
            </Words>
          </Cluster>
          <Words size="lead" selectable>
            {ticket.text}
          </Words>
        </Stack>
        <PhotoWall urls={ticket.photos} />
        {ticket.rating !== null && <GivenRating rating={ticket.rating} />}
      </Panel>
      <WorkButtons ticket={ticket} allows={allows} />
      {allows('rate') && <RatingForm ticket={ticket} />}
      <Timeline steps={ticket.timeline} />
      <Replies ticket={ticket} isOpen={allows('reply')} />
      {(allows('withdraw') || allows('close')) && (
        <EndButton id={ticket.id} action={allows('withdraw') ? 'withdraw' : 'close'} />
      )}
    </>
  );
}

/** One screen for the sender and for staff. Each gets the buttons that the rules allow them. */
export default function TicketPage({ id }: Screens['Ticket']): ReactElement {
  const reply = useReply(ticketApi.get, { params: { id } });
  return (
    <Page title={reply.data ? ticketLabel(reply.data) : phrase('Request', '工单')} reply={reply}>
      <Loaded reply={reply}>{ticket => <TicketDetails key={id} ticket={ticket} />}</Loaded>
    </Page>
  );
}
