import { ticketApi } from '@smart-community/core/tickets/api';
import type { Desk } from '@smart-community/core/tickets/rules';
import type { ReactElement } from 'react';
import { ActionButton } from '../../components/Buttons';
import { ListPage } from '../../components/ListPage';
import { useList } from '../../hooks/replies';
import { useGo } from '../../navigation/types';
import { deskWords } from './desk-words';
import { TicketRow } from './TicketRow';

function TicketsPage({ desk }: { desk: Desk }): ReactElement {
  const go = useGo();
  const { title, empty, add } = deskWords[desk];
  return (
    <ListPage
      title={title}
      list={useList(ticketApi.list, { query: { desk } })}
      renderItem={ticket => <TicketRow ticket={ticket} />}
      empty={empty}
      footer={<ActionButton icon="add" label={add} onPress={() => go.navigate('NewTicket', { desk })} />}
    />
  );
}

export const RepairsPage = (): ReactElement => <TicketsPage desk="repairs" />;
export const ComplaintsPage = (): ReactElement => <TicketsPage desk="feedback" />;
